import type { Router } from 'express';

import { invoiceChangesSchema, invoiceInputSchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { correctInvoice, createInvoice } from './service';

export function registerInvoiceRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post(
    '/sales/:saleId/invoice',
    requireManager,
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const input = parseInput(invoiceInputSchema, request.body);
      response
        .status(201)
        .json(
          await runWrite(context, request, write =>
            createInvoice(write, saleId, input),
          ),
        );
    },
  );

  router.patch(
    '/sales/:saleId/invoice',
    requireManager,
    async (request, response) => {
      const saleId = getIdParameter(request, 'saleId');
      const changes = parseInput(invoiceChangesSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          correctInvoice(write, saleId, changes),
        ),
      );
    },
  );
}
