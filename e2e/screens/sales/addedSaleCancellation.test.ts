import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { findAlert, pressAlertButton } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

function createFollowUp(parentSale, status, kind = 'AddItems') {
  return createTestSale(server, {
    status,
    projectName: 'Second unit',
    followUp: { parentSaleId: parentSale.id, kind },
  });
}

async function openCancellation() {
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Cancel sale');
  return device;
}

test('the confirmation names only the Added items sales that can be cancelled', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await createFollowUp(sale, 'Approved');
  await createFollowUp(sale, 'Cancelled');
  await createFollowUp(sale, 'Invoiced');
  await createFollowUp(sale, 'Draft', 'RentAgain');

  const device = await openCancellation();

  expect((await findAlert(device)).message.split('\n\n')).toEqual([
    'Winter Tale (#1 · Işık Film)',
    'It has added items, which you can cancel next:\n#2 · Approved',
    'It stays in the records as cancelled and cannot be reopened.',
  ]);
});

test('each Added items sale is kept or cancelled by its own answer', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const keptSale = await createFollowUp(sale, 'Draft');
  const cancelledSale = await createFollowUp(sale, 'OnRent');
  const device = await openCancellation();

  await pressAlertButton(device, 'They are out');
  await pressAlertButton(device, 'Keep sale');
  await pressAlertButton(device, 'They never left');

  await expectServerSale(server, cancelledSale.id, {
    status: 'Cancelled',
    dispatchedAt: null,
  });
  await expectServerSale(server, keptSale.id, { status: 'Draft' });
});

test('items added to an Added items sale are cancelled too, also offline', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const addedSale = await createFollowUp(sale, 'Approved');
  const nestedSale = await createFollowUp(addedSale, 'Draft');
  const device = await launchSignedIn(server, 'manager');
  await openSale('Winter Tale');
  await waitUntilCached(device, `"followUpSales":[{"id":"${nestedSale.id}"`);
  await setAirplaneMode(device, true);
  await chooseSaleAction('Cancel sale');

  await pressAlertButton(device, 'Cancel sale');
  await pressAlertButton(device, 'Cancel sale');
  await pressAlertButton(device, 'Cancel sale');
  await setAirplaneMode(device, false);

  for (const cancelledSale of [sale, addedSale, nestedSale]) {
    await expectServerSale(server, cancelledSale.id, { status: 'Cancelled' });
  }
});
