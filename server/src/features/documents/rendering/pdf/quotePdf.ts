import {
  calculateLineTotal,
  calculateQuoteTotal,
  formatMoney,
  type Language,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { DocumentLine, QuoteData } from '../documentData';
import { LABELS } from '../labels';
import { listRowGroups } from '../lineText';
import {
  buildQuoteHeading,
  listPaymentBlocks,
  listQuoteTotals,
} from '../quoteText';
import {
  buildItemTable,
  buildNumberColumn,
  listLineColumns,
  type TableColumn,
} from './itemTable';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { buildTerms, buildTextBlock, renderSalePdf } from './salePdf';
import { buildText, TEXT_STYLES, type TextStyle } from './text';

const TOTAL_LABEL_WIDTH = 125;
const TOTAL_AMOUNT_WIDTH = 140;
const BLOCK_GAP = 14;

function listColumns({
  lines,
  language,
}: QuoteData): TableColumn<DocumentLine>[] {
  const labels = LABELS[language];
  return [
    ...listLineColumns(lines, labels),
    buildNumberColumn(labels.unitPrice, 70, line =>
      formatMoney(line.unitPrice, language),
    ),
    buildNumberColumn(
      labels.amount,
      80,
      line => formatMoney(calculateLineTotal(line), language),
      'bold',
    ),
  ];
}

function buildTotalRow(
  label: string,
  amountText: string,
  style: TextStyle = {},
  amountColor = COLORS.text,
): Block {
  return buildRow([
    { block: buildSpacer(0) },
    { block: buildText(label, style), width: TOTAL_LABEL_WIDTH },
    {
      block: buildText(amountText, {
        ...style,
        color: amountColor,
        alignment: 'right',
      }),
      width: TOTAL_AMOUNT_WIDTH,
    },
  ]);
}

/** Repeats the heading, which can be on an earlier page. */
function buildSubtotal(
  heading: string,
  lines: DocumentLine[],
  language: Language,
): Block {
  const style: TextStyle = { font: 'bold', alignment: 'right' };
  const amountText = formatMoney(calculateQuoteTotal(lines), language);
  return buildStack([
    buildSpacer(5),
    buildRow([
      { block: buildText(`${heading} · ${LABELS[language].subtotal}`, style) },
      { block: buildText(amountText, style), width: TOTAL_AMOUNT_WIDTH },
    ]),
  ]);
}

function buildTotals(data: QuoteData): Block {
  const totals = listQuoteTotals(data);
  const rows = totals.map(({ label, amount }, index) => {
    const amountText = formatMoney(amount, data.language);
    return index === totals.length - 1
      ? buildTotalRow(label, amountText, TEXT_STYLES.total, COLORS.accent)
      : buildTotalRow(label, amountText);
  });
  return buildStack(rows, 5);
}

export function renderQuotePdf(data: QuoteData): Promise<Uint8Array> {
  const { lines, language } = data;
  const groups = listRowGroups(lines, LABELS[language]).map(group =>
    group.heading
      ? { ...group, footer: buildSubtotal(group.heading, group.rows, language) }
      : group,
  );
  const paymentColumns = listPaymentBlocks(data).map(textBlock => ({
    block: buildTextBlock(textBlock),
  }));
  return renderSalePdf(
    data,
    buildQuoteHeading(data),
    [buildItemTable(listColumns(data), groups)],
    {
      summary: buildStack(
        [buildTotals(data), buildRow(paymentColumns, BLOCK_GAP)],
        BLOCK_GAP,
      ),
      terms: buildTerms(data),
    },
  );
}
