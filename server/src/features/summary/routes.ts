import type { Router } from 'express';

import { summaryQuerySchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { parseInput } from '../../http/input';
import { getSummary } from './repository';

export function registerSummaryRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/summary', requireManager, async (request, response) => {
    const { month } = parseInput(summaryQuerySchema, request.query);
    response.json(await getSummary(context.pool, month));
  });
}
