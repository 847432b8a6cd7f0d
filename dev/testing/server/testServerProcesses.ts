import type { Pool } from 'pg';
import { pino } from 'pino';
import supertest from 'supertest';

import { systemClock } from '@kulis/server/src/context';
import { createPool } from '@kulis/server/src/db/pool';

import {
  type ServerProcess,
  startServerProcess,
} from '../../server/serverProcess';
import {
  createTestClient,
  createTestClients,
  type TestClients,
} from '../accounts/testUsers';
import { createTestStorage, type TestStorage } from './testStorage';

/** The application_name of the database connections of the server processes. */
export const SERVER_APPLICATION_NAME = 'kulis_test_server';

export interface TestServerProcess extends ServerProcess, TestClients {
  logLines: string[];
}

export interface TestDeployment {
  storage: TestStorage;
  /** The test's own connections to the database. */
  pool: Pool;
  startServer(environment?: NodeJS.ProcessEnv): Promise<TestServerProcess>;
}

/** Registers jest hooks that give every test a database and a media directory, and kill the servers that it starts. */
export function setUpTestDeployment(): TestDeployment {
  const deployment = { startServer } as TestDeployment;
  const serverProcesses: ServerProcess[] = [];
  let users: Pick<TestClients, 'staff' | 'manager'> | undefined;

  async function startServer(
    environment?: NodeJS.ProcessEnv,
  ): Promise<TestServerProcess> {
    const logLines: string[] = [];
    const serverProcess = await startServerProcess({
      ...deployment.storage,
      suggestions: 'stub',
      environment: { PGAPPNAME: SERVER_APPLICATION_NAME, ...environment },
      onLogLine: line => logLines.push(line),
    });
    serverProcesses.push(serverProcess);

    const address = {
      url: serverProcess.url,
      context: { pool: deployment.pool, clock: systemClock },
    };
    users ??= await createTestClients(address);
    return {
      ...serverProcess,
      ...users,
      logLines,
      anonymousClient: supertest.agent(serverProcess.url),
      staffClient: await createTestClient(address, users.staff),
      managerClient: await createTestClient(address, users.manager),
    };
  }

  beforeEach(async () => {
    users = undefined;
    deployment.storage = await createTestStorage();
    deployment.pool = createPool(
      deployment.storage.databaseUrl,
      pino({ level: 'error' }),
    );
  });
  afterEach(async () => {
    await Promise.all(
      serverProcesses.splice(0).map(server => server.stop('SIGKILL')),
    );
    await deployment.pool.end();
    await deployment.storage.remove();
  });
  return deployment;
}
