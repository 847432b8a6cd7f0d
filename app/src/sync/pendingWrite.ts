import type { ErrorBody, ErrorCode, IsoTimestamp } from '@kulis/domain';

import type { LocalErrorCode } from '../api/errors';
import { groupItems } from '../utils/collections';
import type { Operation } from './operations';

export interface NewWrite {
  operation: Operation;
  /** What the write is about in the user's words, such as an item or project name. */
  subject: string;
}

export interface WriteTarget {
  /** The record that the write creates or changes. */
  entityId: string;
  /** The records that must exist on the server first. */
  referencedIds: string[];
  /** The writes of one partition are sent in order. */
  partitionKey: string;
}

export interface WriteFailure extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | LocalErrorCode;
}

export interface PendingWrite extends NewWrite, WriteTarget {
  /** Also the idempotency key. */
  id: string;
  sequenceNumber: number;
  authorId: string;
  createdAt: IsoTimestamp;
  /** Set after a refusal. A failed write is not sent until the user edits or retries it. */
  failure: WriteFailure | null;
}

export function isUpload(write: PendingWrite): boolean {
  return 'mediaKey' in write.operation;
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
