import { screen } from '@testing-library/react-native';

import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { chooseSaleAction, openSale } from '../support/sales';
import { deleteRemoteLine, expectServerSale } from '../support/serverState';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

/** Takes the total from 400.99 to 301.00. */
function deleteSecondLine(sale) {
  return deleteRemoteLine(server, sale.lines[1]);
}

async function launchOnSale(username = 'staff') {
  const device = await launchSignedIn(server, username);
  await openSale('Winter Tale');
  return device;
}

async function saveDiscountOffline(device, percentageText) {
  await setAirplaneMode(device, true);
  await pressText('Add discount or deposit');
  await typeText('Discount (%)', percentageText);
  await pressButton('Save');
  await screen.findByText('Add deposit');
}

test('a discount entered offline shows on the sale', async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });
  await createTestSale(server);
  const device = await launchOnSale();

  await saveDiscountOffline(device, '%15');

  for (const text of [
    'Discount (15%)',
    '−₺60.15',
    '₺340.84',
    '₺409.01 incl. VAT',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a queued discount is asked for again when a colleague has changed the lines', async () => {
  const sale = await createTestSale(server);
  const device = await launchOnSale();
  await saveDiscountOffline(device, '10');
  await deleteSecondLine(sale);
  await setAirplaneMode(device, false);

  await pressText('1 change was not saved');
  await pressButton('Edit');
  await screen.findByText('₺270.90');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { offeredAmount: '270.90' });
});

test("a discount overrides a colleague's offer only at the second Save", async () => {
  const sale = await createTestSale(server);
  await launchOnSale();
  await pressText('Add discount or deposit');
  await typeText('Discount (%)', '10');
  await server.managerClient
    .patch(`/sales/${sale.id}`)
    .send({ offeredAmount: '300.00' });

  await pressButton('Save');
  await screen.findByText(/Agreed amount: ₺300.00/);
  await pressButton('Save');

  await expectServerSale(server, sale.id, { offeredAmount: '360.89' });
});

test('a deposit queued with a discount can still be saved after an approval', async () => {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchOnSale();
  await setAirplaneMode(device, true);
  await pressText('Add discount or deposit');
  await typeText('Discount (%)', '10');
  await typeText('Deposit', '500');
  await pressButton('Save');
  await advanceSale(server, sale, 'Approved');
  await setAirplaneMode(device, false);
  await screen.findByText('Approved amount');

  await pressText('1 change was not saved');
  await pressButton('Edit');
  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    offeredAmount: null,
    depositAmount: '500.00',
  });
});

test('an export after a change of lines proposes the earlier percentage', async () => {
  const sale = await createTestSale(server, { offeredAmount: '360.89' });
  await deleteSecondLine(sale);
  const device = await launchOnSale();

  await chooseSaleAction('Quote as PDF');
  await pressAlertButton(device, 'Enter the new amount');
  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    status: 'Draft',
    offeredAmount: '270.90',
  });
});

test('Use the new quote total removes a stale offer and exports', async () => {
  const sale = await createTestSale(server, { offeredAmount: '360.89' });
  await deleteSecondLine(sale);
  const device = await launchOnSale();

  await chooseSaleAction('Quote as PDF');
  await pressAlertButton(device, 'Use the new quote total');

  await findSharedFiles(device);
  await expectServerSale(server, sale.id, {
    status: 'QuoteSent',
    lastOffer: null,
  });
});

test('a phone that has not seen the change of lines cannot export at full price', async () => {
  const sale = await createTestSale(server, { offeredAmount: '360.89' });
  const device = await launchOnSale();
  await screen.findByText('Oil lamp');
  await deleteSecondLine(sale);

  await chooseSaleAction('Quote as PDF');

  expect(await screen.findByText('Enter the new amount')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

test('an amount above the total asks before it is saved', async () => {
  await createTestSale(server);
  const device = await launchOnSale();
  await pressText('Add discount or deposit');
  await typeText('Agreed amount', '3400');

  await pressButtonWithoutWaiting('Save');

  expect((await findAlert(device)).message).toBe(
    'The quote will show a surcharge of ₺2,999.01.',
  );
});

test('the offer prefills the approval', async () => {
  const sale = await createTestSale(server, {
    status: 'QuoteSent',
    offeredAmount: '340.00',
  });
  await launchOnSale('manager');

  await chooseSaleAction('Record approval');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { approvedAmount: '340.00' });
});
