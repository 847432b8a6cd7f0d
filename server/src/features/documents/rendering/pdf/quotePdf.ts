import { calculateLineTotal, formatMoney } from '@kulis/domain';

import type { QuoteData } from '../documentData';
import { LABELS } from '../labels';

const FONT_PATH = require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf');

export async function renderQuotePdf({
  sale,
  lines,
  language,
}: QuoteData): Promise<Buffer> {
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Roboto: { normal: FONT_PATH } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => filePath === FONT_PATH);

  const labels = LABELS[language];
  const body = [
    [labels.item, labels.quantity, labels.unitPrice, labels.amount],
    ...lines.map(line => [
      line.itemName,
      line.quantity,
      formatMoney(line.unitPrice, language),
      formatMoney(calculateLineTotal(line), language),
    ]),
    [labels.total, '', '', formatMoney(sale.quoteTotal, language)],
  ];
  const title = `${labels.quote} ${sale.saleNumber} · ${sale.firmName} · ${sale.projectName}`;
  return pdfmake
    .createPdf({
      content: [
        title,
        { table: { headerRows: 1, widths: [240, 40, 90, 100], body } },
      ],
    })
    .getBuffer();
}
