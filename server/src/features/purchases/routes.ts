import type { Router } from 'express';

import {
  deletionQuerySchema,
  purchaseChangesSchema,
  purchaseInputSchema,
  purchaseListQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPageFromKeyedRows, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import { purchaseSortKeySchema, selectPurchases } from './listRepository';
import { deletePurchase } from './repository';
import { createPurchase, updatePurchase } from './service';

export function registerPurchaseRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/project-purchases', async (request, response) => {
    const query = parseInput(purchaseListQuerySchema, request.query);
    const after = decodeCursor(purchaseSortKeySchema, query.cursor);
    const rows = await selectPurchases(context.pool, query, after);
    response.json(buildPageFromKeyedRows(rows, query.limit));
  });

  router.post('/project-purchases', async (request, response) => {
    const input = parseInput(purchaseInputSchema, request.body);
    const purchase = await runWrite(context, request, write =>
      createPurchase(write, input),
    );
    response.status(201).json(purchase);
  });

  router.patch('/project-purchases/:purchaseId', async (request, response) => {
    const purchaseId = getIdParameter(request, 'purchaseId');
    const changes = parseInput(purchaseChangesSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        updatePurchase(write, purchaseId, changes),
      ),
    );
  });

  router.delete('/project-purchases/:purchaseId', async (request, response) => {
    const purchaseId = getIdParameter(request, 'purchaseId');
    const { expectedValues } = parseInput(deletionQuerySchema, request.query);
    await runWrite(context, request, ({ client }) =>
      deletePurchase(client, purchaseId, expectedValues),
    );
    response.status(204).end();
  });
}
