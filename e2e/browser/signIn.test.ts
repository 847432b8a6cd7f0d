import { setAirplaneMode, signIn } from '@kulis/dev/preview/driver/appPage';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';

import { setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';

const { server, openApp, openSignedInApp } = setUpBrowserTest();

test('signing in opens the list of sales', async () => {
  await createTestSale(server, { projectName: 'Gece Treni' });
  const page = await openApp();

  await signIn(page, 'staff', TEST_PASSWORD);

  await expect(page.getByText('Gece Treni')).toBeVisible();
});

test('a wrong password is rejected in the language of the phone', async () => {
  const page = await openApp({ language: 'tr' });

  await signIn(page, 'staff', 'wrong-password');

  await expect(page.getByText('Kullanıcı adı veya şifre yanlış')).toBeVisible();
});

test('the session survives a restart in airplane mode', async () => {
  const page = await openSignedInApp('staff');
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(
    page.getByRole('heading', { name: 'Sales', exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});
