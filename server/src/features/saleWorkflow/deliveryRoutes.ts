import type { Router } from 'express';

import {
  directApprovalInputSchema,
  extensionInputSchema,
  loadingListInputSchema,
  postponementInputSchema,
} from '@kulis/domain';

import { getToday, type ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { saveLoadingList } from './loadingListService';
import { approveDirectly, extendSale, postponeSale } from './planService';

/** The routes that change what leaves the warehouse, when, and for how long. */
export function registerDeliveryRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.put(
    '/sales/:saleId/dispatched-quantities',
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const input = parseInput(loadingListInputSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          saveLoadingList(write, saleId, input),
        ),
      );
    },
  );

  router.post(
    '/sales/:saleId/direct-approval',
    requireManager,
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const input = parseInput(directApprovalInputSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          approveDirectly(write, saleId, input),
        ),
      );
    },
  );

  router.post(
    '/sales/:saleId/postponement',
    requireManager,
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const input = parseInput(postponementInputSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          postponeSale(write, saleId, input),
        ),
      );
    },
  );

  router.post('/sales/:saleId/extension', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(extensionInputSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        extendSale(write, saleId, input, getToday(context)),
      ),
    );
  });
}
