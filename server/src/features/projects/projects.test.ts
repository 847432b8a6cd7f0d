import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchItems(path, query = {}) {
  const listUrl = `${path}?${new URLSearchParams(query)}`;
  return (await fetchAllPages(server.staffClient, listUrl)).flat();
}

async function listSaleNumbers(path, query) {
  return (await fetchItems(path, query)).map(item => item.saleNumber);
}

describe('GET /sales', () => {
  test("firmId selects the firm's sales", async () => {
    const { firmId } = await createTestSale(server);
    await createTestSale(server, { newFirmName: 'Mavi Yapım' });

    expect(await listSaleNumbers('/sales', { firmId })).toEqual([1]);
  });

  test('firmId and projectName select one project, whatever the case and spacing', async () => {
    const { firmId } = await createTestSale(server, {
      projectName: 'Kış Masalı',
    });
    await createTestSale(server, { projectName: 'KIŞ MASALI' });
    await createTestSale(server, { projectName: 'Kış Masalı 2' });
    await createTestSale(server, {
      projectName: 'Kış Masalı',
      newFirmName: 'Mavi Yapım',
    });

    expect(
      await listSaleNumbers('/sales', { firmId, projectName: ' kış  masalı' }),
    ).toEqual([2, 1]);
  });

  test('an edited project name moves only that sale to the other project', async () => {
    const { id, firmId } = await createTestSale(server);
    await createTestSale(server);

    await server.staffClient
      .patch(`/sales/${id}`)
      .send({ projectName: 'Spring' })
      .expect(200);

    expect(
      await listSaleNumbers('/sales', { firmId, projectName: 'spring' }),
    ).toEqual([1]);
  });
});

describe('GET /projects', () => {
  test('a project is listed once, with the details of its latest rental', async () => {
    await createTestSale(server, { contactName: 'Ayşe' });
    const { id } = await createTestSale(server, {
      projectName: 'WINTER TALE',
      contactName: 'Can',
      deliveryAddress: 'Studio 2',
    });
    await createTestSale(server, {
      followUp: { parentSaleId: id, kind: 'DamageCharge' },
      lines: [],
    });

    expect(await fetchItems('/projects')).toMatchObject([
      {
        id,
        firmName: 'Işık Film',
        projectName: 'WINTER TALE',
        contactName: 'Can',
        deliveryAddress: 'Studio 2',
      },
    ]);
  });

  test("pages list a firm's projects from the latest", async () => {
    const { firmId } = await createTestSale(server);
    await createTestSale(server, { projectName: 'Spring' });
    await createTestSale(server);
    await createTestSale(server, { newFirmName: 'Mavi Yapım' });

    expect(await listSaleNumbers('/projects', { firmId, limit: 1 })).toEqual([
      3, 2,
    ]);
  });
});

test('projectName selects purchases by their folded project name', async () => {
  await createTestPurchase(server, { itemName: 'Lantern' });
  await createTestPurchase(server, { projectName: 'Winter Tale 2' });

  expect(
    await fetchItems('/project-purchases', { projectName: 'WINTER TALE' }),
  ).toMatchObject([{ itemName: 'Lantern' }]);
});
