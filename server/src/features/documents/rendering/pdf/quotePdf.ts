import type { Content } from 'pdfmake/interfaces';

import { calculateLineTotal, formatMoney } from '@kulis/domain';

import { COLORS } from '../colors';
import type { DocumentLine, QuoteData } from '../documentData';
import { LABELS } from '../labels';
import {
  buildQuoteHeading,
  listQuoteClosingBlocks,
  listQuoteTotals,
} from '../quoteText';
import { buildItemTable, listLineColumns, type TableColumn } from './itemTable';
import { CONTENT_WIDTH } from './pdfFile';
import { buildTextBlock, renderSalePdf } from './salePdf';

const TOTALS_WIDTH = 230;

function listColumns({
  lines,
  language,
}: QuoteData): TableColumn<DocumentLine>[] {
  const labels = LABELS[language];
  return [
    ...listLineColumns(lines, labels),
    {
      header: labels.unitPrice,
      width: 70,
      alignment: 'right',
      buildCell: line => ({ text: formatMoney(line.unitPrice, language) }),
    },
    {
      header: labels.amount,
      width: 80,
      alignment: 'right',
      buildCell: line => ({
        text: formatMoney(calculateLineTotal(line), language),
        bold: true,
      }),
    },
  ];
}

function buildTotals(data: QuoteData): Content {
  const totals = listQuoteTotals(data);
  const rows = totals.map(({ label, amount }, index): Content => {
    const isPayable = index === totals.length - 1;
    return {
      columns: [
        { text: label, width: 'auto' },
        {
          text: formatMoney(amount, data.language),
          alignment: 'right',
          color: isPayable ? COLORS.accent : COLORS.text,
        },
      ],
      bold: isPayable,
      fontSize: isPayable ? 13 : undefined,
      marginTop: 7,
    };
  });
  return { stack: rows, margin: [CONTENT_WIDTH - TOTALS_WIDTH, 5, 0, 0] };
}

export function renderQuotePdf(data: QuoteData): Promise<Buffer> {
  const closingBlocks = listQuoteClosingBlocks(data).map(block => ({
    ...buildTextBlock(block),
    marginTop: 16,
    unbreakable: true,
  }));
  return renderSalePdf(data, {
    heading: buildQuoteHeading(data),
    body: [
      buildItemTable(listColumns(data), data.lines, buildTotals(data)),
      ...closingBlocks,
    ],
  });
}
