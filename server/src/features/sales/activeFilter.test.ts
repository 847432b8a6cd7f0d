import { isActiveSale, isOutstanding, SALE_STATUSES } from '@kulis/domain';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function listSales(query = {}) {
  return (await server.staffClient.get('/sales').query(query)).body.items;
}

test.each([
  ['active', isActiveSale],
  ['outstanding', isOutstanding],
])(
  'the SQL filter %s selects the sales that the domain rule does',
  async (filter, matchesRule) => {
    for (const status of SALE_STATUSES) {
      await createTestSale(server, { status });
    }
    const rental = await createTestSale(server, { status: 'OnRent' });
    const followUp = { parentSaleId: rental.id, kind: 'DamageCharge' };
    await advanceSale(
      server,
      await createTestSale(server, { status: 'Approved', followUp }),
      'Invoiced',
    );
    await advanceSale(
      server,
      await createTestSale(server, { status: 'Approved' }),
      'Invoiced',
    );
    await advanceSale(server, rental, 'Cancelled');

    expect(await listSales({ filter })).toEqual(
      (await listSales()).filter(matchesRule),
    );
  },
);
