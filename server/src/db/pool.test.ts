import { getDatabaseUrl } from '@kulis/dev/server/databases';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { isDatabaseUnavailableError } from '../http/outageErrors';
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

test('a single connection that is dropped while idle rejects its next query', async () => {
  const client = await connectDatabase(server.storage.databaseUrl);
  const { rows } = await client.query('SELECT pg_backend_pid() AS pid');
  const disconnection = new Promise(resolve => client.once('end', resolve));

  await server.context.pool.query('SELECT pg_terminate_backend($1)', [
    rows[0].pid,
  ]);
  await disconnection;

  await expect(client.query('SELECT 1')).rejects.toThrow('not queryable');
});

test.each([
  ['statement_timeout', '15s'],
  ['idle_in_transaction_session_timeout', '1min'],
])('a pooled connection has a %s of %s', async (setting, expectedValue) => {
  const { rows } = await server.context.pool.query(
    'SELECT current_setting($1) AS value',
    [setting],
  );

  expect(rows).toEqual([{ value: expectedValue }]);
});

test('a statement timeout counts as an unavailable database', async () => {
  const error = await runTransaction(server.context.pool, async client => {
    await client.query('SET LOCAL statement_timeout = 10');
    await client.query('SELECT pg_sleep(10)');
  }).catch(cause => cause);

  expect(isDatabaseUnavailableError(error)).toBe(true);
});
