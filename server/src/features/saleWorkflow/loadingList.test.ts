import { createTestInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const LINES = [
  { itemName: 'Tea glass', quantity: 10, unitPrice: '5.00' },
  { itemName: 'Oil lamp', quantity: 1, unitPrice: '100.00' },
  { itemName: 'Transport', quantity: 1, unitPrice: '50.00', isService: true },
];

let sale, glass, lamp, transport;

async function createRental(status = 'OnRent') {
  sale = await createTestSale(server, { status, lines: LINES });
  [glass, lamp, transport] = sale.lines;
}

function putCounts(lines) {
  return server.staffClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines });
}

function putCount(line, dispatchedQuantity, expectedDispatchedQuantity?) {
  return putCounts([
    { saleLineId: line.id, dispatchedQuantity, expectedDispatchedQuantity },
  ]);
}

function saveReturnLine(line, result) {
  return server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [{ saleLineId: line.id, condition: 'ok', ...result }] });
}

async function fetchCounts() {
  const { lines } = await fetchSale(server, sale.id);
  return lines.map(line => line.dispatchedQuantity);
}

test.each(['Approved', 'OnRent'])(
  'a count of an %s sale changes neither the other lines nor the amounts',
  async status => {
    await createRental(status);

    const response = await putCount(glass, 8);

    expect(await fetchCounts()).toEqual([8, 1, 0]);
    expect(response.body).toMatchObject({
      status,
      undispatchedUnitCount: 2,
      quoteTotal: '200.00',
      approvedAmount: '350.00',
    });
  },
);

test.each(['Draft', 'QuoteSent', 'Cancelled'])(
  'a %s sale has no loading list',
  async status => {
    await createRental(status);

    const response = await putCount(glass, 8);

    expect(response.body.code).toBe('invalid_status');
  },
);

describe('on rent', () => {
  beforeEach(() => createRental());

  test.each([-1, 1.5, 11])('a count of %d of 10 is rejected', async count => {
    const response = await putCount(glass, count);

    expect(response.body.fieldErrors).toEqual({
      'lines.0.dispatchedQuantity': 'invalid_dispatched_quantity',
    });
  });

  test('a service cannot be loaded', async () => {
    const response = await putCount(transport, 1);

    expect(response.status).toBe(422);
  });

  test("another sale's line is rejected", async () => {
    const otherSale = await createTestSale(server, { status: 'OnRent' });

    const response = await putCount(otherSale.lines[0], 1);

    expect(response.body.fieldErrors).toEqual({
      'lines.0.saleLineId': 'unknown_reference',
    });
  });

  test('a list on which nothing leaves is rejected', async () => {
    await putCount(glass, 0);

    const response = await putCount(lamp, 0);

    expect(response.body.code).toBe('nothing_dispatched');
  });

  test("an older list does not override a colleague's count", async () => {
    await putCount(glass, 8, 10);

    const response = await putCount(glass, 9, 10);

    expect(response.body).toMatchObject({
      code: 'loading_list_conflict',
      currentValues: { [glass.id]: 8 },
    });
  });

  test('an older list with the same count changes nothing', async () => {
    const { body } = await putCount(glass, 8, 10);

    const response = await putCount(glass, 8, 10);

    expect(response.body.version).toBe(body.version);
  });

  test('a partly returned line keeps its count', async () => {
    await saveReturnLine(glass, { returnedQty: 3, condition: null });

    const response = await putCount(glass, 8);

    expect(response.body.code).toBe('line_has_return_result');
  });

  test('a line whose return was reset can be counted again', async () => {
    await saveReturnLine(lamp, { returnedQty: 0, condition: 'missing' });
    await saveReturnLine(lamp, {
      returnedQty: 0,
      condition: null,
      expectedVersion: 1,
    });

    await putCount(lamp, 0);

    expect(await fetchCounts()).toEqual([10, 0, 0]);
  });

  test('units that never left are not missing', async () => {
    await putCount(glass, 8);

    const response = await saveReturnLine(glass, { returnedQty: 7 });

    expect(response.body.returnCheck.lines).toMatchObject([{ missingQty: 1 }]);
  });

  test('leaving out the last open line completes the return', async () => {
    await saveReturnLine(glass, { returnedQty: 10 });

    await putCount(lamp, 0);

    expect(await fetchSale(server, sale.id)).toMatchObject({
      status: 'Returned',
      returnedAt: expect.any(String),
      returnCheck: { complete: true },
    });
  });

  test('a correction that completes the return of an invoiced rental makes it Invoiced', async () => {
    await createTestInvoice(server, [sale], { isInterim: true });
    await saveReturnLine(glass, { returnedQty: 10 });

    const response = await putCount(lamp, 0);

    expect(response.body.status).toBe('Invoiced');
  });

  test('a line that left after all reopens the return', async () => {
    await putCount(lamp, 0);
    await saveReturnLine(glass, { returnedQty: 10 });

    await putCount(lamp, 1);

    expect(await fetchSale(server, sale.id)).toMatchObject({
      status: 'Returned',
      returnedAt: null,
      undispatchedUnitCount: 0,
      returnCheck: { complete: false },
    });
  });

  test('the history names each changed line', async () => {
    await putCounts([
      { saleLineId: glass.id, dispatchedQuantity: 8 },
      { saleLineId: lamp.id, dispatchedQuantity: 1 },
    ]);

    const { body } = await server.staffClient.get(`/sales/${sale.id}/history`);

    expect(body.items[0].changes).toEqual([
      {
        field: 'dispatchedQty',
        itemName: 'Tea glass',
        oldValue: '10',
        newValue: '8',
      },
    ]);
  });
});
