import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressText, typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { chooseMenuAction, findMenuLabels } from '../support/menus';

const server = setUpTestServer();

test('a menu that opens during a search is not behind the keyboard', async () => {
  await createTestSale(server);
  await launchSignedIn(server);
  await typeText('Firm, project or item', 'winter');

  await pressText('All warehouses');

  expect(await findMenuLabels()).toContain('All warehouses');
});

test('a menu of more than seven entries continues under More…', async () => {
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F', 'G']) {
    await createTestWarehouse(server, name);
  }
  await launchSignedIn(server, 'manager');
  // The checklist appears once the warehouses are loaded.
  await screen.findByText('Set these first');

  await pressText('All warehouses');
  const firstLabels = await findMenuLabels();
  await chooseMenuAction('More…');

  expect(firstLabels.join(' ')).toBe('All warehouses A B C D E More…');
  expect(await findMenuLabels()).toEqual(['F', 'G']);
});
