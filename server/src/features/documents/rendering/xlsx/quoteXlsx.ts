import type { Row } from 'write-excel-file/node';

import type { QuoteData } from '../documentData';
import { getTermsBlock, listSaleBlocks } from '../documentText';
import {
  buildQuoteHeading,
  getQuoteTitle,
  listPaymentBlocks,
} from '../quoteText';
import { buildLetterhead, buildTextRows, listBlockCells } from './letterhead';
import { calculatePageStartRowNumbers } from './pageBreaks';
import { buildQuoteTable, COLUMN_WIDTHS } from './quoteTable';
import { writeXlsx } from './xlsxFile';

const RIGHT_HALF_COLUMN_INDEX = 3;

function buildSaleRows(data: QuoteData): Row[] {
  const [customerCells, projectCells, deliveryCells = []] = listSaleBlocks(
    data,
  ).map(block => listBlockCells({ ...block, lines: [block.lines.join('\n')] }));
  return buildTextRows([
    {
      cells: [...customerCells, ...projectCells],
      columnWidths: COLUMN_WIDTHS.slice(0, RIGHT_HALF_COLUMN_INDEX),
    },
    {
      cells: deliveryCells.map(cell => ({ ...cell, align: 'right' })),
      columnWidths: COLUMN_WIDTHS.slice(RIGHT_HALF_COLUMN_INDEX),
    },
  ]);
}

export async function renderQuoteXlsx(data: QuoteData): Promise<Uint8Array> {
  const heading = buildQuoteHeading(data);
  const letterhead = await buildLetterhead(
    data,
    heading,
    COLUMN_WIDTHS,
    RIGHT_HALF_COLUMN_INDEX,
  );
  const leadingRows = [...letterhead.rows, ...buildSaleRows(data), []];
  const headerRowNumber = leadingRows.length + 1;
  const table = buildQuoteTable(data, headerRowNumber);
  const closingRowNumber = headerRowNumber + table.rows.length;
  const closingCells = [...listPaymentBlocks(data), getTermsBlock(data)]
    .filter(block => block !== undefined)
    .flatMap(listBlockCells);
  const rows = [
    ...leadingRows,
    ...table.rows,
    ...buildTextRows([{ cells: closingCells, columnWidths: COLUMN_WIDTHS }]),
  ];
  return writeXlsx(
    [
      {
        name: getQuoteTitle(data),
        rows,
        columnWidths: COLUMN_WIDTHS,
        images: [...letterhead.images, ...table.images],
        headerRowNumber,
        pageStartRowNumbers: calculatePageStartRowNumbers(
          rows,
          [...table.blockStartRowNumbers, closingRowNumber],
          headerRowNumber,
        ),
        pageOrientation: 'portrait',
      },
    ],
    heading.reference,
    data.language,
  );
}
