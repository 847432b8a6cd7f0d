import type { Router } from 'express';
import { z } from 'zod';

import { pageQuerySchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPage, decodeCursor } from '../../http/pagination';
import { getSaleHeader } from '../sales/repository';
import { selectSaleEvents } from './repository';

const sortKeySchema = z.object({ id: z.string().regex(/^\d{1,18}$/) });

export function registerSaleHistoryRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/sales/:saleId/history', async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const sale = await getSaleHeader(
      context.pool,
      getIdParameter(request, 'saleId'),
    );
    const events = await selectSaleEvents(
      context.pool,
      sale.id,
      decodeCursor(sortKeySchema, cursor)?.id,
      limit + 1,
    );
    response.json(buildPage(events, limit, ({ id }) => ({ id })));
  });
}
