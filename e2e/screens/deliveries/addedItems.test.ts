import { screen, waitFor } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn } from '../support/app';
import { launchOfflineSale } from '../support/offlineSale';
import { takePhoto } from '../support/photoSale';
import { sendReturn, toggleLine } from '../support/returns';
import { openSale } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

async function launchRental(username) {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const device = await launchSignedIn(server, username);
  await openSale('Winter Tale');
  return { sale, device };
}

test('a manager sends out one more item in seven taps', async () => {
  const { sale, device } = await launchRental('manager');

  await pressButton('Add items');
  await takePhoto(device);
  await pressText('Top hat');
  // The suggestion focuses the price, so typing it takes no tap.
  await typeText('Unit price', '500');
  await pressButton('Add line');
  await screen.findByText('Undo');
  await pressButton('Done');
  await pressButtonWithoutWaiting(/Approve and send out/);
  await pressAlertButton(device, 'Approve and send out');

  await expectServerSale(server, sale.id, {
    followUpSales: [
      { followUpKind: 'AddItems', status: 'OnRent', approvedAmount: '500.00' },
    ],
  });
});

test('an item that staff add offline is flagged on the parent', async () => {
  const { device } = await launchOfflineSale(server, { status: 'OnRent' });
  await pressButton('Add items');
  await takePhoto(device);
  await typeText('Item name', 'Cane');
  await typeText('Unit price', '500');
  await pressButton('Add line');
  await screen.findByText('Undo');

  await pressButton('Done');

  expect(
    await screen.findByText('Added items for ₺500.00 are not approved yet.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Approve and send out')).toBeNull();
});

test('closing the camera without a photo queues nothing', async () => {
  await launchOfflineSale(server, { status: 'OnRent' });
  await pressButton('Add items');

  await pressButton('Close');

  await screen.findByText('Loading list');
  expect(screen.queryByText(/Added items|1 change/)).toBeNull();
});

test('discarding the only photo leaves no empty sale', async () => {
  const { sale, device } = await launchRental('staff');
  await pressButton('Add items');
  await takePhoto(device);
  await expectServerSale(server, sale.id, {
    followUpSales: [{ status: 'Draft' }],
  });
  await pressButton('Discard photo');
  await pressAlertButton(device, 'Discard');
  await waitFor(() => expect(screen.queryByLabelText('Item name')).toBeNull());

  await pressButton('Close');

  await expectServerSale(server, sale.id, { followUpSales: [] });
});

test("a rental's return lists its added items", async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  const addedSale = await createTestSale(server, {
    status: 'OnRent',
    approvedAmount: '500.00',
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
    lines: [{ itemName: 'Cane', quantity: 1, unitPrice: '500.00' }],
  });
  await launchSignedIn(server);
  await pressText('₺350.00');
  await pressButton('Start return');
  await screen.findByText('0 of 3 back');

  await toggleLine('Cane');
  await sendReturn();

  await expectServerSale(server, addedSale.id, { status: 'Returned' });
});
