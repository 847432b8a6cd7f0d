import { getDatabaseUrl } from '@kulis/dev/server/databases';
import { setUpTestServer } from '@kulis/dev/testing/testServer';

import { connectDatabase } from './pool';
import { runTransaction } from './transaction';

const server = setUpTestServer();

test('dates and timestamps are ISO strings whatever the time zone of the database', async () => {
  const { rows } = await runTransaction(server.context.pool, async client => {
    await client.query("SET LOCAL TIME ZONE 'Europe/Istanbul'");
    return client.query(
      "SELECT date '2027-02-01' AS date, timestamptz '2027-02-01 00:30' AS timestamp",
    );
  });

  expect(rows).toEqual([
    { date: '2027-02-01', timestamp: '2027-01-31T21:30:00.000Z' },
  ]);
});

test('a failed connection names DATABASE_URL', async () => {
  const connection = connectDatabase(getDatabaseUrl('kulis_missing_database'));

  await expect(connection).rejects.toThrow(
    'Cannot connect to PostgreSQL at DATABASE_URL',
  );
});
