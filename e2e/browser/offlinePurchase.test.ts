import {
  fillField,
  getButton,
  openTab,
  pressButton,
} from '@kulis/dev/preview/driver/actions';
import { setAirplaneMode } from '@kulis/dev/preview/driver/appPage';
import { fetchPurchases } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';

import { setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';

const { server, openSignedInApp } = setUpBrowserTest();

test('a purchase added offline survives a reload and is sent after reconnecting', async () => {
  await createTestWarehouse(server);
  const page = await openSignedInApp('staff');
  const purchaseRow = getButton(page, /^Brass lantern/);
  await openTab(page, 'Purchases');
  await pressButton(page, 'New purchase');
  await expect(getButton(page, 'Warehouse')).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Take photo')).toBeHidden();
  await fillField(page, 'Item name', 'Brass lantern');
  await pressButton(page, 'Project');
  await page.getByPlaceholder('Search or type a project').fill('Gece Treni');
  await pressButton(page, 'Use “Gece Treni” without a sale');
  await pressButton(page, 'Save');
  await expect(purchaseRow).toContainText('Pending');
  await page.reload();
  await openTab(page, 'Purchases');
  await expect(purchaseRow).toContainText('Pending');

  await setAirplaneMode(page, false);

  await expect(purchaseRow).not.toContainText('Pending');
  await expect(page.getByTestId('photo')).toBeVisible();
  const purchases = await fetchPurchases(server);
  expect(purchases).toMatchObject([
    { itemName: 'Brass lantern', projectName: 'Gece Treni' },
  ]);
  await server.staffClient.get(`/media/${purchases[0].photoKey}`).expect(200);
});
