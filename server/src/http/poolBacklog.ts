import type { RequestHandler } from 'express';
import type { Pool } from 'pg';

import { RequestError } from '@kulis/domain';

const MAX_WAITING_QUERY_COUNT = 500;

/** Bounds pg's queue of callers that wait for a connection, which has no limit of its own. */
export function limitPoolBacklog(pool: Pool): RequestHandler {
  return (_request, _response, next) => {
    if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT) {
      throw new RequestError(
        'server_busy',
        'The database queue is full; retry later',
      );
    }
    next();
  };
}
