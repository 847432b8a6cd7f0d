import { screen, waitFor } from '@testing-library/react-native';

import {
  buildFollowUpLines,
  type SaleDetail,
  type SaleStatus,
} from '@kulis/domain';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { createRental, saveRemoteReturn } from '../support/returns';
import { chooseSaleAction, openSaleAction } from '../support/sales';

const server = setUpTestServer();

async function createDamagedRental() {
  const sale = await createRental(server);
  await saveRemoteReturn(server, sale, {
    'Velvet cape': {},
    'Oil lamp': { condition: 'missing' },
    'Tea glass': {
      condition: 'damaged',
      returnedQty: 9,
      damagedQty: 2,
      note: 'Chipped rims',
    },
  });
  return sale;
}

async function createCharge(sale: SaleDetail, status: SaleStatus) {
  const returnedSale = await fetchSale(server, sale.id);
  return createTestSale(server, {
    status,
    projectName: 'Repairs',
    followUp: { parentSaleId: sale.id, kind: 'DamageCharge' },
    lines: buildFollowUpLines(returnedSale, 'DamageCharge', 'en'),
  });
}

async function createRentalWithLaterDamage() {
  const sale = await createDamagedRental();
  await createCharge(sale, 'Draft');
  await saveRemoteReturn(server, sale, {
    'Velvet cape': { condition: 'damaged', note: 'Torn', expectedVersion: 1 },
  });
}

async function launchReturnList() {
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await screen.findByText('Chipped rims');
  return device;
}

test('the headline counts lines and the rows count units', async () => {
  await createDamagedRental();

  await launchReturnList();

  expect(screen.getByText('1 damaged')).toBeOnTheScreen();
  expect(screen.getByText('2 missing')).toBeOnTheScreen();
  expect(screen.getByText('2 OK')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/^\d+ of \d+$/).map(text => text.props.children),
  ).toEqual(['2 of 10', '1 of 1', '1 of 10', '2 of 2', '7 of 10']);
});

test('a tile adds the units where they differ from its lines', async () => {
  await createDamagedRental();

  await launchReturnList();

  expect(
    screen.getAllByText(/^\d+ lines?, /).map(text => text.props.children),
  ).toEqual(['1 line, 2 pieces', '2 lines, 9 pieces']);
});

test('an approved charge is listed with its approved amount', async () => {
  await createCharge(await createDamagedRental(), 'Approved');

  await launchReturnList();

  expect(screen.getByRole('button', { name: /Charge #2/ })).toHaveTextContent(
    /₺350\.00/,
  );
});

test('the list says who checked last and when, in the business time zone', async () => {
  await createDamagedRental();
  await server.context.pool.query(
    "UPDATE return_checks SET checked_at = '2027-02-03T21:30:00Z'",
  );

  await launchReturnList();

  expect(
    screen.getByText(/^Last checked by .*manager, 4 Feb 2027, 00:30$/i),
  ).toBeOnTheScreen();
});

test('Share opens the return report in the share sheet', async () => {
  await createDamagedRental();
  const device = await launchReturnList();

  await pressButton('Share return report');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { contentType: 'application/pdf' },
    ]),
  );
});

test('a charge marks the damage as charged', async () => {
  await createCharge(await createDamagedRental(), 'Draft');

  await launchReturnList();

  expect(await screen.findByText('Damage and loss charged')).toBeOnTheScreen();
  expect(screen.queryByText('Charge for damage and loss')).toBeNull();
});

test('damage found after a charge is shown as not charged', async () => {
  await createRentalWithLaterDamage();

  await launchReturnList();

  expect(await screen.findByText('2 pieces not charged yet')).toBeOnTheScreen();
  expect(screen.queryByText('Damage and loss charged')).toBeNull();
});

test('a second charge lists only the units that the first does not', async () => {
  await createRentalWithLaterDamage();
  await launchReturnList();

  await pressButton('Charge for damage and loss');

  expect(await screen.findByText('Velvet cape (damaged)')).toBeOnTheScreen();
  expect(screen.queryByText('Tea glass (damaged)')).toBeNull();
});

test('a cancelled charge does not count', async () => {
  await createCharge(await createDamagedRental(), 'Cancelled');

  await launchReturnList();

  expect(screen.getByText('4 pieces not charged yet')).toBeOnTheScreen();
});

test('a charge created offline counts while it is pending', async () => {
  await createDamagedRental();
  const device = await launchReturnList();
  await setAirplaneMode(device, true);

  await pressButton('Charge for damage and loss');
  await screen.findByText('Tea glass (damaged)');
  await restartApp(server, device);
  await pressButton(/#1 /);
  await chooseSaleAction('Return list');

  expect(await screen.findByText('Damage and loss charged')).toBeOnTheScreen();
});
