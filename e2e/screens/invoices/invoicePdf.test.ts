import { screen, waitFor } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhotoBytes,
} from '@kulis/dev/testing/media/mediaFactories';
import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressText } from '../support/actions';
import { restartApp } from '../support/app';
import {
  launchFilledInvoiceForm,
  pickPdf,
  saveInvoice,
} from '../support/invoices';

const TEN_MEGABYTES = 10_485_760;

const server = setUpTestServer();

test.each([
  ['a photo renamed .pdf', () => createPhotoBytes(), 'The file is not a PDF.'],
  ['an empty file', () => Buffer.alloc(0), 'The file is empty.'],
  [
    'a PDF one byte over 10 MB',
    () => createPdfBytes(TEN_MEGABYTES + 1),
    'The file is larger than 10 MB.',
  ],
])(
  '%s is rejected with its cause and keeps the form',
  async (_, createContent, expectedCause) => {
    const { device } = await launchFilledInvoiceForm(server);

    await pickPdf(device, 'scan.pdf', await createContent());

    expect(
      await screen.findByText(`“scan.pdf” was not attached. ${expectedCause}`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue(
      'KLS-15',
    );
    expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
  },
);

test.each([
  ['Şubat Faturası.PDF', 100],
  ['limit.pdf', TEN_MEGABYTES],
])('%s of %d bytes is stored with the invoice', async (fileName, byteCount) => {
  const { sale, device } = await launchFilledInvoiceForm(server);
  await pickPdf(device, fileName, createPdfBytes(byteCount));
  await screen.findByText(fileName);

  await saveInvoice(device);

  const pdfKey = await waitFor(
    async () => (await fetchSale(server, sale.id)).invoice.pdfKey,
  );
  const response = await server.staffClient.head(`/media/${pdfKey}`);
  expect(response.headers['content-length']).toBe(String(byteCount));
});

test('the attached PDF survives a restart', async () => {
  const { device } = await launchFilledInvoiceForm(server);

  await restartApp(server, device);
  await openTab('Invoices');
  await pressText('Winter Tale');
  await pressText('invoice.pdf');

  await waitFor(() =>
    expect(device.viewedFiles).toMatchObject([{ content: createPdfBytes() }]),
  );
});
