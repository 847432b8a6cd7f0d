import type { Request } from 'express';
import type { PoolClient } from 'pg';

import type { User } from '@kulis/domain';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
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

/**
 * Runs applyWrite in one transaction and returns its response body. A repeat of a recorded
 * Idempotency-Key returns the first body without running applyWrite.
 */
export function runWrite<Body>(
  context: ServerContext,
  request: Request,
  applyWrite: (write: WriteContext) => Promise<Body>,
): Promise<Body> {
  const idempotentRequest = getIdempotentRequest(request);
  return runTransaction(context.pool, async client => {
    const write = { client, user: request.user, now: context.clock.getNow() };
    if (!idempotentRequest) {
      return applyWrite(write);
    }

    const isNewKey = await claimIdempotencyKey(
      client,
      idempotentRequest,
      write.now,
    );
    const recordedResponse = isNewKey
      ? undefined
      : await findRecordedResponse<Body>(client, idempotentRequest);
    if (recordedResponse) {
      return recordedResponse.body;
    }

    const body = await applyWrite(write);
    await recordResponse(client, idempotentRequest, body);
    return body;
  });
}
