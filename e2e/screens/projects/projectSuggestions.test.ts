import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';

const server = setUpTestServer();

/** Opens a new sale for Işık Film, offline. */
async function openSaleForm() {
  await createTestSale(server, {
    projectName: 'Spring',
    contactName: 'Can',
    deliveryAddress: 'Pier 4',
  });
  await createTestSale(server, {
    newFirmName: 'Mavi Yapım',
    projectName: 'Autumn',
  });
  await createTestSale(server, {
    status: 'Invoiced',
    contactName: 'Ayşe',
    deliveryAddress: 'Studio 2',
    warehouseId: (await createTestWarehouse(server, 'North')).id,
  });
  const device = await launchSignedIn(server);
  await waitUntilCached(device, 'Studio 2');
  await setAirplaneMode(device, true);
  await pressButton('New sale');
  await pressButton('Firm');
  await pressText('Işık Film');
}

test("the form suggests only the chosen firm's projects", async () => {
  await openSaleForm();

  await screen.findByRole('button', { name: 'Spring' });
  expect(screen.queryByRole('button', { name: 'Autumn' })).toBeNull();
});

test("a suggestion fills in the project's details, also over those of an earlier one", async () => {
  await openSaleForm();
  await pressButton('Spring');
  await typeText('Project name', 'WINT');

  await pressButton('Winter Tale');

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue(
    'Winter Tale',
  );
  expect(screen.getByLabelText('Contact')).toHaveDisplayValue('Ayşe');
  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue(
    'Studio 2',
  );
  expect(screen.getByText('North')).toBeOnTheScreen();
});

test('a suggestion keeps what the user typed', async () => {
  await openSaleForm();
  await typeText('Contact', 'Deniz');

  await pressButton('Winter Tale');

  expect(screen.getByLabelText('Contact')).toHaveDisplayValue('Deniz');
});
