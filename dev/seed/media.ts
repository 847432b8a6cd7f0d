import sharp from 'sharp';

import {
  formatDate,
  formatMoney,
  type InvoiceInput,
  PHOTO_QUALITY_PERCENT,
  type SaleHeader,
} from '@kulis/domain';

import type { TestClient } from '../testing/testUsers';
import type { CatalogItem } from './catalog';
import { COMPANY_PROFILE } from './directory';
import { DRAWING_CREDIT, drawScene } from './scenes';

async function uploadFile(
  client: TestClient,
  content: Buffer,
  fileName: string,
): Promise<string> {
  const response = await client
    .post('/media')
    .attach('file', content, fileName);
  return response.body.key;
}

export async function uploadPhoto(
  client: TestClient,
  item: CatalogItem,
  sceneVariant: number,
): Promise<string> {
  const photo = await sharp(
    Buffer.from(drawScene(item.drawingName, sceneVariant)),
  )
    .modulate({ saturation: item.isAged ? 0.45 : 1 })
    .withExif({ IFD0: { Copyright: DRAWING_CREDIT } })
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer();
  return uploadFile(client, photo, 'photo.jpg');
}

export async function uploadInvoicePdf(
  client: TestClient,
  sale: SaleHeader,
  invoice: Omit<InvoiceInput, 'pdfKey'>,
): Promise<string> {
  // tsx compiles a static import to require, which cannot load one of pdfmake's dependencies.
  const { default: pdfmake } = await import('pdfmake');
  const fontPath = require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf');
  pdfmake.setFonts({ Roboto: { normal: fontPath } });
  pdfmake.setLocalAccessPolicy(filePath => filePath === fontPath);
  pdfmake.setUrlAccessPolicy(() => false);

  const pdf = pdfmake.createPdf({
    defaultStyle: { lineHeight: 1.4 },
    content: [
      { text: 'ÖRNEK FATURA', fontSize: 22 },
      COMPANY_PROFILE.legalName,
      COMPANY_PROFILE.address,
      {
        marginTop: 24,
        layout: 'lightHorizontalLines',
        table: {
          widths: [120, '*'],
          body: [
            ['Fatura no', invoice.invoiceNo],
            ['Tarih', formatDate(invoice.invoiceDate, 'tr')],
            ['Alıcı', sale.firmName],
            ['Açıklama', `${sale.projectName}: kiralama bedeli`],
            ['Tutar (KDV hariç)', formatMoney(invoice.amount, 'tr')],
          ],
        },
      },
    ],
  });
  return uploadFile(client, await pdf.getBuffer(), `${invoice.invoiceNo}.pdf`);
}
