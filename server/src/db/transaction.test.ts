import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { readSnapshot, runTransaction } from './transaction';

const server = setUpTestServer();

async function countWarehouses(database) {
  return (await database.query('SELECT FROM warehouses')).rowCount;
}

test('a snapshot does not see a write that commits between its reads', async () => {
  const counts = await readSnapshot(server.context.pool, async client => {
    const firstCount = await countWarehouses(client);
    await createTestWarehouse(server);
    return [firstCount, await countWarehouses(client)];
  });

  expect(counts).toEqual([0, 0]);
});

test('a failed transaction returns its connection to the pool', async () => {
  const { pool } = server.context;

  const transaction = runTransaction(pool, client =>
    client.query('SELECT 1 / 0'),
  );

  await expect(transaction).rejects.toThrow('division by zero');
  expect(pool.totalCount - pool.idleCount).toBe(0);
});
