import {
  countDaysBetween,
  formatDate,
  isOverdue,
  type SaleHeader,
} from '@kulis/domain';

import type { DocumentData, OutstandingReportData } from '../documentData';
import { listSaleBlocks } from '../documentText';
import { LABELS } from '../labels';
import { buildItemTable, listLineColumns } from './itemTable';
import { renderSalePdf } from './salePdf';
import { buildText, TEXT_STYLES } from './text';

function formatDeliveryHeading(
  sale: SaleHeader,
  { language, issueDate }: DocumentData,
): string {
  const labels = LABELS[language];
  const parts = [
    `#${sale.saleNumber}`,
    `${labels.delivery}: ${formatDate(sale.deliveryDate, language)}`,
  ];
  if (sale.returnDueDate) {
    parts.push(
      `${labels.returnDueDate}: ${formatDate(sale.returnDueDate, language)}`,
    );
    if (isOverdue(sale, issueDate)) {
      parts.push(
        labels.formatDaysLate(countDaysBetween(sale.returnDueDate, issueDate)),
      );
    }
  }
  return parts.join('  ·  ');
}

export function renderOutstandingReportPdf(
  data: OutstandingReportData,
): Promise<Uint8Array> {
  const { deliveries, lines, issueDate, language } = data;
  const labels = LABELS[language];
  const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const [customerBlock, projectBlock] = listSaleBlocks(data);
  const heading = {
    title: labels.outstandingReport,
    reference: labels.outstandingReport,
    fields: [
      { label: labels.date, value: formatDate(issueDate, language) },
      { label: labels.lineCount, value: String(lines.length) },
      { label: labels.unitCount, value: String(unitCount) },
    ],
    blocks: [customerBlock, projectBlock],
  };
  const groups = deliveries.map(delivery => ({
    heading: formatDeliveryHeading(delivery.sale, data),
    rows: delivery.lines,
  }));
  return renderSalePdf(data, heading, [
    lines.length > 0
      ? buildItemTable(listLineColumns(lines, labels), groups)
      : {
          blocks: [buildText(labels.nothingOutstanding, TEXT_STYLES.headline)],
        },
  ]);
}
