import { screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestPurchase,
  fetchPurchases,
} from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { startPurchase, typeProjectName } from '../support/purchases';
import { openSale } from '../support/sales';

const server = setUpTestServer();

async function openPurchasesTab() {
  const device = await launchSignedIn(server);
  await openTab('Purchases');
  return device;
}

async function fetchSentPurchases() {
  await waitUntilTextDisappears('Pending');
  return fetchPurchases(server);
}

async function deleteOpenPurchase(device: FakeDevice) {
  await pressText('Delete purchase');
  await pressAlertButton(device, 'Delete');
}

/** The purchase is rejected because its sale is deleted while the phone is offline. */
async function createFailedPurchase() {
  const sale = await createTestSale(server, { projectName: 'Night Train' });
  const device = await openPurchasesTab();
  await startPurchase('Globe');
  await pressButton('Project');
  await pressText('Night Train');
  await setAirplaneMode(device, true);
  await saveForm();
  await server.staffClient.delete(`/sales/${sale.id}`).expect(204);
  await setAirplaneMode(device, false);
  return device;
}

test('the photo, the name and the project are required', async () => {
  await createTestWarehouse(server);
  await openPurchasesTab();
  await pressButton('New purchase');

  await pressButton('Save');

  expect(await screen.findAllByText('Required')).toHaveLength(3);
});

test('a purchase added from a sale takes its project and warehouse', async () => {
  await createTestWarehouse(server);
  const annex = await createTestWarehouse(server, 'Annex');
  const sale = await createTestSale(server, { warehouseId: annex.id });
  await launchSignedIn(server);
  await openSale('Winter Tale');
  await pressText('Project purchases');

  await startPurchase('Globe');
  await pressButton('Increase Quantity');
  await typeText('Note', 'Cracked stand');
  await saveForm();

  expect(await fetchSentPurchases()).toMatchObject([
    {
      saleId: sale.id,
      projectName: 'Winter Tale',
      warehouseName: 'Annex',
      quantity: 2,
      note: 'Cracked stand',
    },
  ]);
});

test('a purchase is linked to a sale that is only on this phone', async () => {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await pressButton('New sale');
  await pressButton('Firm');
  await setAirplaneMode(device, true);
  await typeText('Search or type a new firm', 'Işık Film');
  await pressText('Add “Işık Film” as a new firm');
  await typeText('Project name', 'Night Train');
  await saveForm();
  await openTab('Purchases');

  await startPurchase('Globe');
  await pressButton('Project');
  await typeText('Search or type a project', 'isik');
  await pressText('Night Train');
  await saveForm();
  await setAirplaneMode(device, false);

  expect(await fetchSentPurchases()).toMatchObject([
    { saleId: expect.any(String), projectName: 'Night Train' },
  ]);
});

test('a typed project name unlinks a purchase from its sale', async () => {
  const sale = await createTestSale(server);
  await createTestPurchase(server, { saleId: sale.id });
  await openPurchasesTab();
  await pressText('Brass lantern');

  await typeProjectName('Night Train');
  await saveForm();

  expect(await fetchSentPurchases()).toMatchObject([
    { saleId: null, projectName: 'Night Train' },
  ]);
});

test('an edit keeps a field that someone else changed meanwhile', async () => {
  const purchase = await createTestPurchase(server);
  await openPurchasesTab();
  await pressText('Brass lantern');
  await typeText('Item name', 'Ship lantern');
  await server.managerClient
    .patch(`/project-purchases/${purchase.id}`)
    .send({ quantity: 7 })
    .expect(200);

  await saveForm();

  expect(await fetchSentPurchases()).toMatchObject([
    { itemName: 'Ship lantern', quantity: 7 },
  ]);
});

test('a photo from the gallery replaces the stored one', async () => {
  const purchase = await createTestPurchase(server);
  const device = await openPurchasesTab();
  await pressText('Brass lantern');
  device.gallerySelection = [await createPhotoBytes({ color: 'navy' })];

  await pressButton('Gallery');
  await saveForm();

  const [{ photoKey }] = await fetchSentPurchases();
  expect(photoKey).not.toBe(purchase.photoKey);
});

test('Save is disabled while a gallery photo is still being imported', async () => {
  await createTestPurchase(server);
  const device = await openPurchasesTab();
  await pressText('Brass lantern');
  device.gallerySelection = [await createPhotoBytes()];
  device.imageResizer.compressPhoto = () => new Promise(() => {});

  await pressButton('Gallery');

  await waitFor(() => expect(screen.getByLabelText('Save')).toBeDisabled());
});

test('the photo and the name survive a restart', async () => {
  await createTestWarehouse(server);
  const device = await openPurchasesTab();
  await startPurchase('Globe');

  await restartApp(server, device);
  await openTab('Purchases');
  await pressButton('New purchase');

  expect(await screen.findByLabelText('Photo of Globe')).toBeOnTheScreen();
});

test('deleting an edited purchase needs one confirmation', async () => {
  await createTestPurchase(server);
  const device = await openPurchasesTab();
  await pressText('Brass lantern');
  await typeText('Note', 'Broken');

  await deleteOpenPurchase(device);

  await screen.findByText('No purchases yet');
  await waitFor(async () => expect(await fetchPurchases(server)).toEqual([]));
  expect(device.alerts.openAlerts).toEqual([]);
});

test('a rejected purchase is corrected from the list', async () => {
  await createFailedPurchase();
  await pressText('Not saved');
  await screen.findByText('This no longer exists; choose again');

  await typeProjectName('Day Train');
  await saveForm();

  expect(await fetchSentPurchases()).toMatchObject([
    { itemName: 'Globe', projectName: 'Day Train' },
  ]);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('a rejected purchase opens from Pending changes with its values', async () => {
  await createFailedPurchase();
  await pressText(/1 change not saved/);

  await pressButton(/^Edit/);

  expect(await screen.findByLabelText('Item name')).toHaveDisplayValue('Globe');
});

test('a rejected purchase can be deleted', async () => {
  const device = await createFailedPurchase();
  await pressText('Not saved');

  await deleteOpenPurchase(device);

  expect(await screen.findByText('No purchases yet')).toBeOnTheScreen();
});
