import { screen } from '@testing-library/react-native';

import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { startPurchase } from '../support/purchases';

const server = setUpTestServer();

/** Işık Film and Perde Yapım each have a Winter Tale; only the first has a purchase. Returns the second sale. */
async function createSameNameProjects() {
  const sale = await createTestSale(server);
  await createTestPurchase(server, { saleId: sale.id, itemName: 'Fez' });
  return createTestSale(server, { newFirmName: 'Perde Yapım' });
}

async function openProjectPicker() {
  const device = await launchSignedIn(server);
  await openTab('Purchases');
  await startPurchase('Globe');
  await pressButton('Project');
  return device;
}

async function createFollowUp(kind: string, parentStatus: string) {
  const rental = await createTestSale(server, { status: parentStatus });
  await createTestSale(server, { followUp: { parentSaleId: rental.id, kind } });
}

test('a damage charge is not offered', async () => {
  await createFollowUp('DamageCharge', 'Returned');

  await openProjectPicker();

  await screen.findByText(/^#1 · /);
  expect(screen.queryByText(/^#2 · /)).toBeNull();
});

test('another follow-up is marked as one', async () => {
  await createFollowUp('AddItems', 'OnRent');

  await openProjectPicker();

  expect(await screen.findByText('Added items')).toBeOnTheScreen();
});

test('two firms’ projects of one name are two recent projects', async () => {
  const secondSale = await createSameNameProjects();
  await createTestPurchase(server, { saleId: secondSale.id });

  await openProjectPicker();

  expect(
    await screen.findByRole('radio', { name: /Winter Tale ?Işık Film$/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: /Winter Tale ?Perde Yapım$/ }),
  ).toBeOnTheScreen();
});

test('a pending purchase is listed under the project of its own firm', async () => {
  await createSameNameProjects();
  const device = await openProjectPicker();
  await pressText(/^#2 · Perde Yapım/);
  await setAirplaneMode(device, true);

  await saveForm();

  await screen.findByText('Globe');
  expect(screen.getAllByRole('heading', { name: 'Winter Tale' })).toHaveLength(
    2,
  );
  expect(screen.getByText('Perde Yapım')).toBeOnTheScreen();
});
