import type { Test } from 'supertest';

import { TEST_PASSWORD, type TestClients } from './testUsers';

export function logIn(
  server: Pick<TestClients, 'anonymousClient'>,
  username: string,
  password = TEST_PASSWORD,
): Test {
  return server.anonymousClient
    .post('/auth/login')
    .send({ username, password });
}

export function refreshTokens(server: TestClients, refreshToken: string): Test {
  return server.anonymousClient.post('/auth/refresh').send({ refreshToken });
}

export function fetchSalesWithToken(
  server: TestClients,
  accessToken: string,
): Test {
  return server.anonymousClient
    .get('/sales')
    .auth(accessToken, { type: 'bearer' });
}
