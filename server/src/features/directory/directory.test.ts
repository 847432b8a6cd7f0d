import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchItems(url) {
  return (await server.managerClient.get(url).expect(200)).body.items;
}

describe.each([
  ['warehouses', 'warehouseId'],
  ['firms', 'firmId'],
])('%s', (resource, saleField) => {
  const path = `/${resource}`;

  function postName(name) {
    return server.managerClient.post(path).send({ name });
  }

  async function createArchivedRecord(name) {
    const { body } = await postName(name);
    await server.managerClient
      .patch(`${path}/${body.id}`)
      .send({ isArchived: true })
      .expect(200);
    return body;
  }

  test('the list pages in Turkish order', async () => {
    for (const name of ['İzmir', 'zeytin', 'Çengelköy', 'Işık', 'Cihangir']) {
      await postName(name);
    }

    const pages = await fetchAllPages(server.managerClient, `${path}?limit=2`);

    expect(pages.map(items => items.map(item => item.name))).toEqual([
      ['Cihangir', 'Çengelköy'],
      ['Işık', 'İzmir'],
      ['zeytin'],
    ]);
  });

  test('a create keeps the id of the client', async () => {
    const id = randomUUID();

    const response = await server.managerClient
      .post(path)
      .send({ id, name: ' Işık  Film ' })
      .expect(201);

    expect(response.body).toMatchObject({
      id,
      name: 'Işık Film',
      isArchived: false,
    });
  });

  test('another spelling of an existing name is a duplicate', async () => {
    await postName('IŞIK FİLM');

    const response = await postName('ışık  film ');

    expect(response.body).toMatchObject({
      code: 'duplicate_name',
      fieldErrors: { name: 'duplicate' },
    });
  });

  test('a rename to an existing name is a duplicate', async () => {
    await postName('Işık');
    const { body } = await postName('Gölge');

    const response = await server.managerClient
      .patch(`${path}/${body.id}`)
      .send({ name: 'IŞIK' });

    expect(response.body.code).toBe('duplicate_name');
  });

  test('a change to an unknown record is not found', async () => {
    await server.managerClient
      .patch(`${path}/${randomUUID()}`)
      .send({ name: 'Işık' })
      .expect(404);
  });

  test('DELETE removes an unused record', async () => {
    const { body } = await postName('Işık');

    await server.managerClient.delete(`${path}/${body.id}`).expect(204);

    expect(await fetchItems(path)).toEqual([]);
  });

  test('DELETE succeeds when the record is already deleted', async () => {
    await server.managerClient.delete(`${path}/${randomUUID()}`).expect(204);
  });

  test('DELETE archives a record that a sale uses', async () => {
    const sale = await createTestSale(server);

    await server.managerClient.delete(`${path}/${sale[saleField]}`).expect(204);

    expect(await fetchItems(path)).toMatchObject([
      { id: sale[saleField], isArchived: true },
    ]);
  });

  test('the reference data leaves out archived records', async () => {
    await createArchivedRecord('Gölge');
    const { body } = await postName('Işık');

    const response = await server.staffClient.get('/reference-data');

    expect(response.body[resource]).toEqual([{ id: body.id, name: 'Işık' }]);
  });

  test('creating the name of an archived record restores it', async () => {
    const { id } = await createArchivedRecord('IŞIK');

    const response = await postName('Işık').expect(201);

    expect(response.body).toMatchObject({
      id,
      name: 'Işık',
      isArchived: false,
    });
  });
});

test.each([
  ['an expense', createTestExpense],
  ['a purchase', createTestPurchase],
])('DELETE archives a warehouse that %s uses', async (_title, createRecord) => {
  const { warehouseId } = await createRecord(server);

  await server.managerClient.delete(`/warehouses/${warehouseId}`).expect(204);

  expect(await fetchItems('/warehouses')).toMatchObject([{ isArchived: true }]);
});

test('a sale that names an archived firm uses it and leaves it archived', async () => {
  const { firmId } = await createTestSale(server);
  await server.managerClient.delete(`/firms/${firmId}`).expect(204);

  const sale = await createTestSale(server, { newFirmName: 'IŞIK FİLM' });

  expect(sale.firmId).toBe(firmId);
  expect(await fetchItems('/firms')).toMatchObject([{ isArchived: true }]);
});

test('a restored firm keeps the details that the form left blank', async () => {
  const firm = await createTestFirm(server, {
    name: 'Işık Film',
    taxNo: '1234567890',
    phone: '0212',
  });
  await server.managerClient
    .patch(`/firms/${firm.id}`)
    .send({ isArchived: true });

  const restoredFirm = await createTestFirm(server, {
    name: 'Işık Film',
    taxNo: '',
    phone: '0216',
  });

  expect(restoredFirm).toMatchObject({ taxNo: '1234567890', phone: '0216' });
});

test('a PATCH changes only the fields of the firm that it names', async () => {
  const firm = await createTestFirm(server, {
    name: 'Işık Film',
    taxNo: '1234567890',
    phone: '0212',
  });

  await server.managerClient
    .patch(`/firms/${firm.id}`)
    .send({ phone: null, taxOffice: 'Şişli' });

  expect(await fetchItems('/firms')).toEqual([
    { ...firm, phone: null, taxOffice: 'Şişli' },
  ]);
});

test('a malformed email address is rejected', async () => {
  const response = await server.managerClient
    .post('/firms')
    .send({ name: 'Işık Film', email: 'muhasebe' });

  expect(response.body.fieldErrors).toEqual({ email: 'invalid_email' });
});

test.each([
  ['ışık', 'IŞIK FİLM'],
  ['isik', 'IŞIK FİLM'],
  ['film Işık', 'IŞIK FİLM'],
  ['%', '%100 Yapım'],
])('the firm search %j finds only %s', async (search, name) => {
  await createTestFirm(server, { name: 'IŞIK FİLM' });
  await createTestFirm(server, { name: '%100 Yapım' });

  const firms = await fetchItems(`/firms?search=${encodeURIComponent(search)}`);

  expect(firms).toMatchObject([{ name }]);
});
