import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

const server = setUpTestServer({ createSuggestionService });

async function rentCape(unitPrice, options = {}) {
  const line = await createPhotoLine(server, 'Velvet cape', 'red');
  return createTestSale(server, {
    lines: [{ ...line, unitPrice }],
    ...options,
  });
}

async function fetchCapePrice(firmId) {
  const photoKey = await uploadEmbeddedPhoto(server, 'red');
  const response = await server.staffClient
    .post('/suggest/item-name')
    .send({ photoKey, firmId });
  return response.body.suggestions[0].lastPrice;
}

test('a suggestion carries the last price and the sale that it came from', async () => {
  await rentCape('100.00');
  const sale = await rentCape('120.50', {
    newFirmName: 'Perde Yapım',
    returnDueDate: '2027-02-04',
  });

  expect(await fetchCapePrice()).toEqual({
    unitPrice: '120.50',
    firmId: sale.firmId,
    firmName: 'Perde Yapım',
    saleNumber: 2,
    deliveryDate: '2027-02-01',
    returnDueDate: '2027-02-04',
  });
});

test("the firm's own price is preferred to a later price of another firm", async () => {
  const sale = await rentCape('100.00');
  await rentCape('120.50', { newFirmName: 'Perde Yapım' });

  expect(await fetchCapePrice(sale.firmId)).toMatchObject({
    unitPrice: '100.00',
  });
});

test("a firm that never rented the item gets another firm's price", async () => {
  await rentCape('100.00');
  const firm = await createTestFirm(server, { name: 'Perde Yapım' });

  expect(await fetchCapePrice(firm.id)).toMatchObject({
    unitPrice: '100.00',
    firmName: 'Işık Film',
  });
});

test('a typed line without a photo updates the price of its name', async () => {
  await rentCape('100.00');
  await createTestSale(server, {
    lines: [{ itemName: 'VELVET CAPE', quantity: 1, unitPrice: '130.00' }],
  });

  expect(await fetchCapePrice()).toMatchObject({ unitPrice: '130.00' });
});

test('an unpriced line does not replace the last price', async () => {
  await rentCape('100.00');
  await rentCape('0');

  expect(await fetchCapePrice()).toMatchObject({ unitPrice: '100.00' });
});

test('an item that was never priced has no last price', async () => {
  await rentCape('0');

  expect(await fetchCapePrice()).toBeNull();
});

test('a damage charge does not replace the last price', async () => {
  const rental = await rentCape('100.00', { status: 'Returned' });
  await rentCape('4000.00', {
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
  });

  expect(await fetchCapePrice(rental.firmId)).toMatchObject({
    unitPrice: '100.00',
  });
});

test('a cancelled sale does not replace the last price', async () => {
  await rentCape('100.00');
  await rentCape('900.00', { status: 'Cancelled' });

  expect(await fetchCapePrice()).toMatchObject({ unitPrice: '100.00' });
});
