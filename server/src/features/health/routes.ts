import type { Router } from 'express';

import { RequestError } from '@kulis/domain';

import type { ServerContext } from '../../context';

const CHECK_TIMEOUT_MS = 3000;

export function registerHealthRoutes(
  router: Router,
  context: ServerContext,
): void {
  // The route needs no token, so concurrent requests share one check.
  let activeCheck: Promise<void> | undefined;

  router.get('/health', async (_request, response) => {
    activeCheck ??= checkHealth(context).finally(() => {
      activeCheck = undefined;
    });
    await activeCheck;
    response.status(204).end();
  });
}

async function checkHealth({ pool, mediaStore }: ServerContext): Promise<void> {
  const databaseError = new RequestError(
    'database_unavailable',
    'The database is unavailable',
  );
  await rejectAfterTimeout(
    pool.query('SELECT 1').catch(() => Promise.reject(databaseError)),
    databaseError,
  );
  await rejectAfterTimeout(
    mediaStore.assertWritable(),
    new RequestError('media_unavailable', 'MEDIA_DIRECTORY does not respond'),
  );
}

function rejectAfterTimeout(
  check: Promise<unknown>,
  timeoutError: RequestError,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, CHECK_TIMEOUT_MS, timeoutError);
    check.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
