import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import {
  formatDate,
  formatMoney,
  type InvoiceInput,
  PHOTO_QUALITY_PERCENT,
  type SaleHeader,
} from '@kulis/domain';

import type { TestClient } from '../testing/accounts/testUsers';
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
  const lines = [
    COMPANY_PROFILE.legalName,
    COMPANY_PROFILE.address,
    '',
    `Fatura no: ${invoice.invoiceNo}`,
    `Tarih: ${formatDate(invoice.invoiceDate, 'tr')}`,
    `Alıcı: ${sale.firmName}`,
    `Açıklama: ${sale.projectName}, kiralama bedeli`,
    `Tutar (KDV hariç): ${formatMoney(invoice.amount, 'tr')}`,
  ];
  const pdf = new PDFDocument({
    size: 'A4',
    font: require.resolve('@kulis/server/assets/fonts/Roboto-Regular.ttf'),
  });
  pdf.fontSize(22).text('ÖRNEK FATURA').moveDown();
  pdf.fontSize(12).text(lines.join('\n'), { lineGap: 6 });
  pdf.end();
  return uploadFile(client, await buffer(pdf), `${invoice.invoiceNo}.pdf`);
}
