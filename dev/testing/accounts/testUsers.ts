import supertest from 'supertest';

import type { User } from '@kulis/domain';
import type { ServerContext } from '@kulis/server/src/context';
import { runTransaction } from '@kulis/server/src/db/transaction';
import { hashPassword } from '@kulis/server/src/features/accounts/passwords';
import { startSession } from '@kulis/server/src/features/accounts/sessionService';
import {
  insertUser,
  type NewUser,
} from '@kulis/server/src/features/accounts/userRepository';

export const TEST_PASSWORD = 'test-password';

export type TestClient = supertest.Agent;

export interface TestClients {
  staff: User;
  manager: User;
  anonymousClient: TestClient;
  staffClient: TestClient;
  managerClient: TestClient;
}

interface ServerAddress {
  context: Pick<ServerContext, 'pool' | 'clock'>;
  url: string;
}

let passwordHash: Promise<string> | undefined;

export async function createTestUser(
  { context }: ServerAddress,
  user: Partial<NewUser> & { username: string },
): Promise<User> {
  passwordHash ??= hashPassword(TEST_PASSWORD);
  return insertUser(context.pool, {
    displayName: user.username,
    isManager: false,
    mustChangePassword: false,
    passwordHash: await passwordHash,
    ...user,
  });
}

/** The client's access token expires 15 minutes after the current time of the server's clock. */
export async function createTestClient(
  { context, url }: ServerAddress,
  user: User,
): Promise<TestClient> {
  const session = await runTransaction(context.pool, client =>
    startSession(client, user, context.clock.getNow()),
  );
  return supertest.agent(url).auth(session.accessToken, { type: 'bearer' });
}

/** Creates the accounts "staff" and "manager", each with a signed-in client. */
export async function createTestClients(
  server: ServerAddress,
): Promise<TestClients> {
  const staff = await createTestUser(server, {
    username: 'staff',
    displayName: 'Test Staff',
  });
  const manager = await createTestUser(server, {
    username: 'manager',
    displayName: 'Test Manager',
    isManager: true,
  });
  return {
    staff,
    manager,
    anonymousClient: supertest.agent(server.url),
    staffClient: await createTestClient(server, staff),
    managerClient: await createTestClient(server, manager),
  };
}
