import {
  addDays,
  calculateQuoteAmounts,
  formatDate,
  formatIban,
  formatMoney,
  formatVatRate,
  isDamageCharge,
  isExtension,
  type Money,
} from '@kulis/domain';

import type { QuoteData } from './documentData';
import {
  addCancellationMark,
  buildHeading,
  type DocumentHeading,
  formatNetLabel,
  omitNulls,
  type TextBlock,
} from './documentText';
import { LABELS } from './labels';

export interface QuoteTotal {
  kind: 'total' | 'adjustment' | 'agreedAmount' | 'vat' | 'grandTotal';
  label: string;
  amount: Money;
}

export function getQuoteTitle({ sale, language }: QuoteData): string {
  const labels = LABELS[language];
  if (isExtension(sale)) {
    return labels.extensionQuote;
  }
  return isDamageCharge(sale) ? labels.damageCharge : labels.quote;
}

export function buildQuoteHeading(data: QuoteData): DocumentHeading {
  const { sale, company, revision, issueDate, language } = data;
  const labels = LABELS[language];
  const { title, reference, fields } = buildHeading(getQuoteTitle(data), data);
  if (company.quoteValidityDays !== null && sale.status !== 'Cancelled') {
    const lastValidDate = addDays(issueDate, company.quoteValidityDays);
    fields.push({
      label: labels.validUntil,
      value: formatDate(lastValidDate, language),
    });
  }
  fields.push({ label: labels.revision, value: String(revision) });
  return addCancellationMark(
    { title, reference: `${reference} R${revision}`, fields },
    data,
  );
}

/** The last entry is the amount to pay. */
export function listQuoteTotals(data: QuoteData): QuoteTotal[] {
  const { sale, company, language } = data;
  const labels = LABELS[language];
  const { quoteTotal, adjustment, agreedAmount, vat } = calculateQuoteAmounts(
    sale,
    company.vatRate,
  );
  const totals: QuoteTotal[] = adjustment
    ? [
        { kind: 'total', label: labels.total, amount: quoteTotal },
        {
          kind: 'adjustment',
          label: labels[adjustment.kind],
          amount: adjustment.amount,
        },
        {
          kind: 'agreedAmount',
          label: formatNetLabel(labels.agreedAmount, data),
          amount: agreedAmount,
        },
      ]
    : [
        {
          kind: 'total',
          label: formatNetLabel(labels.total, data),
          amount: quoteTotal,
        },
      ];
  if (vat) {
    const vatLabel = labels.formatVat(formatVatRate(vat.vatRate, language));
    totals.push(
      { kind: 'vat', label: vatLabel, amount: vat.vatAmount },
      { kind: 'grandTotal', label: labels.grandTotal, amount: vat.grandTotal },
    );
  }
  return totals;
}

/** The deposit and the bank account, where they are set. */
export function listPaymentBlocks({
  sale,
  company,
  language,
}: QuoteData): TextBlock[] {
  const labels = LABELS[language];
  const blocks: TextBlock[] = [];
  if (sale.depositAmount) {
    blocks.push({
      caption: labels.deposit,
      headline: formatMoney(sale.depositAmount, language),
      lines: [labels.depositNote],
    });
  }
  if (company.iban) {
    blocks.push({
      caption: labels.payment,
      headline: `IBAN ${formatIban(company.iban)}`,
      lines: omitNulls([company.legalName]),
    });
  }
  return blocks;
}
