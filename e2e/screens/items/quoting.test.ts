import { screen } from '@testing-library/react-native';

import { fetchItems } from '@kulis/dev/testing/items/itemRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import { pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, restartApp } from '../support/app';
import {
  chooseItemAction,
  launchPrefetchedOffline,
  openItem,
  updateItem,
} from '../support/items';
import {
  addLine,
  launchEditLines,
  launchPhotoSale,
  takePhoto,
} from '../support/photoSale';
import { openSale, openSaleAction } from '../support/sales';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer({ createSuggestionService });

const OTHER_SALE = {
  projectName: 'Night Train',
  newFirmName: 'Ada Film',
  deliveryDate: '2047-03-20',
  returnDueDate: '2047-03-25',
};
const OVERLAPPING_DATES = {
  deliveryDate: '2047-03-24',
  returnDueDate: '2047-03-28',
};

test('a suggestion says how many are out during the sale', async () => {
  const line = await createPhotoLine(server, 'Red sofa', 'red');
  await createTestSale(server, {
    ...OTHER_SALE,
    status: 'OnRent',
    lines: [{ ...line, quantity: 2 }],
  });
  const { device } = await launchPhotoSale(server, OVERLAPPING_DATES);

  await takePhoto(device, 'red');

  expect(await screen.findByText('2 out until 25 Mar 2047')).toBeOnTheScreen();
});

test('a line is saved with a warning of a booking that the phone has not prefetched', async () => {
  await launchEditLines(server, { ...OVERLAPPING_DATES, lines: [] });
  await createTestSale(server, { ...OTHER_SALE, status: 'Approved' });
  await updateItem(server, 'Velvet cape', { ownedQuantity: 3 });

  await addLine('velvet CAPE', '2', '100');

  expect(
    await screen.findByText('1 short · 2 booked until 25 Mar 2047'),
  ).toBeOnTheScreen();
});

test('offline, a pending approval overbooks another quote', async () => {
  await createTestSale(server, { ...OTHER_SALE, status: 'QuoteSent' });
  await createTestSale(server, OVERLAPPING_DATES);
  await updateItem(server, 'Oil lamp', { ownedQuantity: 1 });
  const device = await launchPrefetchedOffline(server, 'manager');
  await openSaleAction('Night Train', 'Record approval');
  await pressText('Use the quote total');
  await pressButton('Save');
  await screen.findByText('Approved');
  await restartApp(server, device);

  await openSale('Winter Tale');

  expect(
    await screen.findByText('Not enough for these dates: Oil lamp'),
  ).toBeOnTheScreen();
});

test("a picked item gets its photo, the firm's last price and its replacement value", async () => {
  const line = {
    ...(await createPhotoLine(server, 'Red sofa', 'red')),
    replacementValue: '9000.00',
  };
  await createTestSale(server, {
    projectName: 'Spring Fair',
    status: 'Returned',
    lines: [{ ...line, unitPrice: '400.00' }],
  });
  await createTestSale(server, {
    ...OTHER_SALE,
    status: 'Returned',
    lines: [{ ...line, unitPrice: '650.00' }],
  });
  const { sale } = await launchEditLines(server, { lines: [] });
  await pressButton('Pick items');

  await pressText('₺400.00');

  await expectSavedLines(server, sale.id, [
    { ...line, quantity: 1, unitPrice: '400.00' },
  ]);
});

test('repeated taps change the quantity of one line', async () => {
  await createTestSale(server, OTHER_SALE);
  const sale = await createTestSale(server, { lines: [] });
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Pick items');

  for (const itemName of ['Oil lamp', 'Velvet cape', 'Oil lamp', 'Oil lamp']) {
    await pressText(itemName);
  }
  await pressButton('Decrease Oil lamp');
  await pressButton('Decrease Velvet cape');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Oil lamp', quantity: 2 },
  ]);
});

test('an item that is retired offline is no longer offered as a name', async () => {
  await createTestSale(server, OTHER_SALE);
  await createTestSale(server, { lines: [] });
  const device = await launchPrefetchedOffline(server, 'manager');
  await openItem('Oil lamp');
  await chooseItemAction('Retire item');
  await screen.findByText(/^Retired:/);
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Photo sale');
  await takePhoto(device);

  await typeText('Item name', 'l');

  await screen.findByText('Velvet cape');
  expect(screen.queryByText('Oil lamp')).toBeNull();
});

test('an item without a last price is added at its list price', async () => {
  await createTestSale(server, {
    ...OTHER_SALE,
    lines: [{ itemName: 'Oil lamp', quantity: 1, unitPrice: '0.00' }],
  });
  await fetchItems(server);
  await server.context.pool.query('UPDATE items SET list_price = 120');
  const { sale, device } = await launchPhotoSale(server);
  await takePhoto(device);
  await typeText('Item name', 'oil');

  await pressText('List price');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Oil lamp', unitPrice: '120.00' },
  ]);
});
