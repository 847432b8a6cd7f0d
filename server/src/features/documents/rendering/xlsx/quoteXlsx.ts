import writeExcelFile from 'write-excel-file/node';

import { calculateLineTotal } from '@kulis/domain';

import type { QuoteData } from '../documentData';
import { LABELS } from '../labels';

export function renderQuoteXlsx({
  sale,
  lines,
  language,
}: QuoteData): Promise<Buffer> {
  const labels = LABELS[language];
  return writeExcelFile([
    [labels.item, labels.quantity, labels.unitPrice, labels.amount],
    ...lines.map(line => [
      line.itemName,
      line.quantity,
      Number(line.unitPrice),
      Number(calculateLineTotal(line)),
    ]),
    [labels.total, null, null, Number(sale.quoteTotal)],
  ]).toBuffer();
}
