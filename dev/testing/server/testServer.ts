import { pino } from 'pino';

import { readServerConfig } from '@kulis/server/src/config';
import {
  type RunningServer,
  type ServerDependencies,
  startServer,
} from '@kulis/server/src/startServer';

import { StubSuggestionService } from '../../server/StubSuggestionService';
import {
  createTestClient,
  createTestClients,
  type TestClients,
} from '../accounts/testUsers';
import { FakeClock } from './FakeClock';
import {
  clearDatabase,
  createTestStorage,
  type TestStorage,
} from './testStorage';

export interface TestServer extends RunningServer, TestClients {
  url: string;
  storage: TestStorage;
  clock: FakeClock;
}

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'clock'>> {
  environment?: NodeJS.ProcessEnv;
}

/** Starts a server on whatever the storage holds. */
export async function startServerOnStorage(
  storage: TestStorage,
  options: TestServerOptions = {},
): Promise<Omit<TestServer, keyof TestClients>> {
  const clock = new FakeClock();
  const config = readServerConfig({
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    PORT: '0',
    ...options.environment,
  });
  const runningServer = await startServer(config, {
    clock,
    logger: pino({ level: 'error' }),
    createSuggestionService: ({ pool }) => new StubSuggestionService(pool),
    ...options,
  });
  const url = `http://127.0.0.1:${runningServer.port}`;
  return { ...runningServer, url, storage, clock };
}

/** Empties the database and starts a server with the accounts "staff" and "manager". */
export async function startTestServer(
  storage: TestStorage,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const server = await startServerOnStorage(storage, options);
  await clearDatabase(server.context.pool);
  return { ...server, ...(await createTestClients(server)) };
}

/** Registers jest hooks that give every test a new server. The result is filled in before each test. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  let storage: TestStorage;
  beforeAll(async () => {
    storage = await createTestStorage();
  });
  beforeEach(async () => {
    Object.assign(server, await startTestServer(storage, options));
  });
  afterEach(() => server.close());
  afterAll(() => storage.remove());
  return server;
}

/** Moves the server's clock and renews the access tokens of staffClient and managerClient. */
export async function setServerTime(
  server: TestServer,
  timestamp: string,
): Promise<void> {
  server.clock.setNow(timestamp);
  server.staffClient = await createTestClient(server, server.staff);
  server.managerClient = await createTestClient(server, server.manager);
}

export function setSuggestionsFailing(
  server: TestServer,
  isFailing: boolean,
): void {
  (server.context.suggestionService as StubSuggestionService).isFailing =
    isFailing;
}
