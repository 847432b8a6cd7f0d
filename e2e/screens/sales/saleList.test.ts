import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { scrollToText } from '../support/lists';
import { chooseMenuAction } from '../support/menus';

const server = setUpTestServer();

const SEARCH_LABEL = 'Firm, project or item';
const OTHER_SALE = {
  newFirmName: 'Ada Yapım',
  projectName: 'Night Train',
  lines: [{ itemName: 'Suitcase', quantity: 1, unitPrice: '50.00' }],
};

async function launchWithSales() {
  const device = await launchSignedIn(server);
  await screen.findByText('Night Train');
  return device;
}

async function expectOnlyWinterTale() {
  await waitUntilTextDisappears('Night Train');
  expect(await screen.findByText('Winter Tale')).toBeOnTheScreen();
}

test.each(['isik', 'oil lamp'])(
  'searching "%s" leaves the matching sale',
  async search => {
    await createTestSale(server, { newFirmName: 'IŞIK FİLM' });
    await createTestSale(server, OTHER_SALE);
    await launchWithSales();

    await typeText(SEARCH_LABEL, search);

    await expectOnlyWinterTale();
  },
);

test('searching offline finds a cached sale', async () => {
  await createTestSale(server);
  await createTestSale(server, OTHER_SALE);
  const device = await launchWithSales();
  await setAirplaneMode(device, true);

  await typeText(SEARCH_LABEL, 'ışık');

  await expectOnlyWinterTale();
});

test('a search without a match says so', async () => {
  await createTestSale(server, OTHER_SALE);
  await launchWithSales();

  await typeText(SEARCH_LABEL, '%');

  expect(await screen.findByText('No sale matches')).toBeOnTheScreen();
});

test('the warehouse filter leaves the sales of that warehouse', async () => {
  await createTestSale(server, OTHER_SALE);
  const annex = await createTestWarehouse(server, 'Annex');
  await createTestSale(server, { warehouseId: annex.id });
  await launchWithSales();

  await pressText('All warehouses');
  await chooseMenuAction('Annex');

  await expectOnlyWinterTale();
});

test('the Out filter includes a cancelled sale whose items are out', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  await advanceSale(server, sale, 'Cancelled');
  await createTestSale(server, OTHER_SALE);
  await launchWithSales();

  await fireEvent.press(screen.getByLabelText('Out'));

  await expectOnlyWinterTale();
});

test('the Overdue filter leaves the rentals that are past their due date', async () => {
  await createTestSale(server, {
    status: 'OnRent',
    deliveryDate: '2020-01-01',
    returnDueDate: '2020-01-05',
  });
  await createTestSale(server, { ...OTHER_SALE, status: 'OnRent' });
  await launchWithSales();

  await pressText('Overdue · 1');

  await expectOnlyWinterTale();
});

test('the end of the list loads the next page', async () => {
  const { warehouseId, firmId } = await createTestSale(server);
  for (let index = 0; index < 50; index++) {
    await server.staffClient.post('/sales').send({
      warehouseId,
      firmId,
      projectName: 'Night Train',
      deliveryDate: '2027-03-01',
    });
  }
  await launchSignedIn(server);

  const lastRow = await scrollToText('Night Train', 'Winter Tale');

  expect(lastRow).toBeOnTheScreen();
});
