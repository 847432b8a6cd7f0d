import { setAirplaneMode } from '@kulis/dev/preview/driver/appPage';
import { fetchPurchases } from '@kulis/dev/testing/officeFactories';
import { createTestWarehouse } from '@kulis/dev/testing/saleFactories';

import { setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';

const { server, openSignedInApp } = setUpBrowserTest();

test('a purchase added offline survives a reload and is sent after reconnecting', async () => {
  await createTestWarehouse(server);
  const page = await openSignedInApp('staff');
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const purchaseRow = page.getByRole('button', { name: /^Brass lantern/ });
  await page.getByTestId('PurchasesTab').click();
  await getButton('New purchase').click();
  await expect(getButton('Warehouse')).toBeVisible();
  await setAirplaneMode(page, true);
  await getButton('Camera').click();
  await getButton('Take photo').click();
  await expect(getButton('Take photo')).toBeHidden();
  await page.getByRole('textbox', { name: 'Item name' }).fill('Brass lantern');
  await getButton('Project').click();
  await page.getByPlaceholder('Search or type a project').fill('Gece Treni');
  await getButton('Use “Gece Treni” without a sale').click();
  await getButton('Save').click();
  await expect(purchaseRow).toContainText('Pending');
  await page.reload();
  await page.getByTestId('PurchasesTab').click();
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
