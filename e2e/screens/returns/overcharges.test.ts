import { screen, waitFor } from '@testing-library/react-native';

import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { createCharge, createRentalWithLosses } from '../support/charges';
import { fillInvoiceForm } from '../support/invoices';
import { chooseMenuAction } from '../support/menus';
import {
  createRental,
  launchReturnCheck,
  markLine,
  pressLine,
  saveRemoteReturn,
  saveReturn,
  toggleLine,
} from '../support/returns';
import { openSale, openSaleAction } from '../support/sales';

const server = setUpTestServer();
const WARNING =
  /^Charge #2 bills ₺4,000\.00 more than the return check shows: 1 × Oil lamp \(missing\)/;

function returnLamp(rental, fields = {}) {
  return saveRemoteReturn(server, rental, {
    'Oil lamp': { expectedVersion: 1, ...fields },
  });
}

async function createOvercharge(status = 'Draft') {
  const rental = await createRentalWithLosses(server);
  const charge = await createCharge(server, rental, status);
  await returnLamp(rental);
  return { rental, charge };
}

async function fetchLines(sale) {
  return (await fetchSale(server, sale.id)).lines;
}

test('correcting a charged line to OK offline shows the overcharge on the return list', async () => {
  await createCharge(server, await createRentalWithLosses(server));
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await screen.findByText('Damage and loss charged');
  await setAirplaneMode(device, true);

  await pressButton('Correct the return');
  await markLine('Oil lamp', 'OK');
  await saveReturn();

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('one tap on the charge removes the units that came back', async () => {
  const { rental, charge } = await createOvercharge();
  await saveRemoteReturn(server, rental, {
    'Tea glass': { returnedQty: 9, expectedVersion: 1 },
  });
  await launchSignedIn(server);
  await openSale('Losses');

  await pressText('Remove from the charge');

  await waitFor(async () =>
    expect(await fetchLines(charge)).toMatchObject([
      { itemName: 'Tea glass (missing)', quantity: 1, unitPrice: '4000.00' },
    ]),
  );
});

test('an export warns about a correction made after the charge was opened', async () => {
  const rental = await createRentalWithLosses(server);
  const charge = await createCharge(server, rental);
  const device = await launchSignedIn(server);
  await openSale('Losses');
  await waitUntilCached(device, 'missingQty');
  await returnLamp(rental);

  await pressButton('Export quote');
  await chooseMenuAction('Quote as PDF');

  expect((await findAlert(device)).message).toMatch(WARNING);
  await pressAlertButton(device, 'Remove from the charge');
  await waitFor(async () => expect(await fetchLines(charge)).toHaveLength(1));
  expect(device.sharedFiles).toEqual([]);
});

test('the approval form shows the overcharge', async () => {
  await createOvercharge('QuoteSent');
  await launchSignedIn(server, 'manager');

  await openSaleAction('Losses', 'Record approval');

  await screen.findByRole('button', { name: 'Save' });
  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('removing an overcharge in the approval form asks for a new quote', async () => {
  await createOvercharge('QuoteSent');
  await launchSignedIn(server, 'manager');
  await openSaleAction('Losses', 'Record approval');
  await screen.findByRole('button', { name: 'Save' });

  await pressText('Remove from the charge');

  expect(
    await screen.findByText(/The quote must be sent again/),
  ).toBeOnTheScreen();
});

test('saving an invoice warns about the overcharge', async () => {
  await createOvercharge('Approved');
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Losses', 'Mark invoiced');
  await fillInvoiceForm(device, 'KLS-1');

  await pressButtonWithoutWaiting('Save');

  expect((await findAlert(device)).message).toMatch(WARNING);
});

test('an approved charge names the corrections that are left', async () => {
  await createOvercharge('Approved');
  await launchSignedIn(server);

  await openSale('Losses');

  await screen.findByText(/A manager can cancel it or correct/);
  expect(screen.queryByText('Remove from the charge')).toBeNull();
});

/** The charge was approved at 16,000.00, of which the lamp is 4,000.00. */
async function correctApprovedAmount(approvedAmount) {
  const { charge } = await createOvercharge('Approved');
  await server.managerClient
    .put(`/sales/${charge.id}/approval`)
    .send({ approvedAmount, expectedApprovedAmount: charge.approvedAmount })
    .expect(200);
}

test('an approved amount without the excess is no longer an overcharge', async () => {
  await correctApprovedAmount('12000.00');
  await launchSignedIn(server);

  await openSale('Losses');

  await screen.findByText(
    /lists more than the return check shows: 1 × Oil lamp.*already lower/,
  );
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('an approved amount with a part of the excess is overcharged by that part', async () => {
  await correctApprovedAmount('13000.00');
  await launchSignedIn(server);

  await openSale('Losses');

  expect(await screen.findByText(/bills ₺1,000\.00 more/)).toBeOnTheScreen();
});

test('the invoice of a charge with a lower approved amount still names the excess', async () => {
  await correctApprovedAmount('12000.00');
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Losses', 'Mark invoiced');
  await fillInvoiceForm(device, 'KLS-1');

  await pressButtonWithoutWaiting('Save');

  expect((await findAlert(device)).message).toMatch(
    /1 × Oil lamp.*already lower/,
  );
});

test('a prefetched charge shows its overcharge offline', async () => {
  await createOvercharge();
  const device = await launchSignedIn(server);
  await waitUntilCached(device, 'missingQty');
  await setAirplaneMode(device, true);

  await openSale('Losses');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('a missing item that turns up damaged is not charged as damaged', async () => {
  const rental = await createRentalWithLosses(server);
  await createCharge(server, rental);
  await returnLamp(rental, { condition: 'damaged', note: 'Dented' });
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Return list');

  expect(await screen.findByText('1 piece not charged yet')).toBeOnTheScreen();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('a charge that a colleague has just made is not made again', async () => {
  const rental = await createRentalWithLosses(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await createCharge(server, rental);

  await pressButton('Charge for damage and loss');

  expect((await findAlert(device)).message).toMatch(
    /someone has charged it already/,
  );
  expect((await fetchSale(server, rental.id)).followUpSales).toHaveLength(1);
});

test('a charge made offline is sent after the return that waits for its photo', async () => {
  const rental = await createRental(server);
  const device = await launchReturnCheck(server);
  await setAirplaneMode(device, true);
  await markLine('Oil lamp', 'Missing');
  await toggleLine('Tea glass');
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressLine('Velvet cape');
  await pressButton('Close');
  await saveReturn();
  await pressButton('Charge for damage and loss');
  await screen.findByText('Oil lamp (missing)');

  await setAirplaneMode(device, false);

  await waitFor(async () =>
    expect((await fetchSale(server, rental.id)).followUpSales).toHaveLength(1),
  );
});
