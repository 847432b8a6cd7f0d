import { calculateLineTotal, formatMoney } from '@kulis/domain';

import { COLORS } from '../colors';
import type { DocumentLine, QuoteData } from '../documentData';
import { LABELS } from '../labels';
import {
  buildQuoteHeading,
  listQuoteClosingBlocks,
  listQuoteTotals,
} from '../quoteText';
import {
  buildItemTable,
  buildNumberColumn,
  listLineColumns,
  type TableColumn,
} from './itemTable';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { buildTextBlock, renderSalePdf } from './salePdf';
import { buildText, TEXT_STYLES } from './text';

const TOTAL_LABEL_WIDTH = 90;
const TOTAL_AMOUNT_WIDTH = 140;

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
  isPayable: boolean,
): Block {
  const style = isPayable ? TEXT_STYLES.total : {};
  const color = isPayable ? COLORS.accent : COLORS.text;
  return buildRow([
    { block: buildSpacer(0) },
    { block: buildText(label, style), width: TOTAL_LABEL_WIDTH },
    {
      block: buildText(amountText, { ...style, color, alignment: 'right' }),
      width: TOTAL_AMOUNT_WIDTH,
    },
  ]);
}

export function renderQuotePdf(data: QuoteData): Promise<Buffer> {
  const totals = listQuoteTotals(data);
  const totalRows = totals.map(({ label, amount }, index) =>
    buildTotalRow(
      label,
      formatMoney(amount, data.language),
      index === totals.length - 1,
    ),
  );
  const closingBlocks = listQuoteClosingBlocks(data).map(textBlock =>
    buildStack([buildSpacer(14), buildTextBlock(textBlock)]),
  );
  return renderSalePdf(data, buildQuoteHeading(data), [
    buildItemTable(listColumns(data), data.lines, [
      buildSpacer(12),
      buildStack(totalRows, 5),
    ]),
    { blocks: closingBlocks },
  ]);
}
