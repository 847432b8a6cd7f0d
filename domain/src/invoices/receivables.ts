import { z } from 'zod';

import type { IsoDate } from '../common/dates';
import { compareMoney, type Money, sumMoney } from '../common/money';
import { compareNames } from '../common/text';
import { countOverdueDays } from './payments';

const unpaidTotalsSchema = z.object({
  unpaidTotal: z.string(),
  /** The part of unpaidTotal whose due date has passed. */
  overdueTotal: z.string(),
});

/** Amounts include VAT. firms has those that owe something, the largest debt first. */
export const receivablesSchema = unpaidTotalsSchema.extend({
  firms: z.array(unpaidTotalsSchema.extend({ id: z.uuid(), name: z.string() })),
});
export type Receivables = z.output<typeof receivablesSchema>;

export interface UnpaidInvoice {
  firmId: string;
  firmName: string;
  dueDate?: IsoDate | null;
  unpaidAmount: Money;
}

export function calculateReceivables(
  invoices: UnpaidInvoice[],
  today: IsoDate,
): Receivables {
  const invoicesByFirmId = new Map<string, UnpaidInvoice[]>();
  for (const invoice of invoices) {
    const firmInvoices = invoicesByFirmId.get(invoice.firmId) ?? [];
    firmInvoices.push(invoice);
    invoicesByFirmId.set(invoice.firmId, firmInvoices);
  }
  const firms = [...invoicesByFirmId]
    .map(([id, firmInvoices]) => ({
      id,
      name: firmInvoices[0].firmName,
      unpaidTotal: sumUnpaidAmounts(firmInvoices),
      overdueTotal: sumUnpaidAmounts(
        firmInvoices.filter(invoice => countOverdueDays(invoice, today) > 0),
      ),
    }))
    .sort(
      (left, right) =>
        compareMoney(right.unpaidTotal, left.unpaidTotal) ||
        compareNames(left.name, right.name),
    );
  return {
    unpaidTotal: sumMoney(firms.map(firm => firm.unpaidTotal)),
    overdueTotal: sumMoney(firms.map(firm => firm.overdueTotal)),
    firms,
  };
}

function sumUnpaidAmounts(invoices: UnpaidInvoice[]): Money {
  return sumMoney(invoices.map(invoice => invoice.unpaidAmount));
}
