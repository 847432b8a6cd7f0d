import type { Router } from 'express';

import {
  approvalInputSchema,
  cancelInputSchema,
  dispatchInputSchema,
  markSentInputSchema,
  saleChangesSchema,
  saleDeletionQuerySchema,
  saleInputSchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { readSnapshot } from '../../db/transaction';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { getSaleDetail } from './saleDetail';
import { createSale, deleteSale, updateSale } from './service';
import {
  cancelSale,
  dispatchSale,
  markQuoteSent,
  saveApproval,
} from './statusService';

export function registerSaleWorkflowRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post('/sales', async (request, response) => {
    const input = parseInput(saleInputSchema, request.body);
    response
      .status(201)
      .json(
        await runWrite(context, request, write => createSale(write, input)),
      );
  });

  router.get('/sales/:saleId', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    response.json(
      await readSnapshot(context.pool, client => getSaleDetail(client, saleId)),
    );
  });

  router.patch('/sales/:saleId', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const changes = parseInput(saleChangesSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        updateSale(write, saleId, changes),
      ),
    );
  });

  router.delete('/sales/:saleId', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const query = parseInput(saleDeletionQuerySchema, request.query);
    await runWrite(context, request, write => deleteSale(write, saleId, query));
    response.status(204).end();
  });

  router.post('/sales/:saleId/mark-sent', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(markSentInputSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        markQuoteSent(write, saleId, input),
      ),
    );
  });

  router.put(
    '/sales/:saleId/approval',
    requireManager,
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const input = parseInput(approvalInputSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          saveApproval(write, saleId, input),
        ),
      );
    },
  );

  router.post('/sales/:saleId/dispatch', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(dispatchInputSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        dispatchSale(write, saleId, input),
      ),
    );
  });

  router.post('/sales/:saleId/cancel', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(cancelInputSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        cancelSale(write, saleId, input),
      ),
    );
  });
}
