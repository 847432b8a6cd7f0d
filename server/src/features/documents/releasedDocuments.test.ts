import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';
import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';

const QUOTED_SALE_ID = 'f52ee15f-2839-4f62-9cab-bfeb0aa5ad76';
const APPROVED_SALE_ID = '9a4345cb-d293-4b73-874d-ba03b5588943';

const server = setUpUpgradedServer();

test("a sale that the release approved gets the company's VAT rate", async () => {
  expect((await fetchSale(server, APPROVED_SALE_ID)).vatRate).toBe('18.00');
});

test('a sale that the release only quoted gets no VAT rate', async () => {
  expect((await fetchSale(server, QUOTED_SALE_ID)).vatRate).toBeNull();
});

test('an unchanged quote that the release exported keeps its revision', async () => {
  const response = await server.staffClient.post(
    `/sales/${QUOTED_SALE_ID}/quote?format=pdf`,
  );

  expect(response.body.fileName).toMatch(/^Quote-2-R1_/);
});
