import { screen, waitFor } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import {
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import {
  chooseItemAction,
  launchPrefetchedOffline,
  openItem,
  updateItem,
} from '../support/items';
import { reconnectAndOpenFailures } from '../support/offlineSale';
import { addLine, takePhoto } from '../support/photoSale';
import { openSaleAction } from '../support/sales';
import { expectServerItems } from '../support/serverState';

const server = setUpTestServer({ createSuggestionService });

test('a search of the sales continues in Items, where a past price leads to its sale', async () => {
  await createTestSale(server, { status: 'Returned' });
  await launchSignedIn(server);
  await typeText('Firm, project or item', 'CAPE');

  await pressText('Search Items for “CAPE”');
  await pressText('Velvet cape');
  await screen.findByText('Past prices');
  await pressText('₺150.50');

  expect(await screen.findByText('Winter Tale')).toBeOnTheScreen();
});

test('a photo finds its item', async () => {
  const lines = [await createPhotoLine(server, 'Red sofa', 'red')];
  await createTestSale(server, { status: 'OnRent', lines });
  const device = await launchSignedIn(server);
  await pressButton('Items');
  await pressButton('Find by photo');

  await takePhoto(device, 'red');
  await screen.findByText('Likely match');
  await pressText('Red sofa');

  expect(await screen.findByText('Who has it')).toBeOnTheScreen();
});

test('offline, an item says who has it and until when', async () => {
  await createTestSale(server, {
    status: 'OnRent',
    returnDueDate: '2047-03-25',
  });
  await launchPrefetchedOffline(server);

  await openItem('Velvet cape');

  expect(screen.getByRole('button', { name: /Winter Tale/ })).toHaveTextContent(
    /2 pieces.*Due back 25 Mar 2047/,
  );
});

test('offline, an item on an unsent line is found by name', async () => {
  await createTestSale(server);
  const device = await launchPrefetchedOffline(server);
  await openSaleAction('Winter Tale', 'Edit lines');
  await addLine('Işıklı ayna', '1', '80');
  await restartApp(server, device);
  await pressButton('Items');

  await typeText('Search items', 'isikli');

  await waitUntilTextDisappears('Velvet cape');
  expect(screen.getByText('Işıklı ayna')).toBeOnTheScreen();
});

test('an offline merge shows the bookings of both items and reaches the server later', async () => {
  await createTestSale(server, { status: 'OnRent' });
  const device = await launchPrefetchedOffline(server, 'manager');
  await openItem('Oil lamp');

  await chooseItemAction('Merge into another item…');
  await pressText('Velvet cape');
  await pressAlertButton(device, 'Merge');

  expect(await screen.findByText('3')).toBeOnTheScreen();
  await setAirplaneMode(device, false);
  await expectServerItems(server, '/items', [
    { itemName: 'Velvet cape', outstandingQuantity: 3 },
  ]);
});

test('an item that is retired offline moves to Retired', async () => {
  await createTestSale(server);
  const device = await launchPrefetchedOffline(server, 'manager');
  await openItem('Oil lamp');

  await chooseItemAction('Retire item');

  await screen.findByText(/^Retired:/);
  await restartApp(server, device);
  await pressButton('Items');
  await screen.findByText('Velvet cape');
  expect(screen.queryByText('Oil lamp')).toBeNull();
  await pressButton('Retired');
  expect(await screen.findByText('Oil lamp')).toBeOnTheScreen();
});

test('a removed photo leaves the item', async () => {
  const lines = [await createPhotoLine(server, 'Red sofa', 'red')];
  await createTestSale(server, { lines });
  const device = await launchSignedIn(server, 'manager');
  await openItem('Red sofa');

  await chooseItemAction('Remove a wrong photo…');
  await pressButton('Remove photo 1');
  await pressAlertButton(device, 'Remove');

  await expectServerItems(server, '/items', [{ coverPhotoKey: null }]);
  await waitFor(() => expect(screen.queryAllByTestId('photo').length).toBe(0));
});

test("an offline count does not override a colleague's without a question", async () => {
  await createTestSale(server);
  const device = await launchPrefetchedOffline(server, 'manager');
  await openItem('Oil lamp');
  await pressButton('Edit item');
  await typeText('Quantity owned', '4');
  await pressButton('Save');
  await screen.findByText('4');
  await updateItem(server, 'Oil lamp', { ownedQuantity: 6 });

  await reconnectAndOpenFailures(device);

  expect(await screen.findByText('Quantity owned: 6')).toBeOnTheScreen();
  expect(screen.getByText('Quantity owned: 4')).toBeOnTheScreen();
});
