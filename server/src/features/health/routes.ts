import type { Router } from 'express';

import { RequestError } from '@kulis/domain';

import type { ServerContext } from '../../context';

export function registerHealthRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/health', async (_request, response) => {
    await context.pool.query('SELECT 1').catch(() => {
      throw new RequestError(
        'database_unavailable',
        'The database is unavailable',
      );
    });
    response.status(204).end();
  });
}
