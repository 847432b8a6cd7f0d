import { screen } from '@testing-library/react-native';

import { MAX_PAGE_SIZE } from '@kulis/domain';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { openSale } from '../support/sales';

const server = setUpTestServer();

test('purchases are listed under their projects, the latest project first', async () => {
  await createTestPurchase(server, { projectName: 'IŞIK', itemName: 'Globe' });
  await createTestPurchase(server, { projectName: 'Bando', itemName: 'Drum' });
  await createTestPurchase(server, { projectName: 'Işık', itemName: 'Fez' });
  await launchSignedIn(server);

  await openTab('Purchases');

  await screen.findByText('Drum');
  const texts = screen.getAllByText(/^(Işık|IŞIK|Bando|Globe|Drum|Fez)$/);
  expect(texts.map(text => text.children[0])).toEqual([
    'Işık',
    'Fez',
    'Globe',
    'Bando',
    'Drum',
  ]);
});

test('search works offline after a restart', async () => {
  await createTestPurchase(server, { itemName: 'Pirinç şamdan' });
  await createTestPurchase(server, { itemName: 'Globe' });
  const device = await launchSignedIn(server);
  await openTab('Purchases');
  await screen.findByText('Globe');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openTab('Purchases');

  await typeText('Item, project or note', 'SAMDAN');

  await waitUntilTextDisappears('Globe');
  expect(screen.getByText('Pirinç şamdan')).toBeOnTheScreen();
});

test('a purchase beyond the first page is found by search and opens', async () => {
  const { photoKey, warehouseId } = await createTestPurchase(server, {
    itemName: 'Globe',
  });
  for (let index = 0; index < MAX_PAGE_SIZE; index++) {
    await createTestPurchase(server, { photoKey, warehouseId });
  }
  await launchSignedIn(server);
  await openTab('Purchases');

  await typeText('Item, project or note', 'globe');
  await pressText('Globe');

  expect(await screen.findByLabelText('Item name')).toHaveDisplayValue('Globe');
});

test('the list of one sale leaves out the purchases of other projects', async () => {
  const sale = await createTestSale(server, { projectName: 'Night Train' });
  await createTestPurchase(server, { saleId: sale.id, itemName: 'Globe' });
  await createTestPurchase(server, { itemName: 'Fez' });
  await launchSignedIn(server);
  await openSale('Night Train');

  await pressText('Project purchases');

  expect(await screen.findByText('Globe')).toBeOnTheScreen();
  expect(screen.queryByText('Fez')).toBeNull();
});
