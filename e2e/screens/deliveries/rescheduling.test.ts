import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pickDate,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';
import { chooseSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

/** Ten days for ₺350. */
const RENTAL = {
  status: 'OnRent',
  deliveryDate: '2099-02-01',
  returnDueDate: '2099-02-11',
} as const;

async function extendOffline(username, saveLabel) {
  const { sale, device } = await launchOfflineSale(server, RENTAL, username);
  await chooseSaleAction('Extend');
  await pickDate(device, 'New return due date', '2099-02-16');
  await pressButton(saveLabel);
  await screen.findByText('Loading list');
  return { sale, device };
}

test('a sale that is postponed offline can be sent out before it is synced', async () => {
  const period = { deliveryDate: '2020-02-01', returnDueDate: '2020-02-11' };
  const { sale, device } = await launchOfflineSale(
    server,
    { ...RENTAL, ...period },
    'manager',
  );
  await chooseSaleAction('Postpone');
  await pickDate(device, 'New delivery date', '2099-03-01');
  await saveForm();
  await screen.findByText('11 Mar 2099');
  await pressButtonWithoutWaiting('Mark on rent');
  await pressAlertButton(device, 'Mark on rent');

  await setAirplaneMode(device, false);

  await expectServerSale(server, sale.id, {
    status: 'Cancelled',
    followUpSales: [{ followUpKind: 'Postponement', status: 'OnRent' }],
  });
});

test('a manager extends offline at the proposed amount', async () => {
  const { sale, device } = await extendOffline('manager', 'Approve');
  await screen.findByText('16 Feb 2099');

  await setAirplaneMode(device, false);

  await expectServerSale(server, sale.id, {
    returnDueDate: '2099-02-16',
    followUpSales: [{ status: 'Approved', approvedAmount: '175.00' }],
  });
});

test('a request of staff is flagged and keeps the due date', async () => {
  await extendOffline('staff', 'Request');

  expect(
    screen.getByText('An extension for ₺175.00 is waiting for approval.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('11 Feb 2099')).toBeOnTheScreen();
});

test('a manager approves a request from its own screen', async () => {
  const sale = await createTestSale(server, RENTAL);
  await server.staffClient
    .post(`/sales/${sale.id}/extension`)
    .send({ returnDueDate: '2099-02-16', amount: '150' });
  await launchSignedIn(server, 'manager');
  await pressText('Extension');
  await chooseSaleAction('Review extension');
  await screen.findByText('Open request');

  await pressButton('Approve');

  await expectServerSale(server, sale.id, {
    returnDueDate: '2099-02-16',
    followUpSales: [{ status: 'Approved', approvedAmount: '150.00' }],
  });
});

test("an offline extension is not billed on top of a colleague's", async () => {
  const { sale, device } = await extendOffline('manager', 'Approve');
  await server.managerClient
    .post(`/sales/${sale.id}/extension`)
    .send({ returnDueDate: '2099-02-14', amount: '105', isApproved: true });

  await reconnectAndOpenFailures(device);

  expect(
    await screen.findByText('Return due date: 14 Feb 2099'),
  ).toBeOnTheScreen();
});
