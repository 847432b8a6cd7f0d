import { randomUUID } from 'node:crypto';

import { createPayment, type Payment, type PaymentInput } from '@kulis/domain';

import type { WriteContext } from '../../http/write';
import { getInvoiceItem } from './listRepository';
import {
  deletePaymentRow,
  insertPayment,
  selectPayments,
} from './paymentRepository';
import { findInvoice, lockInvoices, updateInvoice } from './repository';

// Staff read a sale's version and history, so a payment changes neither.

export async function addPayment(
  write: WriteContext,
  invoiceId: string,
  input: PaymentInput,
): Promise<Payment> {
  const { client, user } = write;
  await lockInvoices(client);
  const invoice = await getInvoiceItem(client, invoiceId, user);
  const payment = createPayment(invoice, {
    ...input,
    id: input.id ?? randomUUID(),
  });
  await insertPayment(write, invoiceId, payment);
  await updateInvoice(client, invoice, await selectPayments(client, invoiceId));
  return payment;
}

/** Succeeds when the payment is already deleted. */
export async function deletePayment(
  { client }: WriteContext,
  invoiceId: string,
  paymentId: string,
): Promise<void> {
  await lockInvoices(client);
  const invoice = await findInvoice(client, invoiceId);
  if (!invoice) {
    return;
  }
  await deletePaymentRow(client, invoiceId, paymentId);
  await updateInvoice(client, invoice, await selectPayments(client, invoiceId));
}
