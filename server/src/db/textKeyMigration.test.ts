import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { foldName, foldSearchText } from '@kulis/domain';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '@kulis/dev/server/databases';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';

import { connectDatabase } from './pool';

/** Rows as release 1.0.0 stored them. Its dump already has "Mavi Yapım" with and without U+200C. */
const RELEASED_ROWS = `
  INSERT INTO users (username, folded_username, display_name, password_hash, is_manager, must_change_password)
  SELECT name, name, display, password_hash, false, false
  FROM users, (VALUES ('staff\u200c', 'Colliding'), ('staff-2', 'Numbered'), ('\u200c', 'Blank')) AS added (name, display)
  WHERE username = 'staff';

  INSERT INTO firms (name, folded_name, search_text)
  VALUES ('\u200c', '\u200c', '\u200c'), ('\u200d', '\u200d', '\u200d'), ('B-2', 'b-2', 'b-2'), ('B–2', 'b–2', 'b–2');

  INSERT INTO warehouses (name, folded_name, is_archived)
  VALUES ('A-1', 'a-1', true), ('A–1', 'a–1', false), ('A-1\ufe0d', 'a-1\ufe0d', false);

  UPDATE sales SET status = 'Invoiced' WHERE sale_number = 3;
  INSERT INTO invoices (sale_id, invoice_no, folded_invoice_no, invoice_date, amount, pdf_key)
  SELECT (SELECT id FROM sales WHERE sale_number = 3), 'INV-8\u061c', 'inv-8\u061c', invoice_date, amount, pdf_key
  FROM invoices;

  UPDATE sale_lines SET item_name = 'T–sh\u200cirt™', folded_item_name = 't–sh\u200cirt™', search_text = 't–sh\u200cirt™'
  WHERE position = 0 AND sale_id = (SELECT id FROM sales WHERE sale_number = 1);

  UPDATE sales SET project_name = 'IŞIĞIN “İzi”–Ege’de\u200c', contact_name = NULL, search_text = 'isigin "izi"–ege''de\u200c'
  WHERE sale_number = 5;

  UPDATE expenses SET category = 'Rent \u200d\u0085', folded_category = 'rent \u200d\u0085';

  UPDATE project_purchases
  SET sale_id = NULL, project_name = 'Ege´nin ❤\ufe0f', folded_project_name = 'ege´nin ❤\ufe0f',
    project_search_text = 'ege´nin ❤\ufe0f',
    item_name = 'Sini ⌀60', note = 'San.Tic.A. Ş. [%5] ﬁş', item_search_text = 'sini ⌀60 san.tic.a. s. [%5] ﬁs';`;

const TEMPLATE_NAME = `kulis_template_${randomUUID().slice(0, 8)}`;

beforeAll(async () => {
  const databaseUrl = getDatabaseUrl(TEMPLATE_NAME);
  const dump = await readFile(
    require.resolve('@kulis/dev/testing/releases/1.0.0/database.sql'),
    'utf8',
  );
  await createDatabase(TEMPLATE_NAME);
  const client = await connectDatabase(databaseUrl);
  await client
    .query(`${dump}; RESET search_path; ${RELEASED_ROWS}`)
    .finally(() => client.end());
  // Every admin command applies the pending migrations.
  await runAdminCommand(['list-users'], { DATABASE_URL: databaseUrl });
});
afterAll(() => dropDatabase(TEMPLATE_NAME));

const server = setUpUpgradedServer(TEMPLATE_NAME);

async function fetchItems(path, query = {}) {
  const listUrl = `${path}?${new URLSearchParams(query)}`;
  return (await fetchAllPages(server.managerClient, listUrl)).flat();
}

async function findByName(path, name) {
  return (await fetchItems(path)).find(item => item.name === name);
}

async function findCollidingInvoice() {
  return (await fetchItems('/invoices')).find(
    invoice => invoice.invoiceNo === 'INV-8\u061c',
  );
}

test('every stored key is the foldName of its source', async () => {
  const { rows } = await server.context.pool.query(
    `SELECT username AS source, folded_username AS key FROM users
     UNION SELECT name, folded_name FROM firms
     UNION SELECT name, folded_name FROM warehouses
     UNION SELECT invoice_no, folded_invoice_no FROM invoices
     UNION SELECT item_name, folded_item_name FROM sale_lines
     UNION SELECT project_name, folded_project_name FROM sales
     UNION SELECT project_name, folded_project_name FROM project_purchases
     UNION SELECT category, folded_category FROM expenses`,
  );

  expect(rows.map(row => row.key.split('\n')[0])).toEqual(
    rows.map(row => foldName(row.source)),
  );
});

test('every stored search text is the foldSearchText of its source', async () => {
  const { rows } = await server.context.pool.query(
    `SELECT name AS source, search_text FROM firms
     UNION SELECT concat_ws(' ', project_name, contact_name), search_text FROM sales
     UNION SELECT item_name, search_text FROM sale_lines
     UNION SELECT project_name, project_search_text FROM project_purchases
     UNION SELECT concat_ws(' ', item_name, note), item_search_text FROM project_purchases`,
  );

  expect(rows.map(row => row.search_text)).toEqual(
    rows.map(row => foldSearchText(row.source)),
  );
});

test.each([
  ['Gün-Gece', [3]],
  ['tshirt', [1]],
  ['mavi yapım', [2, 3]],
])(
  'the search %j finds the released sales %j',
  async (search, expectedNumbers) => {
    const sales = await fetchItems('/sales', { search });

    expect(sales.map(sale => sale.saleNumber)).toEqual(expectedNumbers);
  },
);

test.each([
  ['/firms', 8],
  ['/warehouses', 6],
  ['/invoices', 2],
])('pages of one row list every record of %s', async (path, expectedCount) => {
  expect(await fetchItems(path, { limit: 1 })).toHaveLength(expectedCount);
});

describe.each([
  ['/firms', 'Mavi Yapım\u200c', 'Mavi Yapım', 'Işık Film'],
  ['/warehouses', 'A-1\ufe0d', 'A-1', 'North'],
])('a colliding record of %s', (path, storedName, visibleName, otherName) => {
  test('can be archived', async () => {
    const { id } = await findByName(path, storedName);

    const response = await server.managerClient
      .patch(`${path}/${id}`)
      .send({ isArchived: true });

    expect(response.body).toMatchObject({ name: storedName, isArchived: true });
  });

  test('stays listed after a form saves its visible name', async () => {
    const { id } = await findByName(path, storedName);
    const recordCount = (await fetchItems(path)).length;

    await server.managerClient
      .patch(`${path}/${id}`)
      .send({ name: visibleName })
      .expect(200);

    expect(await fetchItems(path, { limit: 1 })).toHaveLength(recordCount);
  });

  test('cannot take the name of a third record', async () => {
    const { id } = await findByName(path, storedName);

    const response = await server.managerClient
      .patch(`${path}/${id}`)
      .send({ name: otherName });

    expect(response.body.code).toBe('duplicate_name');
  });

  test('cannot be created once more', async () => {
    const response = await server.managerClient
      .post(path)
      .send({ name: storedName });

    expect(response.body.code).toBe('duplicate_name');
  });
});

test.each([
  ['/firms', 'Mavi Yapım'],
  ['/warehouses', 'A–1'],
])(
  'a colliding record of %s keeps its name in use after the other is renamed',
  async (path, name) => {
    const { id } = await findByName(path, name);
    await server.managerClient
      .patch(`${path}/${id}`)
      .send({ name: 'Renamed' })
      .expect(200);

    const response = await server.managerClient.post(path).send({ name });

    expect(response.body.code).toBe('duplicate_name');
  },
);

test.each([
  ['/firms', 'B-2'],
  ['/warehouses', 'A–1'],
])(
  'a colliding record of %s keeps its name in use after the other is deleted',
  async (path, name) => {
    const { id } = await findByName(path, name);
    await server.managerClient.delete(`${path}/${id}`).expect(204);

    const response = await server.managerClient.post(path).send({ name });

    expect(response.body.code).toBe('duplicate_name');
  },
);

test('a typed firm name selects the colliding firm without invisible characters', async () => {
  const firm = await findByName('/firms', 'Mavi Yapım');

  const sale = await createTestSale(server, {
    newFirmName: 'Mavi Yapım\u200c',
  });

  expect(sale.firmId).toBe(firm.id);
});

test('the amount of a colliding invoice can be corrected', async () => {
  const { saleId } = await findCollidingInvoice();

  const response = await server.managerClient
    .patch(`/sales/${saleId}/invoice`)
    .send({ amount: '360' });

  expect(response.status).toBe(200);
  expect(await findCollidingInvoice()).toMatchObject({ amount: '360.00' });
});

test('a colliding invoice keeps its number in use after the other is renumbered', async () => {
  const { saleId } = (await fetchItems('/invoices')).find(
    invoice => invoice.invoiceNo === 'INV-8',
  );
  await server.managerClient
    .patch(`/sales/${saleId}/invoice`)
    .send({ invoiceNo: 'INV-9' })
    .expect(200);

  const response = await server.managerClient
    .patch(`/sales/${saleId}/invoice`)
    .send({ invoiceNo: 'INV-8' });

  expect(response.body.fieldErrors).toEqual({ invoiceNo: 'duplicate' });
});

test.each([
  ['staff', 'Test Staff'],
  ['staff-2', 'Numbered'],
  ['staff-3', 'Colliding'],
  ['user-2', 'Blank'],
])('the username %s signs in the account %j', async (username, displayName) => {
  const response = await server.anonymousClient
    .post('/auth/login')
    .send({ username, password: TEST_PASSWORD });

  expect(response.body.user).toMatchObject({ username, displayName });
});
