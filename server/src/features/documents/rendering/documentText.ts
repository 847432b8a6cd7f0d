import {
  countRentalDays,
  type Firm,
  formatDate,
  isRental,
  type Language,
  type SaleHeader,
} from '@kulis/domain';

import type { DocumentData, SaleDocumentData } from './documentData';
import { LABELS } from './labels';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface DocumentHeading {
  title: string;
  /** Identifies the document in every page footer and in its file name. */
  reference: string;
  fields: LabeledValue[];
  /** Shown below the letterhead instead of listSaleBlocks. */
  blocks?: TextBlock[];
}

export interface TextBlock {
  caption: string;
  headline: string | null;
  lines: string[];
}

export function omitNulls(lines: (string | null)[]): string[] {
  return lines.filter(line => line !== null);
}

function formatLabeledValue(
  label: string,
  value: string | null,
): string | null {
  return value && `${label}: ${value}`;
}

export function buildHeading(
  title: string,
  { sale, issueDate, language }: SaleDocumentData,
): DocumentHeading {
  const labels = LABELS[language];
  return {
    title,
    reference: `${title} #${sale.saleNumber}`,
    fields: [
      { label: labels.saleNumber, value: `#${sale.saleNumber}` },
      { label: labels.date, value: formatDate(issueDate, language) },
    ],
  };
}

/** Returns heading unchanged unless the sale is cancelled. */
export function addCancellationMark(
  heading: DocumentHeading,
  { sale, language }: SaleDocumentData,
): DocumentHeading {
  if (sale.status !== 'Cancelled') {
    return heading;
  }
  const { formatCancelled } = LABELS[language];
  return {
    ...heading,
    title: formatCancelled(heading.title),
    reference: formatCancelled(heading.reference),
  };
}

/** The lines under the legal name. */
export function listCompanyLines({
  company,
  language,
}: DocumentData): string[] {
  const labels = LABELS[language];
  return omitNulls([
    ...(company.address?.split('\n') ?? []),
    formatLabeledValue(labels.phone, company.phone),
    formatLabeledValue(labels.taxOffice, company.taxOffice),
    formatLabeledValue(labels.taxNo, company.taxNo),
  ]);
}

export function getCustomerBlock(firm: Firm, language: Language): TextBlock {
  const labels = LABELS[language];
  return {
    caption: labels.customer,
    headline: firm.name,
    lines: omitNulls([
      ...(firm.billingAddress?.split('\n') ?? []),
      formatLabeledValue(labels.taxOffice, firm.taxOffice),
      formatLabeledValue(labels.taxNo, firm.taxNo),
      formatLabeledValue(labels.phone, firm.phone),
      firm.email,
    ]),
  };
}

export function listSaleBlocks({
  sale,
  firm,
  language,
}: SaleDocumentData): TextBlock[] {
  const labels = LABELS[language];
  const customerBlock = getCustomerBlock(firm, language);
  const projectBlock = {
    caption: labels.project,
    headline: sale.projectName,
    lines: omitNulls([formatLabeledValue(labels.contact, sale.contactName)]),
  };
  return isRental(sale)
    ? [customerBlock, projectBlock, getDeliveryBlock(sale, language)]
    : [customerBlock, projectBlock];
}

export function getDeliveryBlock(
  sale: Pick<SaleHeader, 'deliveryDate' | 'returnDueDate' | 'deliveryAddress'>,
  language: Language,
): TextBlock {
  const labels = LABELS[language];
  const dayCount = countRentalDays(sale);
  return {
    caption: labels.delivery,
    headline: formatDate(sale.deliveryDate, language),
    lines: omitNulls([
      sale.deliveryAddress,
      formatLabeledValue(
        labels.returnDueDate,
        sale.returnDueDate && formatDate(sale.returnDueDate, language),
      ),
      dayCount === null ? null : labels.formatRentalDays(dayCount),
    ]),
  };
}

export function getTermsBlock({
  company,
  language,
}: DocumentData): TextBlock | undefined {
  if (!company.terms) {
    return undefined;
  }
  return {
    caption: LABELS[language].terms,
    headline: null,
    lines: company.terms.split('\n'),
  };
}

/** Sales and invoice amounts exclude VAT; their labels say so while the company has a VAT rate. */
export function formatNetLabel(
  label: string,
  { company, language }: DocumentData,
): string {
  return company.vatRate === null
    ? label
    : LABELS[language].formatExcludingVat(label);
}
