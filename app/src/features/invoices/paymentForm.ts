import { v4 as generateUuid } from 'uuid';
import type { z } from 'zod';

import {
  calculateInvoiceBalance,
  canAcceptPayment,
  createTypedAmountSchema,
  formatMoney,
  type Language,
  type Money,
  type Payment,
  paymentAmountCheck,
  type PaymentFields,
  paymentFieldsSchema,
} from '@kulis/domain';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';

import type { LocalInvoice } from './pendingInvoices';
import type { PaymentOperation } from './writeHandlers';

/** amount is the typed text in the form, and Money after parsing. */
export function createPaymentFormSchema(
  language: Language,
  unpaidAmount: Money,
): z.ZodType<PaymentFields, PaymentFields> {
  return paymentFieldsSchema
    .extend({
      amount: createTypedAmountSchema(language).pipe(
        paymentFieldsSchema.shape.amount.refine(
          amount => canAcceptPayment(unpaidAmount, amount),
          'exceeds_unpaid',
        ),
      ),
    })
    .check(paymentAmountCheck);
}

function formatSubject(
  { invoiceNo }: LocalInvoice,
  amount: Money,
  language: Language,
): string {
  return `${invoiceNo} · ${formatMoney(amount, language)}`;
}

export function buildPaymentAddition(
  invoice: LocalInvoice,
  fields: PaymentFields,
  language: Language,
  paymentId: string = generateUuid(),
): NewWrite<PaymentOperation> {
  const { unpaidAmount } = calculateInvoiceBalance(invoice);
  return {
    subject: formatSubject(invoice, fields.amount, language),
    operation: {
      type: 'addPayment',
      invoiceId: invoice.id,
      paymentId,

      body: { ...fields, expectedValues: { unpaidAmount } },
    },
  };
}

export function buildPaymentDeletion(
  invoice: LocalInvoice,
  payment: Payment,
  language: Language,
): NewWrite<PaymentOperation> {
  return {
    subject: formatSubject(invoice, payment.amount, language),
    operation: {
      type: 'deletePayment',
      invoiceId: invoice.id,
      paymentId: payment.id,
    },
  };
}
