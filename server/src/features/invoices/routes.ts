import type { Router } from 'express';

import {
  invoiceChangesSchema,
  invoiceInputSchema,
  pageQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import {
  buildPage,
  buildPageFromKeyedRows,
  decodeCursor,
} from '../../http/pagination';
import { runWrite } from '../../http/write';
import {
  awaitingSortKeySchema,
  getAwaitingSortKey,
  invoiceSortKeySchema,
  selectAwaitingSales,
  selectInvoices,
} from './listRepository';
import { correctInvoice, createInvoice } from './service';

export function registerInvoiceRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/invoices/awaiting', async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const after = decodeCursor(awaitingSortKeySchema, cursor);
    const sales = await selectAwaitingSales(context.pool, after, limit + 1);
    response.json(buildPage(sales, limit, getAwaitingSortKey));
  });

  router.get('/invoices', async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const after = decodeCursor(invoiceSortKeySchema, cursor);
    const invoices = await selectInvoices(context.pool, after, limit + 1);
    response.json(buildPageFromKeyedRows(invoices, limit));
  });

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
