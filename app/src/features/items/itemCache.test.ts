import { createQueryClient } from '@kulis/app/src/api/queryClient';

import { getCachedItems } from './itemCache';

const SOFA = {
  id: 'sofa',
  itemName: 'Red sofa',
  aliases: [],
  ownedQuantity: null,
};
const COUCH = { id: 'couch', itemName: 'Couch', aliases: [], ownedQuantity: 2 };

/** Each list is cached later than the one before it. */
function listItems(cachedLists, operations = [], failure = null) {
  const queryClient = createQueryClient();
  cachedLists.forEach((items, index) =>
    queryClient.setQueryData(
      ['itemList', index],
      { pages: [{ items }] },
      { updatedAt: index },
    ),
  );
  const writes = operations.map(operation => ({
    partitionType: 'item',
    operation,
    failure,
  }));
  return getCachedItems(queryClient, writes).items;
}

function createRename(itemName) {
  return { type: 'updateItem', itemId: 'sofa', body: { itemName } };
}

test('the newest copy of an item wins', () => {
  expect(
    listItems([[COUCH], [{ ...COUCH, ownedQuantity: null }]]),
  ).toMatchObject([{ ownedQuantity: null }]);
});

test('an outdated copy of an item that was merged away is left out', () => {
  expect(
    listItems([[SOFA, COUCH], [{ ...SOFA, aliases: ['couch'] }]]),
  ).toMatchObject([{ id: 'sofa' }]);
});

test('a pending rename keeps the old name as an alias', () => {
  expect(listItems([[SOFA]], [createRename('Settee')])).toMatchObject([
    { itemName: 'Settee', aliases: ['red sofa'] },
  ]);
});

test('a rejected rename has no effect', () => {
  expect(
    listItems([[SOFA]], [createRename('Settee')], { code: 'duplicate_name' }),
  ).toEqual([SOFA]);
});

test("the target of a pending merge can take the source's name and owned quantity", () => {
  const merge = { type: 'mergeItem', itemId: 'sofa', sourceItem: COUCH };

  expect(
    listItems([[SOFA, COUCH]], [merge, createRename('Couch')]),
  ).toMatchObject([
    { id: 'sofa', itemName: 'Couch', aliases: ['red sofa'], ownedQuantity: 2 },
  ]);
});
