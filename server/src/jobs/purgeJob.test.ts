import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  logIn,
  refreshTokens,
} from '@kulis/dev/testing/accounts/accountRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { purgeExpiredData } from './purgeJob';

const MINUTES_PER_DAY = 24 * 60;

const server = setUpTestServer();

async function purgeAfterMinutes(minuteCount) {
  server.clock.advanceMinutes(minuteCount);
  await purgeExpiredData(server.context);
}

async function countRows(table) {
  return (await server.context.pool.query(`SELECT FROM ${table}`)).rowCount;
}

test('sessions that were idle for 30 days are deleted', async () => {
  await purgeAfterMinutes(31 * MINUTES_PER_DAY);

  expect(await countRows('sessions')).toBe(0);
});

test('a session in use loses only its expired tokens', async () => {
  const login = await logIn(server, 'staff');
  server.clock.advanceMinutes(20 * MINUTES_PER_DAY);
  const refresh = await refreshTokens(server, login.body.refreshToken);

  await purgeAfterMinutes(20 * MINUTES_PER_DAY);

  expect(await countRows('token_pairs')).toBe(1);
  await refreshTokens(server, refresh.body.refreshToken).expect(200);
});

test.each([
  [14, 2],
  [15, 0],
])(
  '%i minutes after a failed login, %i rate limit rows remain',
  async (minuteCount, rowCount) => {
    await logIn(server, 'staff', 'wrong-password');

    await purgeAfterMinutes(minuteCount);

    expect(await countRows('rate_limits')).toBe(rowCount);
  },
);

test.each([
  [89, 1],
  [91, 0],
])(
  '%i days after a write, %i idempotency records remain',
  async (dayCount, rowCount) => {
    await server.managerClient
      .post('/firms')
      .set('Idempotency-Key', randomUUID())
      .send({ name: 'Işık Film' });

    await purgeAfterMinutes(dayCount * MINUTES_PER_DAY);

    expect(await countRows('idempotency_records')).toBe(rowCount);
  },
);

test.each([
  ['is kept', 23, true],
  ['is deleted', 25, false],
])(
  'a temporary media file %s after %i hours',
  async (_title, hourCount, isKept) => {
    const filePath = path.join(
      server.storage.mediaDirectory,
      'tmp',
      randomUUID(),
    );
    await writeFile(filePath, 'partial');

    await purgeAfterMinutes(hourCount * 60);

    expect(existsSync(filePath)).toBe(isKept);
  },
);
