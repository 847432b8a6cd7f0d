import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

async function fetchFollowUp(parentSaleId: string) {
  await expectServerSale(server, parentSaleId, {
    followUpSales: [{ status: 'Draft' }],
  });
  const { followUpSales } = await fetchSale(server, parentSaleId);
  return fetchSale(server, followUpSales[0].id);
}

test('Rent again creates a linked Draft with the same customer and lines', async () => {
  const sale = await createTestSale(server, {
    status: 'Invoiced',
    contactName: 'Art director',
  });
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Rent again');

  await pressButton('Save');

  expect(await screen.findByText('Original sale #1')).toBeOnTheScreen();
  expect(await fetchFollowUp(sale.id)).toMatchObject({
    followUpKind: 'RentAgain',
    firmId: sale.firmId,
    contactName: 'Art director',
    quoteTotal: '400.99',
    lines: [{ itemName: 'Velvet cape' }, { itemName: 'Oil lamp' }],
  });
});

test('a charge starts with the damaged and missing counts, to be priced', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const [cape, lamp] = sale.lines;
  await server.staffClient.patch(`/sales/${sale.id}/return-check`).send({
    lines: [
      {
        saleLineId: cape.id,
        condition: 'damaged',
        returnedQty: 2,
        damagedQty: 1,
        note: 'Torn',
      },
      { saleLineId: lamp.id, condition: 'missing', returnedQty: 0 },
    ],
  });
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Charge for damage and loss');

  expect((await fetchFollowUp(sale.id)).lines).toMatchObject([
    { itemName: 'Velvet cape (damaged)', quantity: 1, unitPrice: '0.00' },
    { itemName: 'Oil lamp (missing)', quantity: 1, unitPrice: '0.00' },
  ]);
});

async function rentAgainOffline() {
  const sale = await createTestSale(server, { status: 'Invoiced' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await setAirplaneMode(device, true);
  await chooseSaleAction('Rent again');
  await pressButton('Save');
  await screen.findByText('Original sale #1');
  return { sale, device };
}

test('a follow-up created offline is listed on its parent as pending', async () => {
  await rentAgainOffline();

  await pressText('Original sale #1');

  expect(
    await screen.findByRole('button', { name: /Repeat rental/ }),
  ).toHaveTextContent(/₺400\.99.*Pending/);
});

test('a follow-up created offline is sent after a restart and a reconnect', async () => {
  const { sale, device } = await rentAgainOffline();
  await restartApp(server, device);
  await screen.findByTestId('SalesTab');

  await setAirplaneMode(device, false);

  expect((await fetchFollowUp(sale.id)).lines).toHaveLength(2);
});
