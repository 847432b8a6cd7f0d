import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { calculateQuoteTotal } from '@kulis/domain';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let sale;
let cape;
let lamp;
beforeEach(async () => {
  sale = await createTestSale(server, { status: 'QuoteSent' });
  [cape, lamp] = sale.lines;
});

function patchLine(line, changes) {
  return server.staffClient
    .patch(`/sales/${sale.id}/lines/${line.id}`)
    .send(changes);
}

function deleteLine(line) {
  return server.staffClient.delete(`/sales/${sale.id}/lines/${line.id}`);
}

function putOrder(saleLineIds) {
  return server.staffClient
    .put(`/sales/${sale.id}/line-order`)
    .send({ saleLineIds });
}

async function fetchItemNames() {
  return (await fetchSale(server, sale.id)).lines.map(line => line.itemName);
}

describe('editing', () => {
  test('a changed quantity updates the total and keeps the other fields', async () => {
    const response = await patchLine(cape, { quantity: 1 });

    expect(response.body).toMatchObject({
      quoteTotal: '250.49',
      line: { ...cape, quantity: 1, dispatchedQuantity: 1 },
    });
  });

  test('after any edit the total in SQL equals the total that the app calculates', async () => {
    const changesArbitrary = fc.record({
      quantity: fc.integer({ min: 1, max: 999 }),
      unitPrice: fc.stringMatching(/^\d{1,6}\.\d\d$/),
    });

    await fc.assert(
      fc.asyncProperty(changesArbitrary, async changes => {
        const response = await patchLine(cape, changes);

        expect(response.body.quoteTotal).toBe(
          calculateQuoteTotal([changes, lamp]),
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('a save that changes nothing keeps the sale QuoteSent', async () => {
    const response = await patchLine(cape, {
      itemName: ' Velvet cape',
      unitPrice: '150.5',
      photoKey: null,
    });

    expect(response.body).toMatchObject({
      status: 'QuoteSent',
      version: sale.version,
    });
  });

  test('an unknown photo is rejected', async () => {
    const response = await patchLine(cape, { photoKey: randomUUID() });

    expect(response.body.fieldErrors).toEqual({
      photoKey: 'unknown_reference',
    });
  });

  test('the line of another sale is not found', async () => {
    const approvedSale = await createTestSale(server, { status: 'Approved' });

    await patchLine(approvedSale.lines[0], { quantity: 9 }).expect(404);
  });
});

describe('deleting', () => {
  test('deleting every line resets the total', async () => {
    await deleteLine(cape);

    const response = await deleteLine(lamp);

    expect(response.body).toMatchObject({ quoteTotal: '0.00', lineCount: 0 });
  });

  test('deleting a deleted line succeeds, even after approval', async () => {
    await deleteLine(cape);
    await advanceSale(server, sale, 'QuoteSent');
    await advanceSale(server, sale, 'Approved');

    const response = await deleteLine(cape);

    expect(response.body).toMatchObject({
      status: 'Approved',
      quoteTotal: '99.99',
    });
  });

  test('a line added after a deletion goes last', async () => {
    await deleteLine(cape);

    await server.staffClient.post(`/sales/${sale.id}/lines`).send(cape);

    expect(await fetchItemNames()).toEqual(['Oil lamp', 'Velvet cape']);
  });
});

describe('order', () => {
  test('the lines take the given order', async () => {
    await putOrder([lamp.id, cape.id]);

    expect(await fetchItemNames()).toEqual(['Oil lamp', 'Velvet cape']);
  });

  test('a stale order ignores unknown ids and keeps unlisted lines at the end', async () => {
    await putOrder([randomUUID(), lamp.id]);

    expect(await fetchItemNames()).toEqual(['Oil lamp', 'Velvet cape']);
  });

  test('the stored order keeps the sale QuoteSent', async () => {
    const response = await putOrder([cape.id, lamp.id]);

    expect(response.body.status).toBe('QuoteSent');
  });

  test('a repeated id is rejected', async () => {
    const response = await putOrder([cape.id, cape.id.toUpperCase()]);

    expect(response.body.fieldErrors).toEqual({ saleLineIds: 'duplicate' });
  });
});

describe('cover photo', () => {
  let photoKey;
  beforeEach(async () => {
    photoKey = await uploadTestPhoto(server);
    await patchLine(lamp, { photoKey });
  });

  test('it is the photo of the first line that has one', async () => {
    expect((await fetchSale(server, sale.id)).coverPhotoKey).toBe(photoKey);
  });

  test('it follows the order of the lines', async () => {
    await patchLine(cape, { photoKey: await uploadTestPhoto(server) });

    const response = await putOrder([lamp.id]);

    expect(response.body.coverPhotoKey).toBe(photoKey);
  });

  test('it follows the order after a change of group', async () => {
    const { id, lines } = await createTestSale(server, {
      lines: [
        { groupName: 'Sultan', photoKey: await uploadTestPhoto(server) },
        { groupName: 'Vizier' },
        { groupName: 'Sultan', photoKey },
      ].map(line => ({
        itemName: 'Kaftan',
        quantity: 1,
        unitPrice: '10.00',
        ...line,
      })),
    });

    const response = await server.staffClient
      .patch(`/sales/${id}/lines/${lines[0].id}`)
      .send({ groupName: 'Vizier' });

    expect(response.body.coverPhotoKey).toBe(photoKey);
  });

  test('it is cleared with the last photo', async () => {
    const response = await patchLine(lamp, { photoKey: null });

    expect(response.body.coverPhotoKey).toBeNull();
  });
});
