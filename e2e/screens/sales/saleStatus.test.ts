import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  waitUntilTextDisappears,
} from '../support/actions';
import {
  extendDoubleTapInterval,
  launchSignedIn,
  setAirplaneMode,
} from '../support/app';
import { findMenuLabels } from '../support/menus';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { deleteRemoteLine, expectServerSale } from '../support/serverState';

const server = setUpTestServer();

test('Mark sent moves a Draft to Quote sent', async () => {
  const sale = await createTestSale(server);
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Mark sent');

  expect(await screen.findByText('Quote sent')).toBeOnTheScreen();
  await expectServerSale(server, sale.id, { status: 'QuoteSent' });
});

test('Mark sent is rejected and shows the new total when someone changed the quote', async () => {
  const sale = await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await deleteRemoteLine(server, sale.lines[0]);

  await chooseSaleAction('Mark sent');

  expect((await findAlert(device)).message).toMatch(/The quote has changed/);
  await waitUntilTextDisappears('₺400.99');
});

test('Mark on rent names the sale and a delivery date that is still ahead', async () => {
  await createTestSale(server, {
    status: 'Approved',
    deliveryDate: '2072-03-01',
  });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');

  await pressButtonWithoutWaiting('Mark on rent');

  expect((await findAlert(device)).message.split('\n\n')).toEqual([
    'Winter Tale (#1 · Işık Film)',
    'Its items are recorded as out. This cannot be undone.',
    expect.stringMatching(/^Delivery is not until 1 Mar 2072, in \d+ days/),
  ]);
});

test('declining Mark on rent leaves the sale Approved', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await pressButtonWithoutWaiting('Mark on rent');

  await pressAlertButton(device, 'Cancel');

  await screen.findByRole('button', { name: 'Mark on rent', disabled: false });
  expect((await fetchSale(server, sale.id)).status).toBe('Approved');
});

test('a double tap on Mark on rent asks once', async () => {
  await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  const footerButton = screen.getByRole('button', { name: 'Mark on rent' });

  await userEvent.press(footerButton);
  await userEvent.press(footerButton);

  expect(device.alerts.openAlerts).toHaveLength(1);
});

test('a tap just after confirming Mark on rent does not start the return', async () => {
  await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await setAirplaneMode(device, true);
  const footerButton = screen.getByRole('button', { name: 'Mark on rent' });
  await userEvent.press(footerButton);
  await extendDoubleTapInterval(server, device);

  await pressAlertButton(device, 'Mark on rent');
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Start return' }),
  );

  expect(screen.getByRole('button', { name: 'Start return' })).toBeDisabled();
});

test('Start return on an Approved sale dispatches it after a confirmation', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Start return');

  await pressAlertButton(device, 'Start return');

  await expectServerSale(server, sale.id, { status: 'OnRent' });
});

test('staff cancel a sale that is not approved', async () => {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Cancel sale');

  await pressAlertButton(device, 'Cancel sale');

  await expectServerSale(server, sale.id, { status: 'Cancelled' });
});

test.each([
  ['They never left', null],
  ['They are out', expect.any(String)],
])(
  'cancelling a sale on rent records the answer "%s"',
  async (answer, dispatchedAt) => {
    const sale = await createTestSale(server, { status: 'OnRent' });
    const device = await launchSignedIn(server, 'manager');
    await openSaleAction('Winter Tale', 'Cancel sale');

    await pressAlertButton(device, answer);

    await expectServerSale(server, sale.id, {
      status: 'Cancelled',
      dispatchedAt,
    });
  },
);

test('the menu of an Approved sale hides the actions of managers from staff', async () => {
  await createTestSale(server, { status: 'Approved' });
  await launchSignedIn(server);
  await openSale('Winter Tale');

  await pressButton('More actions');

  expect(await findMenuLabels()).toEqual([
    'Start return',

    'Rent again',
    'Documents…',
    'History',
  ]);
});
