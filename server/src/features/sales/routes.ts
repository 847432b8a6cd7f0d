import type { Router } from 'express';

import { saleCountsQuerySchema, saleListQuerySchema } from '@kulis/domain';

import { getToday, type ServerContext } from '../../context';
import { parseInput } from '../../http/input';
import { buildPage, decodeCursor, serializePage } from '../../http/pagination';
import { countSalesByFilter } from './countRepository';
import {
  getSaleSortKey,
  saleSortKeySchema,
  selectSales,
} from './listRepository';

export function registerSaleListRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/sales', async (request, response) => {
    const query = parseInput(saleListQuerySchema, request.query);
    const after = decodeCursor(saleSortKeySchema, query.cursor);
    const sales = await selectSales(
      context.pool,
      query,
      after,
      getToday(context),
    );
    response
      .type('json')
      .send(serializePage(buildPage(sales, query.limit, getSaleSortKey)));
  });

  router.get('/sale-counts', async (request, response) => {
    const { warehouseId } = parseInput(saleCountsQuerySchema, request.query);
    response.json(
      await countSalesByFilter(context.pool, warehouseId, getToday(context)),
    );
  });
}
