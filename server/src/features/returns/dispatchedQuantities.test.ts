import {
  exportSaleDocument,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

/** Of 10 glasses 8 left, the lamp stayed behind, and transport is a service. */
let sale;
let glasses;
let lamp;
let transport;
beforeEach(async () => {
  sale = await createTestSale(server, {
    status: 'OnRent',
    lines: [
      { itemName: 'Glass', quantity: 10, unitPrice: '5' },
      { itemName: 'Lamp', quantity: 1, unitPrice: '99' },
      { itemName: 'Transport', quantity: 1, unitPrice: '500', isService: true },
    ],
  });
  [glasses, lamp, transport] = sale.lines.map(({ id }) => ({ saleLineId: id }));
  await server.staffClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({
      lines: [
        { ...glasses, dispatchedQuantity: 8 },
        { ...lamp, dispatchedQuantity: 0 },
      ],
    })
    .expect(200);
});

async function saveCheck(...lines) {
  const response = await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: lines.map(line => ({ condition: 'ok', ...line })) });
  return response.body;
}

test('the return is complete once everything that left is back', async () => {
  expect(await saveCheck({ ...glasses, returnedQty: 8 })).toMatchObject({
    status: 'Returned',
    returnCheck: { lines: [{ missingQty: 0 }] },
  });
});

test('only the units that left can be missing', async () => {
  const body = await saveCheck({
    ...glasses,
    returnedQty: 0,
    condition: 'missing',
  });

  expect(body.returnCheck.lines).toMatchObject([{ missingQty: 8 }]);
});

test('nothing that never left can be returned', async () => {
  const body = await saveCheck(
    { ...glasses, returnedQty: 9 },
    { ...lamp, returnedQty: 1 },
    { ...transport, returnedQty: 1 },
  );

  expect(body.fieldErrors).toEqual({
    'lines.0.returnedQty': 'returned_exceeds_sent',
    'lines.1.saleLineId': 'unknown_reference',
    'lines.2.saleLineId': 'unknown_reference',
  });
});

test('a count from before the loading list was corrected is stored for what left', async () => {
  const body = await saveCheck(
    {
      ...glasses,
      returnedQty: 10,
      damagedQty: 2,
      condition: 'damaged',
      note: 'Chipped',
      seenDispatchedQuantity: 10,
    },
    {
      ...lamp,
      returnedQty: 0,
      condition: 'missing',
      seenDispatchedQuantity: 1,
    },
  );

  expect(body.returnCheck).toMatchObject({
    complete: true,
    lines: [{ returnedQty: 8, damagedQty: 2, missingQty: 0, note: 'Chipped' }],
  });
});

test('a note on an item that was taken off the loading list since is rejected, not dropped', async () => {
  const body = await saveCheck({
    ...lamp,
    returnedQty: 1,
    note: 'In box 4',
    seenDispatchedQuantity: 1,
  });

  expect(body.fieldErrors).toEqual({
    'lines.0.saleLineId': 'unknown_reference',
  });
});

test.each(['Lamp (missing)', 'Transport (missing)'])(
  '"%s" cannot be charged',
  async itemName => {
    await saveCheck({ ...glasses, returnedQty: 7 });
    const { firmId, warehouseId, projectName, deliveryDate } = sale;

    const response = await server.staffClient.post('/sales').send({
      firmId,
      warehouseId,
      projectName,
      deliveryDate,
      followUp: { parentSaleId: sale.id, kind: 'DamageCharge' },
      lines: [{ itemName, quantity: 1, unitPrice: '100' }],
    });

    expect(response.body.code).toBe('charge_exceeds_loss');
  },
);

test('the return report counts only what left', async () => {
  await saveCheck({ ...glasses, returnedQty: 5, condition: null });

  const text = await readPdfText(
    await exportSaleDocument(server, sale.id, 'return-report'),
  );

  expect(text).toContain(
    'Total quantity 8 OK 5 Damaged 0 Missing 0 Still out 3',
  );
  expect(text).toContain('Glass 8 – – 3');
  expect(text).not.toMatch(/Lamp|Transport/);
});
