import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressText, typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { findMenuLabels } from '../support/menus';

const server = setUpTestServer();

test('a menu that opens during a search is not behind the keyboard', async () => {
  await createTestSale(server);
  await launchSignedIn(server);
  await typeText('Firm, project or item', 'winter');

  await pressText('All warehouses');

  expect(await findMenuLabels()).toContain('All warehouses');
});
