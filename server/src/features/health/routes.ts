import type { Router } from 'express';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';

export function registerHealthRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/health', async (_request, response) => {
    await context.pool.query('SELECT 1').catch(() => {
      throw new ApiError('database_unavailable', 'The database is unavailable');
    });
    response.status(204).end();
  });
}
