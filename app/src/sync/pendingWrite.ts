import type {
  ErrorBody,
  ErrorCode,
  IsoTimestamp,
  PhotoSource,
} from '@kulis/domain';

import type { LocalErrorCode } from '../api/errors';
import type { JsonOperation } from '../services/writeHandlers';
import { groupItems } from '../utils/collections';

export interface UploadOperation {
  type: 'uploadPhoto' | 'uploadPdf';
  mediaKey: string;
  source?: PhotoSource;
}

/** Operations are persisted, so a new field must be optional and any other change needs a migration. */
export type Operation = JsonOperation | UploadOperation;
export type OperationOfType<Type extends JsonOperation['type']> = Extract<
  JsonOperation,
  { type: Type }
>;

export interface NewWrite<Op = Operation> {
  operation: Op;
  /** What the write is about in the user's words, such as an item or project name. */
  subject: string;
}

export interface WriteTarget {
  /** The record that the write creates or changes. */
  entityId: string;
  /** The records that must exist on the server first. */
  referencedIds: string[];
  /** The other records of its partition that the write changes. The failed creation of one blocks it. */
  partIds?: string[];
  /** The writes of one partition are sent in order. */
  partitionKey: string;
  /** The other records that the write changes or creates. It is ordered among their writes too. */
  otherPartitionKeys?: string[];
  /** The kind of record that partitionKey identifies. A feature selects its writes by it. */
  partitionType: string;
  isCreation?: boolean;
  /** The records that the write creates besides entityId. Its failure blocks their writes. */
  otherCreatedIds?: string[];
  /** Sent after the earlier writes of every partition of this type, because their order changes the result. */
  awaitedPartitionType?: string;
  /** The record cannot be saved without the file that it references. */
  requiresFile?: boolean;
}

export interface WriteFailure extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | LocalErrorCode;
  /** By the phone's clock, like a query's dataUpdatedAt. */
  rejectedAtMs?: number;
}

export interface PendingWrite<Op = Operation>
  extends NewWrite<Op>, WriteTarget {
  /** Also the idempotency key. */
  id: string;
  sequenceNumber: number;
  authorId: string;
  createdAt: IsoTimestamp;
  /** Set after a rejection. A failed write is not sent until the user edits or retries it. */
  failure: WriteFailure | null;
}

export function isUploadOperation(
  operation: Operation,
): operation is UploadOperation {
  return operation.type === 'uploadPhoto' || operation.type === 'uploadPdf';
}

export function isUpload(write: PendingWrite): boolean {
  return isUploadOperation(write.operation);
}

export function isJsonWrite(
  write: PendingWrite,
): write is PendingWrite<JsonOperation> {
  return !isUpload(write);
}

/** How a row on screen relates to the server. */
export type SyncState = 'synced' | 'pending' | 'failed';

export function getSyncState(writes: PendingWrite[]): SyncState {
  if (writes.length === 0) {
    return 'synced';
  }
  return writes.some(write => write.failure) ? 'failed' : 'pending';
}

/** Keeps the order of the writes within each group. */
export function groupWrites(
  writes: PendingWrite[],
  field: 'entityId' | 'partitionKey',
): Map<string, PendingWrite[]> {
  return groupItems(writes, write => write[field]);
}

export function listPartitionKeys(write: PendingWrite): string[] {
  return [write.partitionKey, ...(write.otherPartitionKeys ?? [])];
}
