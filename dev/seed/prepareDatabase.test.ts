import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SALE_STATUSES } from '@kulis/domain';
import { connectDatabase } from '@kulis/server/src/db/pool';

import {
  createTestStorage,
  type TestStorage,
} from '../testing/server/testStorage';
import { waitUntil } from '../testing/waitUntil';

const SEED_TIMEOUT_MS = 180_000;

// Runs in a child process, so that a test can kill it.
function startPreparation(storage: TestStorage, { shouldReset = false } = {}) {
  const databaseName = new URL(storage.databaseUrl).pathname.slice(1);
  const parameters = [{ ...storage, databaseName }, { shouldReset }];
  const script = `require('./prepareDatabase').prepareDatabase(...${JSON.stringify(parameters)})`;
  return promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    { cwd: __dirname },
  );
}

async function selectRows(storage: TestStorage, statement: string) {
  const client = await connectDatabase(storage.databaseUrl);
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

describe('after an interrupted seed and a second start', () => {
  let storage: TestStorage;

  beforeAll(async () => {
    storage = await createTestStorage();
    const interruptedRun = startPreparation(storage);
    await waitUntil(
      async () => (await selectRows(storage, 'SELECT FROM firms')).length > 0,
    );
    interruptedRun.child.kill('SIGKILL');
    await Promise.allSettled([interruptedRun]);
    await startPreparation(storage);
  }, SEED_TIMEOUT_MS);

  afterAll(() => storage.remove());

  test('every firm exists once', async () => {
    expect(await selectRows(storage, 'SELECT FROM firms')).toHaveLength(12);
  });

  test('the sales cover every status', async () => {
    const rows = await selectRows(storage, 'SELECT status FROM sales');

    expect(new Set(rows.map(row => row.status))).toEqual(
      new Set(SALE_STATUSES),
    );
  });

  test('the sales span a year', async () => {
    const months = await selectRows(
      storage,
      "SELECT DISTINCT date_trunc('month', delivery_date) FROM sales",
    );

    expect(months.length).toBeGreaterThan(12);
  });

  test('a third start keeps the data', async () => {
    const statement = 'SELECT id FROM sales ORDER BY id';
    const expectedSales = await selectRows(storage, statement);

    await startPreparation(storage);

    expect(await selectRows(storage, statement)).toEqual(expectedSales);
  });

  test('a start without the media directory names the remedy', async () => {
    const mediaDirectory = `${storage.mediaDirectory}-missing`;

    await expect(
      startPreparation({ ...storage, mediaDirectory }),
    ).rejects.toThrow('npm run dev -- --reset');
  });
});

describe('in a database that holds other data', () => {
  let storage: TestStorage;

  beforeAll(async () => {
    storage = await createTestStorage();
    await selectRows(storage, 'CREATE TABLE orders AS SELECT 7 AS id');
  });

  afterAll(() => storage.remove());

  test('a reset deletes nothing', async () => {
    await startPreparation(storage, { shouldReset: true });

    expect(await selectRows(storage, 'TABLE orders')).toEqual([{ id: 7 }]);
  });
});
