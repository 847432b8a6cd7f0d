import { screen } from '@testing-library/react-native';

import { fetchPurchases } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import {
  launchOfflinePhone,
  type TestPhone,
} from '../../sync/support/TestPhone';
import { openTab, pressButton, pressText, typeText } from '../support/actions';
import { chooseNewFirm, saveForm } from '../support/forms';
import { fillInvoiceForm, saveInvoice } from '../support/invoices';
import { namePhoto, takePhoto } from '../support/photoSale';
import { launchOnPreparedPhone } from '../support/preparedPhone';
import { startPurchase, typeProjectName } from '../support/purchases';
import { createRental, saveReturn, toggleLine } from '../support/returns';
import { chooseSaleAction, openSaleAction } from '../support/sales';

const server = setUpTestServer();

/** The phone has signed in and prefetched, but has never shown a screen. */
async function launchColdOffline(username = 'staff') {
  const phone = await launchOfflinePhone(server, username);
  await launchOnPreparedPhone(server, phone);
  await screen.findByText('Offline');
  return phone;
}

async function restartAndReconnect(phone: TestPhone) {
  await screen.unmount();
  await phone.restartApp();
  await phone.sendQueue();
  expect(phone.getWrites()).toEqual([]);
}

test('a new firm, its sale, a photographed line and an edit are each saved once', async () => {
  await createTestWarehouse(server);
  const phone = await launchColdOffline();

  await pressButton('New sale');
  await chooseNewFirm('Işık Film');
  await typeText('Project name', 'Winter Tale');
  await saveForm();
  await chooseSaleAction('Photo sale');
  await takePhoto(phone.device);
  await namePhoto('Top hat');
  await pressButton('Done');
  await screen.findByTestId('runningTotal');
  await pressText('Top hat');
  await typeText('Unit price', '150,50');
  await saveForm();
  await restartAndReconnect(phone);

  expect((await server.staffClient.get('/sales')).body.items).toMatchObject([
    {
      firmName: 'Işık Film',
      lineCount: 1,
      quoteTotal: '150.50',
      coverPhotoKey: expect.any(String),
    },
  ]);
});

test('100 queued photos and lines show after a cold start and are saved once, in order', async () => {
  const sale = await createTestSale(server, { lines: [] });
  const phone = await launchOfflinePhone(server);
  const lines = [];
  for (let index = 0; index < 100; index++) {
    const addition = buildLineAddition(
      sale.id,
      `Item ${index}`,
      await phone.takePhoto(),
    );
    await phone.saveOperation(addition);
    lines.push(addition.body);
  }

  await launchOnPreparedPhone(server, phone);
  await screen.findByText('100 photos and 100 changes only on this phone');
  await screen.findByText('₺1,000.00');
  await restartAndReconnect(phone);

  expect((await fetchSale(server, sale.id)).lines).toMatchObject(lines);
});

test('the return of a sale that this phone has never opened is saved once', async () => {
  const sale = await createRental(server);
  const phone = await launchColdOffline();

  await openSaleAction('Winter Tale', 'Start return');
  for (const { itemName } of sale.lines) {
    await toggleLine(itemName);
  }
  expect(await screen.findAllByTestId('photo')).toHaveLength(3);
  await saveReturn();
  await restartAndReconnect(phone);

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Returned',
    returnCheck: { lines: [{ version: 1 }, { version: 1 }, { version: 1 }] },
  });
});

test('an invoice is saved once with its PDF', async () => {
  await createTestSale(server, { status: 'Returned' });
  const phone = await launchColdOffline('manager');

  await openTab('Invoices');
  await pressText('Winter Tale');
  await fillInvoiceForm(phone.device, 'KLS-15');
  await saveInvoice(phone.device);
  await restartAndReconnect(phone);

  const { items } = (await server.staffClient.get('/invoices')).body;
  expect(items).toMatchObject([{ invoiceNo: 'KLS-15' }]);
  await server.staffClient.get(`/media/${items[0].pdfKey}`).expect(200);
});

test('an expense is saved once', async () => {
  await createTestWarehouse(server);
  const phone = await launchColdOffline('manager');

  await openTab('Summary');
  await pressText('Manage expenses');
  await pressButton('New expense');
  await typeText('Amount', '1.250,50');
  await typeText('Category', 'Fuel');
  await saveForm();
  await restartAndReconnect(phone);

  expect(
    (await server.managerClient.get('/expenses')).body.items,
  ).toMatchObject([{ category: 'Fuel', amount: '1250.50' }]);
});

test('a purchase is saved once with its photo', async () => {
  await createTestWarehouse(server);
  const phone = await launchColdOffline();

  await openTab('Purchases');
  await startPurchase('Brass lantern');
  await typeProjectName('Winter Tale');
  await saveForm();
  await restartAndReconnect(phone);

  expect(await fetchPurchases(server)).toMatchObject([
    { itemName: 'Brass lantern' },
  ]);
});
