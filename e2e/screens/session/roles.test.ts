import { screen, waitFor } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import {
  createTestInvoice,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { setManagerFlag } from '@kulis/server/src/features/accounts/administrationService';

import { openTab, pressButton, typeText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { readStoredText, waitUntilCached } from '../support/cache';
import { openItem } from '../support/items';
import { openSaleAction } from '../support/sales';
import { openSetting } from '../support/settings';

const TAX_NUMBER = '9876543210';

const server = setUpTestServer();

async function launchManagerWithCachedFirm() {
  await createTestFirm(server, { name: 'Ada Yapım', taxNo: TAX_NUMBER });
  await createTestSale(server);
  const device = await launchSignedIn(server, 'manager');
  await waitUntilCached(device, TAX_NUMBER);
  return device;
}

/** History is fetched every time that it opens, so the phone gets a response. */
async function changeRole(username, isManager) {
  await setManagerFlag(server.context.pool, username, isManager);
  await openTab('Sales');
  await openSaleAction('Winter Tale', 'History');
  await screen.findByText('Sale created');
}

test('a revoked manager loses Summary at the next response', async () => {
  await launchManagerWithCachedFirm();

  await changeRole('manager', false);

  expect(screen.queryByTestId('SummaryTab')).toBeNull();
});

test('the revocation survives an offline restart', async () => {
  const device = await launchManagerWithCachedFirm();
  await changeRole('manager', false);

  await setAirplaneMode(device, true);
  await restartApp(server, device);

  await screen.findByTestId('SalesTab');
  expect(screen.queryByTestId('SummaryTab')).toBeNull();
});

test("a revoked manager's data leaves the phone's storage", async () => {
  const device = await launchManagerWithCachedFirm();

  await changeRole('manager', false);

  await waitFor(async () =>
    expect(await readStoredText(device)).not.toContain(TAX_NUMBER),
  );
});

test("a revoked manager's item earnings leave the screen and the phone's storage", async () => {
  const device = await launchManagerWithCachedFirm();
  await openItem('Oil lamp');
  await screen.findByText('Earned');
  await waitUntilCached(device, 'earnedAmount');

  await setAirplaneMode(device, true);
  await setManagerFlag(server.context.pool, 'manager', false);
  await setAirplaneMode(device, false);

  await waitFor(async () =>
    expect(await readStoredText(device)).not.toContain('earnedAmount'),
  );
  expect(screen.queryByText('Earned')).toBeNull();
});

test("a revoked manager's payments leave the phone's storage", async () => {
  const sale = await createTestSale(server, { status: 'Returned' });
  const invoice = await createTestInvoice(server, [sale], {
    dueDate: '2027-03-10',
  });
  await postPayment(server, invoice.id, { amount: '123.45' });
  const device = await launchSignedIn(server, 'manager');
  await waitUntilCached(device, '123.45');

  await setAirplaneMode(device, true);
  await setManagerFlag(server.context.pool, 'manager', false);
  await setAirplaneMode(device, false);
  await openTab('Invoices');

  await waitFor(async () =>
    expect(await readStoredText(device)).not.toContain('123.45'),
  );
});

test('Firms, left open in another tab, no longer lists the firms', async () => {
  await launchManagerWithCachedFirm();
  await openSetting('Firms');
  await screen.findByText('Ada Yapım');

  await changeRole('manager', false);
  await openTab('Settings');

  expect(
    await screen.findByText('Only a manager can do this.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Ada Yapım')).toBeNull();
});

test("a manager's form whose Save is rejected for the role can be left", async () => {
  const device = await launchManagerWithCachedFirm();
  await openSetting('Company profile');
  await typeText('Legal name', 'Kulis Kostüm');
  device.network.interceptRequest = async ({ method }, forwardRequest) => {
    if (method === 'PATCH') {
      await setManagerFlag(server.context.pool, 'manager', false);
    }
    return forwardRequest();
  };

  await pressButton('Save');
  await screen.findByText('Only a manager can do this.');
  await pressButton('Close');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Company profile')).toBeNull();
});

test('a granted role shows Summary and prefetches its data at the next response', async () => {
  await createTestFirm(server, { name: 'Ada Yapım', taxNo: TAX_NUMBER });
  await createTestSale(server);
  const device = await launchSignedIn(server);

  await changeRole('staff', true);

  expect(screen.getByTestId('SummaryTab')).toBeOnTheScreen();
  await waitUntilCached(device, TAX_NUMBER);
});
