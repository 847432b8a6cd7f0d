import type { Router } from 'express';

import { summaryQuerySchema, yearSummaryQuerySchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { parseInput } from '../../http/input';
import { getSummary } from './repository';
import { getYearSummary } from './yearRepository';

export function registerSummaryRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/summary', requireManager, async (request, response) => {
    const { month } = parseInput(summaryQuerySchema, request.query);
    response.json(await getSummary(context.pool, month));
  });

  router.get('/summary/year', requireManager, async (request, response) => {
    const { year } = parseInput(yearSummaryQuerySchema, request.query);
    response.json(await getYearSummary(context.pool, year));
  });
}
