import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  formatDate,
  type IsoDate,
  isOverdue,
  type Language,
  listOutstandingLines,
  type SaleState,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatDeliveryName } from '@kulis/app/src/features/sales/saleCaption';

/** Messaging apps cut a longer text, at about 65,000 characters. */
const MAX_LINE_COUNT = 400;

interface ReminderContext {
  t: TFunction<['projects', 'sales']>;
  language: Language;
  today: IsoDate;
}

function formatHeading(
  sale: SaleState,
  { t, language, today }: ReminderContext,
): string {
  const parts = [formatDeliveryName(sale, language)];
  if (sale.returnDueDate) {
    parts.push(t('dueOn', { date: formatDate(sale.returnDueDate, language) }));
    if (isOverdue(sale, today)) {
      parts.push(
        t('sales:daysLate', {
          count: countDaysBetween(sale.returnDueDate, today),
        }),
      );
    }
  }
  return parts.join(' · ');
}

/** Returns a message to the customer that lists what openSales, all of one project, still have out. */
export function formatReminder(
  openSales: LocalSale[],
  context: ReminderContext,
): string {
  const { t } = context;
  const paragraphs: string[] = [
    t('reminder.opening', { projectName: openSales[0].projectName }),
  ];
  let lineCount = 0;
  for (const sale of openSales) {
    const lines = listOutstandingLines(sale.lines, sale.returnCheck?.lines);
    const rows = lines
      .slice(0, Math.max(MAX_LINE_COUNT - lineCount, 0))
      .map(
        ({ line, outstandingQty }) => `• ${line.itemName} × ${outstandingQty}`,
      );
    if (rows.length > 0) {
      paragraphs.push([formatHeading(sale, context), ...rows].join('\n'));
    }
    lineCount += lines.length;
  }
  if (lineCount > MAX_LINE_COUNT) {
    paragraphs.push(
      t('reminder.omitted', { count: lineCount - MAX_LINE_COUNT }),
    );
  }
  return [...paragraphs, t('reminder.closing')].join('\n\n');
}
