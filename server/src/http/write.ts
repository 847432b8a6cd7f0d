import type { Request, Response } from 'express';
import type { PoolClient } from 'pg';

import type { User } from '@kulis/domain';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { createDisconnectSignal } from './disconnectSignal';
import {
  claimIdempotencyKey,
  findRecordedResponse,
  getIdempotentRequest,
  recordResponse,
} from './idempotency';

/** The transaction, author and time of one write. */
export interface WriteContext {
  client: PoolClient;
  user: User;
  now: Date;
}

/** Shrinks a large response body for its idempotency record, and completes it again for a replay. */
export interface ResponseCodec<Body> {
  encodeBody(body: Body): Body;
  decodeBody(client: PoolClient, recordedBody: Body): Promise<Body>;
}

/**
 * Runs applyWrite in one transaction and returns its response body. A repeat of a recorded
 * Idempotency-Key returns the first body without running applyWrite.
 */
export function runWrite<Body>(
  context: ServerContext,
  request: Request,
  applyWrite: (write: WriteContext) => Promise<Body>,
  codec?: ResponseCodec<Body>,
): Promise<Body> {
  const idempotentRequest = getIdempotentRequest(request);
  return runQueuedTransaction(context, request, async client => {
    const write = { client, user: request.user, now: context.clock.getNow() };
    if (!idempotentRequest) {
      return applyWrite(write);
    }

    const isNewKey = await claimIdempotencyKey(
      client,
      idempotentRequest,
      write.now,
    );
    const record = isNewKey
      ? undefined
      : await findRecordedResponse<Body>(client, idempotentRequest);
    if (record) {
      return codec ? codec.decodeBody(client, record.body) : record.body;
    }

    const body = await applyWrite(write);
    await recordResponse(
      client,
      idempotentRequest,
      codec ? codec.encodeBody(body) : body,
    );
    return body;
  });
}

/** A write whose client disconnects before the transaction begins is dropped; the phone sends it again. */
function runQueuedTransaction<Result>(
  { pool, queues }: ServerContext,
  request: Request,
  body: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const signal = createDisconnectSignal(request.res as Response);
  const task = (): Promise<Result> =>
    queues.writes.runTask(signal, () => runTransaction(pool, body));
  const recordId = findLockedRecordId(request);
  return recordId
    ? queues.recordWrites.runTask(recordId, signal, task)
    : task();
}

/** Returns the first id in the path, or else the sale that a new follow-up or purchase refers to. */
function findLockedRecordId({ params, body }: Request): string | undefined {
  return (
    Object.values(params)[0]?.toString() ??
    body?.followUp?.parentSaleId ??
    body?.saleId
  );
}
