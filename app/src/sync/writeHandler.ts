import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { type ErrorCode, pickFields, type RecordValues } from '@kulis/domain';

import type { ApiRequest } from '../api/HttpClient';
import type { IconName } from '../components/iconName';
import type { LabelKey } from '../i18n/useLabel';
import type { ModalRoute } from '../navigation/modalRoutes';
import type { JsonOperation } from '../services/writeHandlers';
import type { UserData } from '../store/userData';
import {
  isUploadOperation,
  type Operation,
  type PendingWrite,
  type WriteFailure,
  type WriteTarget,
} from './pendingWrite';
import type { WriteChanges } from './writeQueueSlice';

/** Everything that the queue and Pending changes need to know about one type of operation. */
export interface WriteHandler<Op extends JsonOperation> {
  labelKey: LabelKey;
  icon: IconName;
  getTarget(operation: Op): WriteTarget;
  /** A stored operation must always give the same request, because its idempotency key may be recorded already. */
  buildRequest(operation: Op): ApiRequest;
  /** Puts the response into the cached queries that show its record. A deletion's response is null. */
  storeResponse(
    queryClient: QueryClient,
    operation: Op,
    response: unknown,
  ): void;
  /** Each key is a prefix. */
  listAffectedQueryKeys(operation: Op): QueryKey[];
  /** Returns the form that replaces the write after a rejection. */
  getEditRoute?(operation: Op): ModalRoute;
  /** The rejections about the record's state or the user's role that this form can still resolve. */
  editableCodes?: ErrorCode[];
  /** Returns the operation as its author would have sent it after seeing these values of the record. */
  setExpectedValues?(operation: Op, values: RecordValues): Op;
  /** Returns what the accepted write changes in the other writes and the drafts. */
  planAfterResponse?(
    write: PendingWrite<Op>,
    response: unknown,
    userData: UserData,
  ): WriteChanges | null;
  /** Returns the changes that resolve a rejection without the user; null when the user must decide. */
  planRepair?(
    write: PendingWrite<Op>,
    failure: WriteFailure,
    userData: UserData,
  ): WriteChanges | null;
  /** Returns the later writes as they must be sent when the user discards this one. */
  listEditsAfterDiscard?(
    write: PendingWrite<Op>,
    writes: PendingWrite[],
  ): PendingWrite[];
}

export type WriteHandlers<Op extends JsonOperation = JsonOperation> = {
  [Type in Op['type']]: WriteHandler<Extract<Op, { type: Type }>>;
};

export function getWriteHandler(
  handlers: WriteHandlers,
  operation: JsonOperation,
): WriteHandler<JsonOperation> {
  return handlers[operation.type];
}

export function getWriteTarget(
  handlers: WriteHandlers,
  operation: Operation,
): WriteTarget {
  return isUploadOperation(operation)
    ? { ...createRecordTarget('upload', operation.mediaKey), isCreation: true }
    : getWriteHandler(handlers, operation).getTarget(operation);
}

/** Returns the target of a write to a record that has a partition of its own. */
export function createRecordTarget(
  partitionType: string,
  recordId: string,
  referencedIds: (string | null | undefined)[] = [],
): WriteTarget {
  return {
    partitionType,
    partitionKey: recordId,
    entityId: recordId,
    referencedIds: referencedIds.flatMap(id => id ?? []),
  };
}

/** The setExpectedValues of an update. */
export function setUpdateExpectations<
  Op extends { body: { expectedValues?: RecordValues } },
>(operation: Op, values: RecordValues): Op {
  const { body } = operation;
  const expectedValues = {
    ...body.expectedValues,
    ...pickFields(values, Object.keys({ ...body, ...body.expectedValues })),
  };
  return { ...operation, body: { ...body, expectedValues } };
}

/** The setExpectedValues of a deletion. */
export function setDeletionExpectations<
  Op extends { expectedValues?: RecordValues },
>(operation: Op, values: RecordValues): Op {
  const { expectedValues = {} } = operation;
  return {
    ...operation,
    expectedValues: {
      ...expectedValues,
      ...pickFields(values, Object.keys(expectedValues)),
    },
  };
}

export function buildCreationRequest(
  path: string,
  id: string,
  body: object,
): ApiRequest {
  return { method: 'POST', path, body: { ...body, id } };
}

export function buildUpdateRequest(path: string, body: object): ApiRequest {
  return { method: 'PATCH', path, body };
}

export function buildDeletionRequest(
  path: string,
  expectedValues?: RecordValues,
): ApiRequest {
  return {
    method: 'DELETE',
    path,
    query: { expectedValues: JSON.stringify(expectedValues) },
  };
}
