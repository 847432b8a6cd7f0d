import { screen } from '@testing-library/react-native';

import { fetchPurchases } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, waitUntilTextDisappears } from '../screens/support/actions';
import { launchSignedIn, setAirplaneMode } from '../screens/support/app';
import { waitUntilCached } from '../screens/support/cache';
import { saveForm } from '../screens/support/forms';
import { startPurchase, typeProjectName } from '../screens/support/purchases';

const server = setUpTestServer();

async function addPurchaseInAirplaneMode() {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await openTab('Purchases');
  await screen.findByText('No purchases yet');
  await waitUntilCached(device, 'Main warehouse');
  await setAirplaneMode(device, true);
  await startPurchase('Brass lantern');
  await typeProjectName('Winter Tale');
  await saveForm();
  return device;
}

test('check 11: a purchase with a photo added in airplane mode is saved as pending', async () => {
  await addPurchaseInAirplaneMode();

  expect(
    screen.getByRole('button', { name: /^Brass lantern/ }),
  ).toHaveTextContent(/Pending/);
  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  expect(await fetchPurchases(server)).toEqual([]);
});

test('check 11: after reconnecting the purchase uploads and its pending mark clears', async () => {
  const device = await addPurchaseInAirplaneMode();

  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  expect(screen.getByText('Brass lantern')).toBeOnTheScreen();
  const purchases = await fetchPurchases(server);
  expect(purchases).toMatchObject([
    { itemName: 'Brass lantern', projectName: 'Winter Tale', saleId: null },
  ]);
  await server.staffClient
    .get(`/media/${purchases[0].photoKey}`)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
});
