import {
  addDays,
  calculateVat,
  formatDate,
  formatIban,
  formatVatRate,
  isDamageCharge,
  type Money,
} from '@kulis/domain';

import type { QuoteData } from './documentData';
import {
  buildHeading,
  type DocumentHeading,
  omitNulls,
  type TextBlock,
} from './documentText';
import { LABELS } from './labels';

export interface QuoteTotal {
  label: string;
  amount: Money;
}

export function getQuoteTitle({ sale, language }: QuoteData): string {
  return isDamageCharge(sale)
    ? LABELS[language].damageCharge
    : LABELS[language].quote;
}

export function buildQuoteHeading(data: QuoteData): DocumentHeading {
  const { sale, company, revision, issueDate, language } = data;
  const labels = LABELS[language];
  const isCancelled = sale.status === 'Cancelled';
  const addStatus = (text: string): string =>
    isCancelled ? labels.formatCancelled(text) : text;
  const { title, reference, fields } = buildHeading(getQuoteTitle(data), data);
  if (company.quoteValidityDays !== null && !isCancelled) {
    const lastValidDate = addDays(issueDate, company.quoteValidityDays);
    fields.push({
      label: labels.validUntil,
      value: formatDate(lastValidDate, language),
    });
  }
  fields.push({ label: labels.revision, value: String(revision) });
  return {
    title: addStatus(title),
    reference: addStatus(`${reference} R${revision}`),
    fields,
  };
}

/** Returns the total alone or, with a VAT rate, the total excluding VAT, the VAT and the grand total. */
export function listQuoteTotals({
  sale,
  company,
  language,
}: QuoteData): QuoteTotal[] {
  const labels = LABELS[language];
  if (company.vatRate === null) {
    return [{ label: labels.total, amount: sale.quoteTotal }];
  }
  const { vatAmount, grandTotal } = calculateVat(
    sale.quoteTotal,
    company.vatRate,
  );
  const rateText = formatVatRate(company.vatRate, language);
  return [
    { label: labels.formatExcludingVat(labels.total), amount: sale.quoteTotal },
    { label: labels.formatVat(rateText), amount: vatAmount },
    { label: labels.grandTotal, amount: grandTotal },
  ];
}

export function listQuoteClosingBlocks({
  company,
  language,
}: QuoteData): TextBlock[] {
  const labels = LABELS[language];
  const blocks: TextBlock[] = [];
  if (company.iban) {
    blocks.push({
      caption: labels.payment,
      headline: `IBAN ${formatIban(company.iban)}`,
      lines: omitNulls([company.legalName]),
    });
  }
  if (company.terms) {
    blocks.push({
      caption: labels.terms,
      headline: null,
      lines: company.terms.split('\n'),
    });
  }
  return blocks;
}
