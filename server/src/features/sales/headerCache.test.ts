import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchSales() {
  return (await server.staffClient.get('/sales').expect(200)).body.items;
}

test('a repeated list equals the first one', async () => {
  await createTestSale(server, { projectName: 'Kış Masalı' });
  const expectedSales = await fetchSales();

  expect(await fetchSales()).toEqual(expectedSales);
});

test.each([
  ['projectName', "UPDATE sales SET project_name = 'Yeni'"],
  ['firmName', "UPDATE firms SET name = 'Yeni'"],
  ['warehouseName', "UPDATE warehouses SET name = 'Yeni'"],
])(
  'a repeated list shows a %s that changed outside this server',
  async (field, statement) => {
    await createTestSale(server);
    await fetchSales();

    await server.context.pool.query(statement);

    expect(await fetchSales()).toMatchObject([{ [field]: 'Yeni' }]);
  },
);
