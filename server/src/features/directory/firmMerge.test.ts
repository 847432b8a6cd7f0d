import { randomUUID } from 'node:crypto';

import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
let source;
let target;

beforeEach(async () => {
  source = await createTestFirm(server, {
    name: 'Gölge Medya',
    phone: '0212 111 11 11',
    billingAddress: 'Moda Cd. 5',
  });
  target = await createTestFirm(server, {
    name: 'Işık Yapım',
    phone: '0212 222 22 22',
  });
});

function mergeSource() {
  return postFirmMerge(server, source.id, target.id).expect(200);
}

async function fetchBody(url) {
  return (await server.managerClient.get(url).expect(200)).body;
}

test('only the target remains, with its blank details filled', async () => {
  await mergeSource();

  expect((await fetchBody('/firms')).items).toEqual([
    { ...target, phone: '0212 222 22 22', billingAddress: 'Moda Cd. 5' },
  ]);
});

test('the reference data tells phones where the firm went', async () => {
  await mergeSource();

  expect(await fetchBody('/reference-data')).toMatchObject({
    firms: [{ id: target.id }],
    archivedFirms: [],
    mergedFirms: [
      { id: source.id, name: 'Gölge Medya', targetFirmId: target.id },
    ],
  });
});

test('a moved sale keeps its status and gets a new version', async () => {
  const sale = await createTestSale(server, {
    firmId: source.id,
    status: 'QuoteSent',
  });

  await mergeSource();

  expect(await fetchSale(server, sale.id)).toMatchObject({
    firmId: target.id,
    firmName: 'Işık Yapım',
    status: 'QuoteSent',
    isQuoteOutdated: false,
    version: sale.version + 1,
  });
});

test("a moved sale's history names both firms", async () => {
  const sale = await createTestSale(server, { firmId: source.id });

  await mergeSource();

  expect((await fetchBody(`/sales/${sale.id}/history`)).items[0]).toMatchObject(
    {
      type: 'SaleUpdated',
      changes: [
        { field: 'firmName', oldValue: 'Gölge Medya', newValue: 'Işık Yapım' },
      ],
    },
  );
});

test.each(['/sales?search=isik', '/invoices', '/project-purchases'])(
  '%s shows the target',
  async url => {
    const sale = await createTestSale(server, {
      firmId: source.id,
      status: 'Invoiced',
    });
    await createTestPurchase(server, { saleId: sale.id });

    await mergeSource();

    expect((await fetchBody(url)).items).toMatchObject([
      { firmName: 'Işık Yapım' },
    ]);
  },
);

test('the summary adds up the sales of both firms', async () => {
  await createTestSale(server, { firmId: source.id, status: 'Approved' });
  await createTestSale(server, { firmId: target.id, status: 'Approved' });

  await mergeSource();

  expect((await fetchBody('/summary?month=2027-02')).topFirms).toEqual([
    { id: target.id, name: 'Işık Yapım', salesTotal: '700.00' },
  ]);
});

test.each(['source', 'target'])(
  "the source's last prices are found by the id of the %s",
  async role => {
    const firmId = { source, target }[role].id;
    await createTestSale(server, {
      firmId: source.id,
      lines: [{ itemName: 'Oil lamp', quantity: 1, unitPrice: '99.99' }],
    });

    await mergeSource();

    expect(
      (await fetchBody(`/known-items?firmId=${firmId}`)).items,
    ).toMatchObject([{ lastPrice: { unitPrice: '99.99', firmId: target.id } }]);
  },
);

test('an active source restores an archived target', async () => {
  await server.managerClient
    .patch(`/firms/${target.id}`)
    .send({ isArchived: true })
    .expect(200);

  const response = await mergeSource();

  expect(response.body.isArchived).toBe(false);
});

test('a repeated merge succeeds', async () => {
  await mergeSource();

  const response = await mergeSource();

  expect(response.body.id).toBe(target.id);
});

test('opposite merges at the same time leave one firm', async () => {
  await Promise.all([
    mergeSource(),
    postFirmMerge(server, target.id, source.id).expect(200),
  ]);

  expect((await fetchBody('/firms')).items).toHaveLength(1);
});

test('a merged firm cannot take its target into a third firm', async () => {
  const thirdFirm = await createTestFirm(server, { name: 'Ada Film' });
  await mergeSource();

  const response = await postFirmMerge(server, source.id, thirdFirm.id);

  expect(response.body.code).toBe('firm_already_merged');
});

test('a merge into a merged firm goes to its target', async () => {
  const thirdFirm = await createTestFirm(server, { name: 'Ada Film' });
  await mergeSource();

  const response = await postFirmMerge(server, thirdFirm.id, source.id);

  expect(response.body.id).toBe(target.id);
});

test('a firm cannot be merged into itself', async () => {
  const response = await postFirmMerge(server, source.id, source.id);

  expect(response.body.fieldErrors).toEqual({ targetFirmId: 'invalid' });
});

test('an unknown source is not found', async () => {
  const response = await postFirmMerge(server, randomUUID(), target.id);

  expect(response.body.code).toBe('not_found');
});

test('an unknown target is rejected on its field', async () => {
  const response = await postFirmMerge(server, source.id, randomUUID());

  expect(response.body.fieldErrors).toEqual({
    targetFirmId: 'unknown_reference',
  });
});
