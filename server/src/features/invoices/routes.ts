import type { Router } from 'express';

import {
  assertManager,
  awaitingListQuerySchema,
  calculateReceivables,
  deletionQuerySchema,
  invoiceChangesSchema,
  invoiceInputSchema,
  invoiceListQuerySchema,
  paymentInputSchema,
} from '@kulis/domain';

import { getToday, type ServerContext } from '../../context';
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
  getInvoiceItem,
  selectAwaitingSales,
  selectInvoices,
  selectUnpaidInvoices,
} from './listRepository';
import { invoiceSortKeySchema } from './pageQuery';
import { addPayment, deletePayment } from './paymentService';
import { correctInvoice, createInvoice, deleteInvoice } from './service';

export function registerInvoiceRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/invoices/awaiting', async (request, response) => {
    const query = parseInput(awaitingListQuerySchema, request.query);
    const after = decodeCursor(awaitingSortKeySchema, query.cursor);
    const sales = await selectAwaitingSales(context.pool, query, after);
    response.json(buildPage(sales, query.limit, getAwaitingSortKey));
  });

  router.get('/invoices', async (request, response) => {
    const { user } = request;
    const query = parseInput(invoiceListQuerySchema, request.query);
    if (query.filter === 'unpaid') {
      assertManager(user);
    }
    const after = decodeCursor(invoiceSortKeySchema, query.cursor);
    const invoices = await selectInvoices(context.pool, query, after, user);
    response.json(buildPageFromKeyedRows(invoices, query.limit));
  });

  router.get('/invoices/:invoiceId', async (request, response) => {
    const invoiceId = getIdParameter(request, 'invoiceId');
    response.json(await getInvoiceItem(context.pool, invoiceId, request.user));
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

  router.delete(
    '/invoices/:invoiceId',
    requireManager,
    async (request, response) => {
      const invoiceId = getIdParameter(request, 'invoiceId');
      const { expectedValues } = parseInput(deletionQuerySchema, request.query);
      response.json(
        await runWrite(context, request, write =>
          deleteInvoice(write, invoiceId, expectedValues),
        ),
      );
    },
  );

  registerPaymentRoutes(router, context);
}

function registerPaymentRoutes(router: Router, context: ServerContext): void {
  router.get('/receivables', requireManager, async (_request, response) => {
    const invoices = await selectUnpaidInvoices(context.pool);
    response.json(calculateReceivables(invoices, getToday(context)));
  });

  router.post(
    '/invoices/:invoiceId/payments',
    requireManager,
    async (request, response) => {
      const invoiceId = getIdParameter(request, 'invoiceId');
      const input = parseInput(paymentInputSchema, request.body);
      const payment = await runWrite(context, request, write =>
        addPayment(write, invoiceId, input),
      );
      response.status(201).json(payment);
    },
  );

  router.delete(
    '/invoices/:invoiceId/payments/:paymentId',
    requireManager,
    async (request, response) => {
      const invoiceId = getIdParameter(request, 'invoiceId');
      const paymentId = getIdParameter(request, 'paymentId');
      await runWrite(context, request, write =>
        deletePayment(write, invoiceId, paymentId),
      );
      response.status(204).end();
    },
  );
}
