import type { Router } from 'express';

import {
  bulkLineEditSchema,
  deletionQuerySchema,
  lineOrderInputSchema,
  saleLineChangesSchema,
  saleLineInputSchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { editSaleLines } from './bulkEditService';
import {
  addSaleLine,
  deleteSaleLine,
  reorderSaleLines,
  updateSaleLine,
} from './service';

export function registerSaleLineRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post('/sales/:saleId/lines', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(saleLineInputSchema, request.body);
    response
      .status(201)
      .json(
        await runWrite(context, request, write =>
          addSaleLine(write, saleId, input),
        ),
      );
  });

  router.patch('/sales/:saleId/lines', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const edit = parseInput(bulkLineEditSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        editSaleLines(write, saleId, edit),
      ),
    );
  });

  router.patch(
    '/sales/:saleId/lines/:saleLineId',
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const saleLineId = getIdParameter(request, 'saleLineId');
      const changes = parseInput(saleLineChangesSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          updateSaleLine(write, saleId, saleLineId, changes),
        ),
      );
    },
  );

  router.delete(
    '/sales/:saleId/lines/:saleLineId',
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const saleLineId = getIdParameter(request, 'saleLineId');
      const { expectedValues } = parseInput(deletionQuerySchema, request.query);
      response.json(
        await runWrite(context, request, write =>
          deleteSaleLine(write, saleId, saleLineId, expectedValues),
        ),
      );
    },
  );

  router.put('/sales/:saleId/line-order', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const { saleLineIds } = parseInput(lineOrderInputSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        reorderSaleLines(write, saleId, saleLineIds),
      ),
    );
  });
}
