import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pickFile,
  pressAlertButton,
  pressBack,
  pressButton,
} from '@kulis/dev/preview/driver/actions';
import { readPdfText } from '@kulis/dev/testing/documents/documentReaders';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setServerTime } from '@kulis/dev/testing/server/testServer';

import { FLOW_TIMEOUT_MS, setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';
import {
  addPhotoLine,
  fillNewSale,
  photographItem,
  shareQuote,
} from './support/saleSteps';

const SYSTEM_TIME = '2026-03-10T09:00:00Z';

const { server, openSignedInApp } = setUpBrowserTest();

test(
  'a rental goes from draft to invoice and counts in its month',
  async () => {
    await setServerTime(server, SYSTEM_TIME);
    await createTestWarehouse(server);
    const page = await openSignedInApp('manager', { systemTime: SYSTEM_TIME });

    await createDraft(page);
    await addPhotographedLines(page);
    await sendQuote(page);
    await recordApproval(page);
    await markOnRent(page);
    await checkReturn(page);
    await saveInvoice(page);
    await readSummary(page);

    await expect.poll(fetchOnlySale).toMatchObject({
      status: 'Invoiced',
      deliveryDate: '2026-03-16',
      quoteTotal: '400.99',
      approvedAmount: '350.00',
      returnCheck: {
        complete: true,
        lines: [
          { returnedQty: 2, condition: 'ok', photoKey: null },
          { damagedQty: 1, note: 'Bent arm', photoKey: expect.any(String) },
        ],
      },
      invoice: {
        invoiceNo: 'KLS-15',
        amount: '350.00',
        pdfKey: expect.any(String),
      },
    });
  },
  FLOW_TIMEOUT_MS,
);

async function createDraft(page) {
  await fillNewSale(page, 'Işık Film', 'Gece Treni');
  await pressButton(page, 'Delivery date');
  await pressButton(page, '16 Mar 2026');
  await pressButton(page, 'Save');
}

async function addPhotographedLines(page) {
  await pressButton(page, 'Photo sale');
  await photographItem(page, 'Top hat');
  await addPhotoLine(page, '2', '150.50');
  await photographItem(page, 'Brass candlestick');
  await addPhotoLine(page, '1', '99.99');
  await pressButton(page, 'Done');
  await expect(page.getByTestId('runningTotal')).toHaveText('₺400.99');
  await pressBack(page);
}

async function sendQuote(page) {
  const file = await shareQuote(page, 'PDF');
  expect(await readPdfText(file.content)).toMatch(/Işık Film.*Total ₺400\.99/);
  await expect(getVisibleText(page, 'Quote sent')).toBeVisible();
}

async function recordApproval(page) {
  await pressButton(page, 'Record approval');
  await fillField(page, 'Approved amount', '350');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Approved')).toBeVisible();
}

async function markOnRent(page) {
  await pressButton(page, 'Mark on rent');
  await pressAlertButton(page, 'Mark on rent');
  await expect(getVisibleText(page, 'On rent')).toBeVisible();
}

async function checkReturn(page) {
  await pressButton(page, 'Start return');
  await page.getByRole('checkbox', { name: 'Top hat is back' }).click();
  await expect(getVisibleText(page, '1 of 2 back')).toBeVisible();
  await pressButton(page, 'Camera');
  await photographItem(page, 'Brass candlestick');
  await pressButton(page, 'Damaged');
  await fillField(page, 'Note', 'Bent arm');
  await pressButton(page, 'Done');
  await pressButton(page, 'Review');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Share return report')).toBeVisible();
  await expect(getVisibleText(page, '1 damaged')).toBeVisible();
  await pressBack(page);
}

async function saveInvoice(page) {
  await pressButton(page, 'Mark invoiced');
  await fillField(page, 'Invoice number', 'KLS-15');
  await pickFile(page, 'Attach PDF', {
    name: 'fatura.pdf',
    mimeType: 'application/pdf',
    buffer: createPdfBytes(),
  });
  await expect(getVisibleText(page, 'fatura.pdf')).toBeVisible();
  await pressButton(page, 'Save');
  await pressAlertButton(page, 'Save invoice');
  await expect(getVisibleText(page, 'Invoiced')).toBeVisible();
}

async function readSummary(page) {
  await openTab(page, 'Summary');
  await expect(getButton(page, 'March 2026')).toBeVisible();
  await expect(page.getByLabel('Net, ₺350.00')).toBeVisible();
  await expect(page.getByLabel('1. Işık Film, ₺350.00')).toBeVisible();
}

async function fetchOnlySale() {
  const response = await server.managerClient.get('/sales').expect(200);
  return fetchSale(server, response.body.items[0].id);
}
