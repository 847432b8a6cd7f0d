import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dumpDatabase } from './postgresTools';

/** Fails, so that dumpDatabase reports the --dbname argument and the password that the script has received. */
const FAKE_PG_DUMP =
  '#!/bin/sh\necho "$2 PGPASSWORD=$PGPASSWORD" >&2\nexit 1\n';

let toolDirectory;

beforeAll(async () => {
  toolDirectory = await fs.mkdtemp(path.join(tmpdir(), 'kulis-tools-'));
  await fs.writeFile(path.join(toolDirectory, 'pg_dump'), FAKE_PG_DUMP, {
    mode: 0o700,
  });
  jest.replaceProperty(process, 'env', { PATH: toolDirectory });
});

afterAll(async () => {
  jest.restoreAllMocks();
  await fs.rm(toolDirectory, { recursive: true });
});

test.each([
  [
    'postgres://kulis:a%2Fb@localhost:5432/kulis',
    'postgres://kulis@localhost:5432/kulis PGPASSWORD=a/b',
  ],
  [
    'postgres://kulis:50%off@localhost/kulis',
    'postgres://kulis@localhost/kulis PGPASSWORD=50%off',
  ],
  [
    'postgres://kulis:secret@/kulis',
    'postgres://kulis@/kulis PGPASSWORD=secret',
  ],
  [
    'postgres://localhost/kulis?password=secret&user=kulis',
    'postgres://localhost/kulis?user=kulis PGPASSWORD=secret',
  ],
])(
  'the password of %s is passed only in the environment',
  async (databaseUrl, expectedOutput) => {
    await expect(
      dumpDatabase(databaseUrl, 'snapshot-id', 'database.dump'),
    ).rejects.toThrow(`pg_dump failed (1): --dbname=${expectedOutput}`);
  },
);
