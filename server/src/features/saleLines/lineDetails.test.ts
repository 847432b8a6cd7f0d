import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const KAFTAN = { itemName: 'Kaftan', quantity: 2, unitPrice: '150.50' };
const TRANSPORT = {
  itemName: 'Transport',
  quantity: 1,
  unitPrice: '500.00',
  isService: true,
};

async function postLine(fields) {
  const sale = await createTestSale(server, { lines: [] });
  return server.staffClient
    .post(`/sales/${sale.id}/lines`)
    .send({ ...KAFTAN, ...fields });
}

function patchLine({ saleId, id }, changes) {
  return server.staffClient.patch(`/sales/${saleId}/lines/${id}`).send(changes);
}

function returnLine({ saleId, id, quantity }, condition = 'ok') {
  return server.staffClient
    .patch(`/sales/${saleId}/return-check`)
    .send({ lines: [{ saleLineId: id, returnedQty: quantity, condition }] });
}

describe('the group, note and replacement value', () => {
  test('are normalised', async () => {
    const response = await postLine({
      groupName: ' Hürrem  Sultan ',
      note: 'Size 38\nHemmed ',
      replacementValue: '4000',
    });

    expect(response.body.line).toMatchObject({
      groupName: 'Hürrem Sultan',
      note: 'Size 38\nHemmed',
      replacementValue: '4000.00',
    });
  });

  test('stay when another field changes', async () => {
    const details = {
      groupName: 'Sultan',
      note: 'Size 38',
      replacementValue: '4000.00',
    };
    const { line } = (await postLine(details)).body;

    const response = await patchLine(line, { quantity: 3 });

    expect(response.body.line).toMatchObject(details);
  });

  test('are cleared by blank text and null', async () => {
    const { line } = (
      await postLine({
        groupName: 'Sultan',
        note: 'Size 38',
        replacementValue: '4000',
      })
    ).body;

    await patchLine(line, { groupName: ' ', note: '', replacementValue: null });

    expect((await fetchSale(server, line.saleId)).lines).toMatchObject([
      { groupName: null, note: null, replacementValue: null },
    ]);
  });

  test.each([
    ['groupName', 'name_too_long', 'x'.repeat(121)],
    ['note', 'note_too_long', 'x'.repeat(2001)],
    ['replacementValue', 'negative_amount', '-1'],
    ['replacementValue', 'unit_price_too_large', '1000000.01'],
  ])('reject %s with %s', async (field, errorCode, value) => {
    const response = await postLine({ [field]: value });

    expect(response.body.fieldErrors).toEqual({ [field]: errorCode });
  });
});

describe('a service', () => {
  test('is priced, and none of it is dispatched', async () => {
    const sale = await createTestSale(server, {
      status: 'OnRent',
      lines: [KAFTAN, TRANSPORT],
    });

    expect(sale).toMatchObject({
      quoteTotal: '801.00',
      lines: [{ dispatchedQuantity: 2 }, { dispatchedQuantity: 0 }],
    });
  });

  test('can be changed back to goods', async () => {
    const { line } = (await postLine(TRANSPORT)).body;

    const response = await patchLine(line, { isService: false });

    expect(response.body).toMatchObject({
      serviceLineCount: 0,
      line: { isService: false, dispatchedQuantity: 1 },
    });
  });

  test('does not keep a sale on rent', async () => {
    const sale = await createTestSale(server, {
      status: 'OnRent',
      lines: [KAFTAN, TRANSPORT],
    });

    expect((await returnLine(sale.lines[0])).body.status).toBe('Returned');
  });

  test('cannot be reported missing', async () => {
    const sale = await createTestSale(server, {
      status: 'OnRent',
      lines: [KAFTAN, TRANSPORT],
    });

    await returnLine(sale.lines[1], 'missing').expect(422);
  });
});

describe('an approved sale of services alone', () => {
  let sale;
  beforeEach(async () => {
    sale = await createTestSale(server, {
      status: 'Approved',
      lines: [TRANSPORT],
    });
  });

  test('cannot be dispatched', async () => {
    const response = await server.staffClient.post(
      `/sales/${sale.id}/dispatch`,
    );

    expect(response.body.code).toBe('no_goods');
  });

  test('is no longer active once it is invoiced', async () => {
    await advanceSale(server, sale, 'Invoiced');

    const response = await server.staffClient.get('/sales?filter=active');

    expect(response.body.items).toEqual([]);
  });
});
