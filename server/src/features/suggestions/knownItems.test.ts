import { fetchKnownItems } from '@kulis/dev/testing/items/itemRequests';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
const CAPE = { itemName: 'Velvet cape', quantity: 1, unitPrice: '100.00' };

function rentItem(line, options = {}) {
  return createTestSale(server, { lines: [{ ...CAPE, ...line }], ...options });
}

test('a name is listed once, with its last spelling, photo and price', async () => {
  const photoKey = await uploadTestPhoto(server);
  await rentItem({ itemName: 'VELVET CAPE', photoKey });
  const sale = await rentItem({ unitPrice: '120.50' });

  expect(await fetchKnownItems(server)).toEqual([
    {
      itemId: expect.any(String),
      itemName: 'Velvet cape',
      examplePhotoKey: photoKey,
      lastPrice: {
        unitPrice: '120.50',
        firmId: sale.firmId,
        firmName: 'Işık Film',
        saleNumber: 2,
        deliveryDate: '2027-02-01',
        returnDueDate: null,
      },
      isService: false,
      replacementValue: null,
      lastSaleNumber: 2,
    },
  ]);
});

test('the most recently used name comes first', async () => {
  await rentItem({ itemName: 'Top hat' });
  await rentItem({ itemName: 'Oil lamp' });
  await rentItem({ itemName: 'Top hat' });

  expect(await fetchKnownItems(server)).toMatchObject([
    { itemName: 'Top hat' },
    { itemName: 'Oil lamp' },
  ]);
});

test('an unpriced line does not replace the last price', async () => {
  await rentItem({ unitPrice: '100.00' });
  await rentItem({ unitPrice: '0' });

  expect(await fetchKnownItems(server)).toMatchObject([
    { lastPrice: { unitPrice: '100.00' } },
  ]);
});

test('a damage charge does not replace the last price', async () => {
  const rental = await rentItem(
    { unitPrice: '100.00' },
    { status: 'Returned' },
  );
  await rentItem(
    { unitPrice: '4000.00' },
    { followUp: { parentSaleId: rental.id, kind: 'DamageCharge' } },
  );

  expect(await fetchKnownItems(server)).toMatchObject([
    { lastPrice: { unitPrice: '100.00' } },
  ]);
});

test('a purchased item that was never rented is listed without a price', async () => {
  const { photoKey } = await createTestPurchase(server, {
    itemName: 'Brass lantern',
  });

  expect(await fetchKnownItems(server)).toEqual([
    {
      itemId: expect.any(String),
      itemName: 'Brass lantern',
      examplePhotoKey: photoKey,
      lastPrice: null,
      isService: false,
      replacementValue: null,
    },
  ]);
});

test('a purchased item that was also rented is listed once, with its price', async () => {
  await rentItem({ itemName: 'Brass lantern' });
  await createTestPurchase(server, { itemName: 'BRASS LANTERN' });

  expect(await fetchKnownItems(server)).toMatchObject([
    { itemName: 'Brass lantern', lastPrice: { unitPrice: '100.00' } },
  ]);
});

test("firmId selects the firm's own names and prices", async () => {
  const { firmId } = await rentItem({ unitPrice: '100.00' });
  await rentItem({ unitPrice: '120.50' }, { newFirmName: 'Perde Yapım' });
  await rentItem({ itemName: 'Oil lamp' }, { newFirmName: 'Perde Yapım' });
  await createTestPurchase(server);

  expect(await fetchKnownItems(server, { firmId })).toMatchObject([
    { itemName: 'Velvet cape', lastPrice: { unitPrice: '100.00' } },
  ]);
});

test('a cancelled sale does not replace the last price', async () => {
  await rentItem({ unitPrice: '100.00' });
  await rentItem({ unitPrice: '900.00' }, { status: 'Cancelled' });

  expect(await fetchKnownItems(server)).toMatchObject([
    { lastPrice: { unitPrice: '100.00' } },
  ]);
});

test('the list ends after the 2,000 most recent names', async () => {
  await rentItem({ itemName: 'Oldest item' });
  const lines = Array.from({ length: 2000 }, (_, index) => ({
    ...CAPE,
    itemName: `Chair ${index}`,
  }));
  await createTestSale(server, { lines });

  const items = await fetchKnownItems(server);

  expect(items).toHaveLength(2000);
  expect(items.at(-1).itemName).toBe('Chair 0');
});

test('a malformed firmId is rejected', async () => {
  const response = await server.staffClient.get('/known-items?firmId=42');

  expect(response.body.code).toBe('validation_failed');
});
