import {
  awaitingListQuerySchema,
  invoiceChangesSchema,
  invoiceInputSchema,
  invoiceListItemSchema,
  invoiceListQuerySchema,
  invoiceWriteResponseSchema,
  paymentInputSchema,
  paymentSchema,
  receivablesSchema,
  saleHeaderSchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const INVOICE_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/invoices/awaiting',
    summary: 'List Approved and Returned sales, longest waiting first',
    query: awaitingListQuerySchema,
    status: 200,
    response: createPageSchema(saleHeaderSchema),
  },
  {
    method: 'get',
    path: '/invoices',
    summary:
      'List invoices, newest first; payments and the unpaid filter are for managers',
    query: invoiceListQuerySchema,
    status: 200,
    response: createPageSchema(invoiceListItemSchema),
  },
  {
    method: 'get',
    path: '/invoices/{invoiceId}',
    summary: 'Get an invoice with its sales and, for a manager, its payments',
    status: 200,
    response: invoiceListItemSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/invoice',
    summary: 'Save one invoice for a sale and other sales of its firm',
    access: 'manager',
    body: invoiceInputSchema,
    status: 201,
    response: invoiceWriteResponseSchema,
  },
  {
    method: 'patch',
    path: '/sales/{saleId}/invoice',
    summary: 'Correct the invoice of a sale, or add or move sales to it',
    access: 'manager',
    body: invoiceChangesSchema,
    status: 200,
    response: invoiceWriteResponseSchema,
  },
  {
    method: 'post',
    path: '/invoices/{invoiceId}/payments',
    summary: 'Record a payment, VAT included',
    access: 'manager',
    body: paymentInputSchema,
    status: 201,
    response: paymentSchema,
  },
  {
    method: 'delete',
    path: '/invoices/{invoiceId}/payments/{paymentId}',
    summary: 'Delete a payment',
    access: 'manager',
    status: 204,
  },
  {
    method: 'get',
    path: '/receivables',
    summary: 'Get what each firm owes, VAT included',
    access: 'manager',
    status: 200,
    response: receivablesSchema,
  },
];
