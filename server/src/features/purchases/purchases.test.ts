import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchPurchases(query = {}) {
  return (
    await server.staffClient.get('/project-purchases').query(query).expect(200)
  ).body.items;
}

function patchPurchase(purchase, changes) {
  return server.staffClient
    .patch(`/project-purchases/${purchase.id}`)
    .send(changes);
}

async function createLinkedPurchase() {
  const sale = await createTestSale(server, { projectName: 'Kış Masalı' });
  return createTestPurchase(server, {
    saleId: sale.id,
    projectName: 'Typed name',
  });
}

describe('a purchase linked to a sale', () => {
  test('takes the project name of the sale', async () => {
    const purchase = await createLinkedPurchase();

    expect(purchase.projectName).toBe('Kış Masalı');
  });

  test('is found under the new name after the project is renamed', async () => {
    const { saleId } = await createLinkedPurchase();

    await server.staffClient
      .patch(`/sales/${saleId}`)
      .send({ projectName: 'Yaz Düşü' });

    expect(await fetchPurchases({ search: 'dusu' })).toMatchObject([
      { projectName: 'Yaz Düşü' },
    ]);
  });

  test('survives the deletion of the Draft', async () => {
    const purchase = await createLinkedPurchase();

    await server.staffClient.delete(`/sales/${purchase.saleId}`).expect(204);

    expect(await fetchPurchases()).toEqual([
      { ...purchase, saleId: null, firmName: null },
    ]);
  });

  test.each([
    [{ projectName: 'Other' }, 'Kış Masalı'],
    [{ saleId: null }, 'Kış Masalı'],
    [{ saleId: null, projectName: 'Other' }, 'Other'],
  ])('after the change %j belongs to %s', async (changes, projectName) => {
    const response = await patchPurchase(await createLinkedPurchase(), changes);

    expect(response.body.projectName).toBe(projectName);
  });

  test('takes the project name of the sale that it moves to', async () => {
    const purchase = await createLinkedPurchase();
    const sale = await createTestSale(server, { projectName: 'Yaz Düşü' });

    const response = await patchPurchase(purchase, { saleId: sale.id });

    expect(response.body.projectName).toBe('Yaz Düşü');
  });
});

test('a purchase needs a sale or a project name', async () => {
  const response = await server.staffClient.post('/project-purchases').send({
    itemName: 'Lantern',
    quantity: 1,
    warehouseId: randomUUID(),
    photoKey: randomUUID(),
  });

  expect(response.body.fieldErrors).toEqual({ projectName: 'required' });
});

test.each(['saleId', 'warehouseId', 'photoKey'])(
  'an unknown %s is named',
  async field => {
    const response = await patchPurchase(await createTestPurchase(server), {
      [field]: randomUUID(),
    });

    expect(response.body.fieldErrors).toEqual({ [field]: 'unknown_reference' });
  },
);

test('a PDF cannot be the photo', async () => {
  const response = await patchPurchase(await createTestPurchase(server), {
    photoKey: await uploadTestPdf(server),
  });

  expect(response.body.fieldErrors).toEqual({ photoKey: 'unknown_reference' });
});

test('concurrent changes to different fields are both kept', async () => {
  const purchase = await createTestPurchase(server);

  await Promise.all([
    patchPurchase(purchase, { quantity: 7 }),
    patchPurchase(purchase, { note: 'Top shelf' }),
  ]);

  expect(await fetchPurchases()).toEqual([
    { ...purchase, quantity: 7, note: 'Top shelf' },
  ]);
});

test('a change to an unknown purchase is not found', async () => {
  await patchPurchase({ id: randomUUID() }, { quantity: 7 }).expect(404);
});

test('DELETE removes a purchase and can be repeated', async () => {
  const path = `/project-purchases/${(await createTestPurchase(server)).id}`;

  await server.staffClient.delete(path).expect(204);
  await server.staffClient.delete(path).expect(204);

  expect(await fetchPurchases()).toEqual([]);
});

test('pages keep each project together, the latest project first', async () => {
  for (const [projectName, itemName] of [
    ['Işık', 'Lamp'],
    ['Gölge', 'Mask'],
    ['Aşk', 'Rose'],
    ['Gölge', 'Cloak'],
    ['IŞIK', 'Torch'],
  ]) {
    await createTestPurchase(server, { projectName, itemName });
  }

  const pages = await fetchAllPages(
    server.staffClient,
    '/project-purchases?limit=3',
  );

  expect(pages.map(items => items.map(item => item.itemName))).toEqual([
    ['Torch', 'Lamp', 'Cloak'],
    ['Mask', 'Rose'],
  ]);
});

test.each(['samdan', 'KIŞ', 'raf', 'masal şamdan', '_'])(
  'the search %j matches the project, item or note',
  async search => {
    await createTestPurchase(server, {
      projectName: 'Kış Masalı',
      itemName: 'Şamdan',
      note: 'Raf B_2',
    });
    await createTestPurchase(server);

    expect(await fetchPurchases({ search })).toMatchObject([
      { itemName: 'Şamdan' },
    ]);
  },
);

test('the list filters by sale', async () => {
  const purchase = await createLinkedPurchase();
  await createLinkedPurchase();

  expect(await fetchPurchases({ saleId: purchase.saleId })).toEqual([purchase]);
});

test('the list filters by warehouse', async () => {
  const purchase = await createTestPurchase(server);
  const otherWarehouse = await createTestWarehouse(server, 'Kadıköy');
  await createTestPurchase(server, { warehouseId: otherWarehouse.id });

  expect(await fetchPurchases({ warehouseId: purchase.warehouseId })).toEqual([
    purchase,
  ]);
});
