import { fetchItem, fetchItems } from '@kulis/dev/testing/items/itemRequests';
import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';

const server = setUpUpgradedServer();

test('released rentals and purchases become items, and released charges do not', async () => {
  const items = await fetchItems(server);

  expect(
    items.map(item => [
      item.itemName,
      item.outstandingQuantity,
      item.earnedAmount,
    ]),
  ).toEqual([
    ['Brass lantern', 0, '0.00'],
    ['Çay bardağı', 6, '162.08'],
    ['Oil lamp', 1, '308.68'],
    ['Velvet cape', 2, '929.24'],
  ]);
});

test('released damage and loss are in the detail', async () => {
  expect((await fetchItem(server, 'cay')).losses).toMatchObject([
    { damagedQty: 2, missingQty: 1, note: 'Kırık' },
  ]);
});
