import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import {
  createItemSale,
  fetchItem,
  fetchItemNames,
  fetchItems,
  patchItem,
} from '@kulis/dev/testing/items/itemRequests';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { runTransaction } from '../../db/transaction';
import { addSaleLine } from '../saleLines/service';
import { saveApproval } from '../saleWorkflow/statusService';

const server = setUpTestServer();

function getLinePath(sale) {
  return `/sales/${sale.id}/lines/${sale.lines[0].id}`;
}

describe('an item', () => {
  test('appears once for all spellings of a name, with the latest', async () => {
    await createItemSale(server, ['IŞIKLI AYNA']);
    await createItemSale(server, ['Işıklı ayna']);

    expect(await fetchItemNames(server)).toEqual(['Işıklı ayna']);
  });

  test('appears for a purchase, with its photo', async () => {
    const { photoKey } = await createTestPurchase(server);

    expect(await fetchItems(server)).toMatchObject([
      { itemName: 'Brass lantern', coverPhotoKey: photoKey, lastPrice: null },
    ]);
  });

  test('does not appear for a service', async () => {
    await createItemSale(server, [{ itemName: 'Transport', isService: true }]);

    expect(await fetchItems(server)).toEqual([]);
  });

  test.each(['DamageCharge', 'Extension'])(
    'does not appear for a line of a sale of kind %s',
    async kind => {
      const rental = await createItemSale(server, ['Sofa'], {
        status: 'Returned',
      });
      await createItemSale(server, ['Cleaning'], {
        followUp: { parentSaleId: rental.id, kind },
      });

      expect(await fetchItemNames(server)).toEqual(['Sofa']);
    },
  );
});

describe('an item with a single line', () => {
  let sale;
  let item;
  beforeEach(async () => {
    sale = await createItemSale(server, ['Sfoa']);
    item = await fetchItem(server, 'Sfoa');
  });

  test('is replaced when the line is renamed', async () => {
    await server.staffClient
      .patch(getLinePath(sale))
      .send({ itemName: 'Sofa' });

    expect(await fetchItemNames(server)).toEqual(['Sofa']);
  });

  test('disappears when the line becomes a service', async () => {
    await server.staffClient.patch(getLinePath(sale)).send({ isService: true });

    expect(await fetchItems(server)).toEqual([]);
  });

  test('is not found after its draft is deleted', async () => {
    await server.staffClient.delete(`/sales/${sale.id}`);

    await server.staffClient.get(`/items/${item.id}`).expect(404);
  });

  test('stays without the line once it is counted', async () => {
    await server.staffClient.delete(getLinePath(sale));
    await patchItem(server, item, { ownedQuantity: 2 });

    expect(await fetchItems(server)).toMatchObject([
      { itemName: 'Sfoa', ownedQuantity: 2, lastPrice: null },
    ]);
  });
});

describe('an item with a single purchase', () => {
  let purchasePath;

  beforeEach(async () => {
    purchasePath = `/project-purchases/${(await createTestPurchase(server)).id}`;
    await fetchItems(server);
  });

  test('is replaced when the purchase is renamed', async () => {
    await server.staffClient.patch(purchasePath).send({ itemName: 'Oil lamp' });

    expect(await fetchItemNames(server)).toEqual(['Oil lamp']);
  });

  test('disappears when the purchase is deleted', async () => {
    await server.staffClient.delete(purchasePath);

    expect(await fetchItems(server)).toEqual([]);
  });
});

test.each([
  ['KIRMIZI koltuk', ['Kırmızı kadife koltuk']],
  ['%', ['%100 ipek şal']],
  ['zeplin', []],
])('the search %j finds %j', async (search, expectedNames) => {
  await createItemSale(server, ['Kırmızı kadife koltuk', '%100 ipek şal']);

  expect(await fetchItemNames(server, { search })).toEqual(expectedNames);
});

describe('the list', () => {
  beforeEach(async () => {
    const longRental = await createItemSale(server, ['Davul'], {
      status: 'OnRent',
      approvedAmount: '90.00',
    });
    await createItemSale(server, ['Ayna'], {
      status: 'OnRent',
      approvedAmount: '1000.00',
    });
    await createItemSale(server, ['Çanta', 'Cezve'], {
      status: 'Returned',
      approvedAmount: '100.00',
    });
    await advanceSale(server, longRental, 'Returned');
  });

  test.each([
    ['name', ['Ayna', 'Cezve', 'Çanta', 'Davul']],
    ['recent', ['Cezve', 'Çanta', 'Ayna', 'Davul']],
    ['earnings', ['Ayna', 'Davul', 'Cezve', 'Çanta']],
    ['unused', ['Cezve', 'Çanta', 'Davul', 'Ayna']],
  ])('sorted by %s has the pages %j', async (sort, expectedNames) => {
    const pages = await fetchAllPages(
      server.managerClient,
      `/items?sort=${sort}&limit=1`,
    );

    expect(pages.map(([item]) => item.itemName)).toEqual(expectedNames);
  });
});

describe('staff', () => {
  test.each(['earnings', 'unused'])('cannot sort by %s', async sort => {
    await server.staffClient.get('/items').query({ sort }).expect(403);
  });

  test('get no earnings in the list or the detail', async () => {
    await createItemSale(server, ['Sofa'], { status: 'Approved' });

    const [item] = (await server.staffClient.get('/items')).body.items;
    const detail = (await server.staffClient.get(`/items/${item.id}`)).body;

    expect([item, detail].map(body => 'earnedAmount' in body)).toEqual([
      false,
      false,
    ]);
  });
});

describe('an uncommitted write to another sale', () => {
  function createWrite(client) {
    return { client, user: server.manager, now: server.clock.getNow() };
  }

  test('does not delay a line with the same new name', async () => {
    const sale = await createItemSale(server, []);
    const line = { itemName: 'Sofa', quantity: 1, unitPrice: '5.00' };

    const names = await runTransaction(server.context.pool, async client => {
      await addSaleLine(createWrite(client), sale.id, line);
      await createItemSale(server, ['Sofa']);
      return fetchItemNames(server);
    });

    expect(names).toEqual(['Sofa']);
  });

  test('does not delay an approval with the same item, and both count', async () => {
    const sale = await createItemSale(server, ['Sofa'], {
      status: 'QuoteSent',
    });

    await runTransaction(server.context.pool, async client => {
      await saveApproval(createWrite(client), sale.id, {
        approvedAmount: '50.00',
      });
      await createItemSale(server, ['Sofa'], { status: 'Approved' });
      await fetchItems(server);
    });

    expect((await fetchItem(server, 'Sofa')).earnedAmount).toBe('400.00');
  });
});

test('concurrent reads all see an approval exactly once', async () => {
  await createItemSale(server, ['Sofa'], { status: 'Approved' });

  const lists = await Promise.all(
    Array.from({ length: 5 }, () => fetchItems(server)),
  );

  expect(lists.map(([item]) => item.earnedAmount)).toEqual(
    Array(5).fill('350.00'),
  );
});
