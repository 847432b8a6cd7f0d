import { createTestSale, fetchSale } from '@kulis/dev/testing/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/testServer';

const server = setUpTestServer();

test.each(['pdf', 'xlsx'])(
  'exporting a Draft as %s moves it to QuoteSent',
  async format => {
    const sale = await createTestSale(server);

    await server.staffClient
      .post(`/sales/${sale.id}/quote`)
      .query({ format })
      .expect(201);

    expect((await fetchSale(server, sale.id)).status).toBe('QuoteSent');
  },
);
