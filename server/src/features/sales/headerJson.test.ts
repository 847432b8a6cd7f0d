import { types } from 'pg';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { runTransaction } from '../../db/transaction';
import {
  DECIMAL_FIELDS,
  SALE_HEADER_COLUMNS,
  SALE_HEADER_JSON,
} from './repository';

const server = setUpTestServer();

test.each(['QuoteSent', 'Returned', 'Invoiced'])(
  'the JSON of a sale with status %s equals its parsed columns',
  async status => {
    await createTestSale(server, {
      status,
      offeredAmount: '90.50',
      depositAmount: '500',
    });

    const response = await server.staffClient.get('/sales');

    const { rows } = await server.context.pool.query(
      `SELECT ${SALE_HEADER_COLUMNS} FROM sales`,
    );
    expect(response.body.items).toEqual(rows);
  },
);

test('DECIMAL_FIELDS names every numeric column of the header', async () => {
  const { fields } = await server.context.pool.query(
    `SELECT ${SALE_HEADER_COLUMNS} FROM sales`,
  );

  const numericFields = fields.filter(
    field => field.dataTypeID === types.builtins.NUMERIC,
  );
  expect(numericFields.map(field => field.name)).toEqual(DECIMAL_FIELDS);
});

test('a timestamp is in UTC whatever the time zone of the database', async () => {
  await createTestSale(server);

  const { rows } = await runTransaction(server.context.pool, async client => {
    await client.query("SET LOCAL TIME ZONE 'Europe/Istanbul'");
    await client.query(
      "UPDATE sales SET created_at = '2027-02-01 00:30:00.05'",
    );
    return client.query(`SELECT ${SALE_HEADER_JSON} AS header FROM sales`);
  });

  expect(rows[0].header.createdAt).toBe('2027-01-31T21:30:00.050Z');
});
