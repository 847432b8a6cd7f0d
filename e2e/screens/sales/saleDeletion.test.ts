import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn } from '../support/app';
import {
  chooseSaleAction,
  launchSaleWithRejectedWrite,
  openSaleAction,
} from '../support/sales';
import {
  deleteRemoteLine,
  expectServerItems,
  expectServerSale,
} from '../support/serverState';

const server = setUpTestServer();

test('deleting a Draft returns to the list without it', async () => {
  await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Delete sale');

  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await expectServerItems(server, '/sales', []);
});

test('a Draft with a rejected change can be deleted', async () => {
  const device = await launchSaleWithRejectedWrite(server);
  await waitUntilTextDisappears('Velvet cape');

  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await expectServerItems(server, '/sales', []);
});

async function createDraftWithSentQuote() {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  await deleteRemoteLine(server, sale.lines[0]);
  return sale;
}

test('deleting a Draft whose quote was sent says so and offers Cancel sale first', async () => {
  await createDraftWithSentQuote();
  const device = await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Delete sale');

  const { message, buttons } = await findAlert(device);
  expect(message).toContain('Its quote has been sent to the customer.');
  expect(buttons.map(button => button.label)).toEqual([
    'Keep sale',
    'Cancel sale',
    'Delete',
  ]);
});

test('choosing Cancel sale instead of Delete keeps the sale as cancelled', async () => {
  const sale = await createDraftWithSentQuote();
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Delete sale');

  await pressAlertButton(device, 'Cancel sale');

  await expectServerSale(server, sale.id, { status: 'Cancelled' });
});

test('a Draft whose quote was sent can still be deleted', async () => {
  await createDraftWithSentQuote();
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Delete sale');

  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText(/No sales yet/)).toBeOnTheScreen();
  await expectServerItems(server, '/sales', []);
});
