import {
  createItemSale,
  fetchItem,
  fetchKnownItems,
  postItemMerge,
  returnFirstLine,
} from '@kulis/dev/testing/items/itemRequests';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const DAMAGE = {
  returnedQty: 9,
  damagedQty: 2,
  condition: 'damaged',
  note: 'Torn',
};

function rentTenSofas() {
  return createItemSale(server, [{ quantity: 10 }], { status: 'OnRent' });
}

test('the photos are those of lines, purchases and returns, each once', async () => {
  const [lineKey, returnKey, secondReturnKey] = await Promise.all(
    [1, 2, 3].map(() => uploadTestPhoto(server)),
  );
  await createItemSale(server, [{ photoKey: lineKey }, { photoKey: lineKey }]);
  const purchase = await createTestPurchase(server, { itemName: 'Sofa' });
  await returnFirstLine(server, await rentTenSofas(), {
    ...DAMAGE,
    photoKey: returnKey,
    additionalPhotoKeys: [secondReturnKey],
  });

  expect((await fetchItem(server, 'Sofa')).photoKeys).toEqual([
    lineKey,
    purchase.photoKey,
    returnKey,
    secondReturnKey,
  ]);
});

test('the prices are newest first, without unpriced lines and cancelled sales', async () => {
  const firstSale = await createItemSale(server, [{ unitPrice: '100.00' }]);
  await createItemSale(server, [{ unitPrice: '120.50' }, { unitPrice: '0' }]);
  await createItemSale(server, [{ unitPrice: '900.00' }], {
    status: 'Cancelled',
  });

  expect((await fetchItem(server, 'Sofa')).prices).toMatchObject([
    { unitPrice: '120.50', saleNumber: 2, firmName: 'Işık Film' },
    { unitPrice: '100.00', saleNumber: 1, saleId: firstSale.id },
  ]);
});

test('the losses are listed newest first and added up', async () => {
  await returnFirstLine(server, await rentTenSofas(), DAMAGE);
  await returnFirstLine(server, await rentTenSofas(), {
    returnedQty: 0,
    condition: 'missing',
  });

  expect(await fetchItem(server, 'Sofa')).toMatchObject({
    damagedQuantity: 2,
    missingQuantity: 11,
    losses: [
      { saleNumber: 2, damagedQty: 0, missingQty: 10, note: null },
      { saleNumber: 1, damagedQty: 2, missingQty: 1, note: 'Torn' },
    ],
  });
});

test('a corrected return check removes its loss', async () => {
  const sale = await rentTenSofas();
  await returnFirstLine(server, sale, DAMAGE);

  await returnFirstLine(server, sale, {
    returnedQty: 10,
    condition: 'ok',
    expectedVersion: 1,
  });

  expect(await fetchItem(server, 'Sofa')).toMatchObject({
    damagedQuantity: 0,
    missingQuantity: 0,
    losses: [],
  });
});

describe('a removed photo', () => {
  let rightKey;
  let wrongKey;
  let sale;
  let item;
  beforeEach(async () => {
    rightKey = await uploadTestPhoto(server);
    wrongKey = await uploadTestPhoto(server);
    await createItemSale(server, [{ photoKey: rightKey }]);
    sale = await createItemSale(server, [{ photoKey: wrongKey }]);
    item = await fetchItem(server, 'Sofa');
    await removePhoto();
  });

  function removePhoto() {
    return server.managerClient.delete(`/items/${item.id}/photos/${wrongKey}`);
  }

  test('leaves the detail and the cover', async () => {
    expect(await fetchItem(server, 'Sofa')).toMatchObject({
      coverPhotoKey: rightKey,
      photoKeys: [rightKey],
    });
  });

  test("is not a known item's example", async () => {
    expect(
      await fetchKnownItems(server, { firmId: sale.firmId }),
    ).toMatchObject([{ examplePhotoKey: rightKey }]);
  });

  test('stays on its sale', async () => {
    expect((await fetchSale(server, sale.id)).lines[0].photoKey).toBe(wrongKey);
  });

  test('stays an example of another item', async () => {
    await createItemSale(server, [{ itemName: 'Lamp', photoKey: wrongKey }]);

    expect((await fetchItem(server, 'Lamp')).coverPhotoKey).toBe(wrongKey);
  });

  test('stays removed after a merge', async () => {
    await createItemSale(server, ['Couch']);

    const response = await postItemMerge(
      server,
      item,
      await fetchItem(server, 'Couch'),
    );

    expect(response.body.coverPhotoKey).toBe(rightKey);
  });

  test('can be removed again', async () => {
    await removePhoto().expect(200);
  });
});
