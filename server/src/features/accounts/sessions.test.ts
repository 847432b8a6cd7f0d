import {
  fetchSalesWithToken,
  logIn,
  refreshTokens,
} from '@kulis/dev/testing/accounts/accountRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  disableUser,
  enableUser,
  resetPassword,
} from './administrationService';

const MINUTES_PER_DAY = 24 * 60;

const server = setUpTestServer();

async function startStaffSession() {
  return (await logIn(server, 'staff').expect(200)).body;
}

async function rotateTokens(session) {
  return (await refreshTokens(server, session.refreshToken).expect(200)).body;
}

test.each([
  [14, 200],
  [15, 401],
])(
  'an access token that is %i minutes old gets %i',
  async (minuteCount, status) => {
    const session = await startStaffSession();

    server.clock.advanceMinutes(minuteCount);

    await fetchSalesWithToken(server, session.accessToken).expect(status);
  },
);

test('a refresh replaces an expired access token', async () => {
  const session = await startStaffSession();
  server.clock.advanceMinutes(60);

  const { accessToken } = await rotateTokens(session);

  await fetchSalesWithToken(server, accessToken).expect(200);
});

test('a refresh token stops working once its successor is used', async () => {
  const session = await startStaffSession();

  await rotateTokens(await rotateTokens(session));

  await refreshTokens(server, session.refreshToken).expect(401);
});

test('replaying a refresh token whose successor was used ends the session', async () => {
  const session = await startStaffSession();
  const latestSession = await rotateTokens(await rotateTokens(session));

  await refreshTokens(server, session.refreshToken);

  await fetchSalesWithToken(server, latestSession.accessToken).expect(401);
  await refreshTokens(server, latestSession.refreshToken).expect(401);
});

test('a replay leaves the other sessions of the user open', async () => {
  const session = await startStaffSession();
  await rotateTokens(await rotateTokens(session));

  await refreshTokens(server, session.refreshToken);

  await server.staffClient.get('/sales').expect(200);
});

test('two clients that both continue from one refresh token end the session', async () => {
  const session = await startStaffSession();
  const firstSuccessor = await rotateTokens(session);
  const secondSuccessor = await rotateTokens(session);
  const latestSession = await rotateTokens(firstSuccessor);

  await refreshTokens(server, secondSuccessor.refreshToken).expect(401);

  await refreshTokens(server, latestSession.refreshToken).expect(401);
});

test('an access token stops working once its successor is used', async () => {
  const session = await startStaffSession();

  await rotateTokens(await rotateTokens(session));

  await fetchSalesWithToken(server, session.accessToken).expect(401);
});

test('a timed-out refresh that arrives after its retry signs nobody out', async () => {
  const session = await startStaffSession();
  const retriedSession = await rotateTokens(session);

  await rotateTokens(session);

  await refreshTokens(server, retriedSession.refreshToken).expect(200);
});

test('a refresh whose response was lost can be retried after 15 seconds', async () => {
  const session = await startStaffSession();
  await rotateTokens(session);
  server.clock.advanceMinutes(0.25);

  const retriedSession = await rotateTokens(session);

  await refreshTokens(server, retriedSession.refreshToken).expect(200);
});

test('concurrent refreshes with one token all succeed', async () => {
  const { refreshToken } = await startStaffSession();

  const responses = await Promise.all(
    [1, 2, 3].map(() => refreshTokens(server, refreshToken)),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});

test.each([
  [29, 200],
  [30, 401],
])(
  'a refresh token that was idle for %i days gets %i',
  async (dayCount, status) => {
    const session = await startStaffSession();

    server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);

    await refreshTokens(server, session.refreshToken).expect(status);
  },
);

test('a session ends after 90 days even when it is in use', async () => {
  let session = await startStaffSession();
  for (const dayCount of [29, 29, 29]) {
    server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
    session = await rotateTokens(session);
  }

  server.clock.advanceMinutes(4 * MINUTES_PER_DAY);

  await refreshTokens(server, session.refreshToken).expect(401);
});

test('a refresh token is not an access token', async () => {
  const session = await startStaffSession();

  await fetchSalesWithToken(server, session.refreshToken).expect(401);
});

test('tokens are stored as SHA-256 hashes', async () => {
  const session = await startStaffSession();

  const { rowCount } = await server.context.pool.query(
    'SELECT FROM token_pairs WHERE access_token_hash = sha256($1) AND refresh_token_hash = sha256($2)',
    [session.accessToken, session.refreshToken],
  );

  expect(rowCount).toBe(1);
});

describe('logout', () => {
  let session;

  beforeEach(async () => {
    session = await startStaffSession();
    await server.anonymousClient
      .post('/auth/logout')
      .auth(session.accessToken, { type: 'bearer' })
      .send({ refreshToken: session.refreshToken })
      .expect(204);
  });

  test('invalidates both tokens of its session', async () => {
    await fetchSalesWithToken(server, session.accessToken).expect(401);
    await refreshTokens(server, session.refreshToken).expect(401);
  });

  test('leaves the other sessions of the user open', async () => {
    await server.staffClient.get('/sales').expect(200);
  });
});

test('a disabled account cannot refresh', async () => {
  const session = await startStaffSession();
  await disableUser(server.context.pool, 'staff');

  const response = await refreshTokens(server, session.refreshToken);

  expect(response.body.code).toBe('disabled');
});

test('enabling a disabled account does not restore its sessions', async () => {
  await disableUser(server.context.pool, 'staff');

  await enableUser(server.context.pool, 'staff');

  await server.staffClient.get('/sales').expect(401);
});

test('enabling an active account keeps its sessions', async () => {
  await enableUser(server.context.pool, 'staff');

  await server.staffClient.get('/sales').expect(200);
});

test('a password reset ends every session', async () => {
  await resetPassword(server.context.pool, 'staff');

  await server.staffClient.get('/sales').expect(401);
});
