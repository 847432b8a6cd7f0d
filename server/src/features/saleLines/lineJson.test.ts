import { types } from 'pg';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { RETURN_LINES_QUERY } from './chargeRepository';
import { SALE_LINE_COLUMNS } from './repository';

const server = setUpTestServer();

test.each([
  [
    'sale line',
    `SELECT ${SALE_LINE_COLUMNS} FROM sale_lines WHERE sale_id = $1`,
  ],
  ['return line', RETURN_LINES_QUERY],
])(
  'a %s has no column that JSON would turn into a float',
  async (_name, query) => {
    const { fields } = await server.context.pool.query(query, [null]);

    expect(
      fields.filter(field => field.dataTypeID === types.builtins.NUMERIC),
    ).toEqual([]);
  },
);
