import { randomUUID } from 'node:crypto';

import {
  createItemSale,
  fetchItem,
  fetchItemNames,
  fetchItems,
  fetchKnownItems,
  patchItem,
  postItemMerge,
} from '@kulis/dev/testing/items/itemRequests';
import { advanceSale, fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { findItemDetails } from '../suggestions/priceRepository';

const server = setUpTestServer();

let couchSale;
let couch;
let sofa;
beforeEach(async () => {
  couchSale = await createItemSale(
    server,
    [{ itemName: 'Couch', unitPrice: '80.00' }],
    { status: 'OnRent', approvedAmount: '80.00' },
  );
  await createItemSale(server, [{ quantity: 2 }], {
    status: 'OnRent',
    approvedAmount: '200.00',
    newFirmName: 'Perde Yapım',
  });
  [couch, sofa] = await fetchItems(server);
});

describe('ownedQuantity', () => {
  test('is cleared by null', async () => {
    await patchItem(server, sofa, { ownedQuantity: 4 });

    const response = await patchItem(server, sofa, { ownedQuantity: null });

    expect(response.body.ownedQuantity).toBeNull();
  });

  test.each([-1, 1.5, 100_000])('cannot be %d', async ownedQuantity => {
    const response = await patchItem(server, sofa, { ownedQuantity });

    expect(response.body.fieldErrors).toEqual({
      ownedQuantity: 'invalid_owned_quantity',
    });
  });

  test("from a late write does not replace a colleague's count", async () => {
    await patchItem(server, sofa, { ownedQuantity: 4 });

    const response = await patchItem(server, sofa, {
      ownedQuantity: 3,
      expectedValues: { ownedQuantity: null },
    });

    expect(response.body).toMatchObject({
      code: 'record_changed',
      currentValues: { ownedQuantity: 4 },
    });
  });
});

describe('after a rename', () => {
  beforeEach(() => patchItem(server, couch, { itemName: 'Divan' }).expect(200));

  test('the sale keeps its wording', async () => {
    expect((await fetchSale(server, couchSale.id)).lines[0].itemName).toBe(
      'Couch',
    );
  });

  test('a search for the old name finds the item', async () => {
    expect(await fetchItemNames(server, { search: 'couch' })).toEqual([
      'Divan',
    ]);
  });

  test('new lines with either name belong to the item', async () => {
    await createItemSale(server, ['DIVAN', 'Couch'], { status: 'OnRent' });

    expect(await fetchItems(server)).toMatchObject([
      { id: couch.id, itemName: 'Divan', outstandingQuantity: 3 },
      { itemName: 'Sofa' },
    ]);
  });

  test('the known item has the new name and the old price', async () => {
    expect((await fetchKnownItems(server))[1]).toMatchObject({
      itemName: 'Divan',
      aliases: ['couch'],
      lastPrice: { unitPrice: '80.00' },
    });
  });

  test('the old name can be restored', async () => {
    const response = await patchItem(server, couch, { itemName: 'Couch' });

    expect(response.body).toMatchObject({
      itemName: 'Couch',
      aliases: ['divan'],
    });
  });

  test('a late rename is a conflict', async () => {
    const response = await patchItem(server, couch, {
      itemName: 'Settee',
      expectedValues: { itemName: 'Couch' },
    });

    expect(response.body.currentValues).toEqual({ itemName: 'Divan' });
  });

  test('a late merge is a conflict', async () => {
    const response = await postItemMerge(server, couch, sofa).send({
      expectedValues: { itemName: 'Couch' },
    });

    expect(response.body.currentValues).toEqual({ itemName: 'Divan' });
  });
});

test("a rename to another item's name is rejected with that item's id", async () => {
  const response = await patchItem(server, couch, { itemName: 'SOFA' });

  expect(response.body).toMatchObject({
    code: 'duplicate_name',
    existingId: sofa.id,
  });
});

test('a newer spelling on a line is no conflict for a rename', async () => {
  await createItemSale(server, ['COUCH']);

  await patchItem(server, couch, {
    itemName: 'Divan',
    expectedValues: { itemName: 'Couch' },
  }).expect(200);
});

describe('after a merge', () => {
  beforeEach(async () => {
    await patchItem(server, couch, { ownedQuantity: 3 });
    await postItemMerge(server, couch, sofa).expect(200);
  });

  test('one item has the figures of both', async () => {
    expect(await fetchItems(server)).toMatchObject([
      {
        id: sofa.id,
        itemName: 'Sofa',
        ownedQuantity: 3,
        outstandingQuantity: 3,
        earnedAmount: '280.00',
      },
    ]);
  });

  test("cancelling the merged item's sale lowers the target's earnings", async () => {
    await advanceSale(server, couchSale, 'Cancelled');

    expect((await fetchItem(server, 'Sofa')).earnedAmount).toBe('200.00');
  });

  test('a queued write follows a chain of merges', async () => {
    await createItemSale(server, ['Divan']);
    await postItemMerge(server, sofa, await fetchItem(server, 'Divan'));

    const response = await patchItem(server, couch, { ownedQuantity: 5 });

    expect(response.body).toMatchObject({
      itemName: 'Divan',
      ownedQuantity: 5,
    });
  });

  test('the opposite merge changes nothing', async () => {
    const response = await postItemMerge(server, sofa, couch);

    expect(response.body).toMatchObject({
      id: sofa.id,
      earnedAmount: '280.00',
    });
  });

  test('a late merge into a third item is rejected', async () => {
    await createItemSale(server, ['Divan']);

    const response = await postItemMerge(
      server,
      couch,
      await fetchItem(server, 'Divan'),
    );

    expect(response.body.code).toBe('item_already_merged');
  });

  test("a firm's known item has the target's name and the firm's price", async () => {
    expect(
      await fetchKnownItems(server, { firmId: couchSale.firmId }),
    ).toMatchObject([{ itemName: 'Sofa', lastPrice: { unitPrice: '80.00' } }]);
  });

  test("a suggestion has the firm's price under the merged name", async () => {
    const details = await findItemDetails(
      server.context.pool,
      'Sofa',
      couchSale.firmId,
    );

    expect(details.lastPrice.unitPrice).toBe('80.00');
  });
});

test('a merge into an unknown item is rejected', async () => {
  const response = await postItemMerge(server, couch, { id: randomUUID() });

  expect(response.body.fieldErrors).toEqual({
    targetItemId: 'unknown_reference',
  });
});

describe('a retired item', () => {
  beforeEach(() => patchItem(server, couch, { isRetired: true }).expect(200));

  test.each([
    [false, ['Sofa']],
    [true, ['Couch']],
  ])(
    'makes the list with isRetired %s %j',
    async (isRetired, expectedNames) => {
      expect(await fetchItemNames(server, { isRetired })).toEqual(
        expectedNames,
      );
    },
  );

  test('is not a known item', async () => {
    expect(await fetchKnownItems(server)).toMatchObject([{ itemName: 'Sofa' }]);
  });

  test('is a known name again once it is used as a service', async () => {
    await createItemSale(server, [{ itemName: 'Couch', isService: true }]);

    expect((await fetchKnownItems(server))[0]).toMatchObject({
      itemName: 'Couch',
      isService: true,
    });
  });

  test('stays retired when it is renamed', async () => {
    const response = await patchItem(server, couch, { itemName: 'Divan' });

    expect(response.body.isRetired).toBe(true);
  });

  test('can be restored', async () => {
    await patchItem(server, couch, { isRetired: false });

    expect(await fetchItemNames(server)).toEqual(['Couch', 'Sofa']);
  });
});
