import { z } from 'zod';

import { countDaysBetween, type IsoDate } from '../common/dates';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  optionalNoteSchema,
} from '../common/fields';
import { MAX_AMOUNT } from '../common/limits';
import {
  calculateVat,
  compareMoney,
  type Money,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '../common/money';
import {
  assertExpectedValues,
  expectedValuesSchema,
} from '../common/recordChanges';
import { RequestError } from '../common/requestError';

/** Amounts include VAT. */
export const paymentSchema = z.object({
  id: z.uuid(),
  amount: z.string(),
  date: z.iso.date(),
  note: z.string().nullable(),
  isFinal: z.boolean(),
  /** The remainder that a final payment closed. It is fixed, so a later increase of the invoice is unpaid. */
  closedAmount: z.string(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentFieldsSchema = z.object({
  amount: decimalSchema.refine(
    amount => compareMoney(amount, MAX_AMOUNT) <= 0,
    'amount_too_large',
  ),
  date: dateSchema,
  note: optionalNoteSchema,
  isFinal: z.boolean().optional(),
});
export type PaymentFields = z.output<typeof paymentFieldsSchema>;

/** Only a final payment can be 0: it closes the remainder of an earlier one. */
export const paymentAmountCheck = z.refine<
  Pick<PaymentFields, 'amount' | 'isFinal'>
>(({ amount, isFinal }) => isFinal || amount !== ZERO_MONEY, {
  path: ['amount'],
  error: 'amount_not_positive',
});

export const paymentInputSchema = paymentFieldsSchema
  .extend({
    id: idSchema.optional(),
    /** Compared with the InvoiceBalance before the payment. */
    expectedValues: expectedValuesSchema,
  })
  .check(paymentAmountCheck);
export type PaymentInput = z.output<typeof paymentInputSchema>;

/** What the balance needs of an invoice. */
export interface PayableInvoice {
  amount: Money;
  vatRate?: string | null;
  dueDate?: IsoDate | null;
  payments?: Payment[];
}

export interface InvoiceBalance {
  vatAmount: Money;
  grossAmount: Money;
  paidAmount: Money;
  closedAmount: Money;
  /** 0 for an invoice without a due date, which is not tracked. */
  unpaidAmount: Money;
}

export function calculateInvoiceBalance({
  amount,
  vatRate,
  dueDate,
  payments = [],
}: PayableInvoice): InvoiceBalance {
  const { vatAmount, grandTotal } = calculateVat(amount, vatRate ?? '0');
  const paidAmount = sumMoney(payments.map(payment => payment.amount));
  const remainder = dueDate
    ? subtractToZero(grandTotal, paidAmount)
    : ZERO_MONEY;
  const unpaidAmount = subtractToZero(
    remainder,
    sumMoney(payments.map(payment => payment.closedAmount)),
  );
  return {
    vatAmount,
    grossAmount: grandTotal,
    paidAmount,
    closedAmount: subtractMoney(remainder, unpaidAmount),
    unpaidAmount,
  };
}

function subtractToZero(minuend: Money, subtrahend: Money): Money {
  return compareMoney(minuend, subtrahend) > 0
    ? subtractMoney(minuend, subtrahend)
    : ZERO_MONEY;
}

/** Returns 0 up to and including dueDate. */
export function countOverdueDays(
  { dueDate }: Pick<PayableInvoice, 'dueDate'>,
  today: IsoDate,
): number {
  return dueDate ? Math.max(0, countDaysBetween(dueDate, today)) : 0;
}

/** Payments never exceed the gross amount. */
export function canAcceptPayment(unpaidAmount: Money, amount: Money): boolean {
  return unpaidAmount !== ZERO_MONEY && compareMoney(amount, unpaidAmount) <= 0;
}

/** Returns the payment that input adds to invoice. */
export function createPayment(
  invoice: PayableInvoice,
  input: PaymentInput & { id: string },
): Payment {
  const { id, amount, date, note = null, isFinal = false } = input;
  if (!invoice.dueDate) {
    throw new RequestError(
      'no_due_date',
      'An invoice without a dueDate takes no payments',
    );
  }
  const balance = calculateInvoiceBalance(invoice);
  const { unpaidAmount } = balance;
  if (!canAcceptPayment(unpaidAmount, amount)) {
    throw new RequestError(
      'payment_exceeds_unpaid',
      `amount is ${amount}, but unpaidAmount is ${unpaidAmount}`,
      { fieldErrors: { amount: 'exceeds_unpaid' } },
    );
  }
  assertExpectedValues(balance, input.expectedValues);
  const closedAmount = isFinal
    ? subtractMoney(unpaidAmount, amount)
    : ZERO_MONEY;
  return { id, amount, date, note, isFinal, closedAmount };
}
