import { randomUUID } from 'node:crypto';

import { logIn } from '@kulis/dev/testing/accounts/accountRequests';
import {
  interruptRequest,
  startDatabaseProxy,
  terminateServerConnections,
} from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestDeployment } from '@kulis/dev/testing/server/testServerProcesses';

const KEY = randomUUID();
const UNAVAILABLE_BODY = {
  code: 'database_unavailable',
  message: 'The database is unavailable',
};

const deployment = setUpTestDeployment();
let proxy;
let server;

beforeEach(async () => {
  proxy = await startDatabaseProxy(deployment.storage.databaseUrl);
  server = await deployment.startServer({ DATABASE_URL: proxy.databaseUrl });
});

afterEach(() => proxy.stop());

function postFirm() {
  return server.managerClient
    .post('/firms')
    .set('Idempotency-Key', KEY)
    .send({ name: 'Işık Film' });
}

test('every kind of request gets 503 during an outage', async () => {
  await proxy.stop();

  await server.anonymousClient.get('/health').expect(503, UNAVAILABLE_BODY);
  await logIn(server, 'staff').expect(503, UNAVAILABLE_BODY);
  await server.staffClient.get('/sales').expect(503, UNAVAILABLE_BODY);
  await postFirm().expect(503, UNAVAILABLE_BODY);
});

test.each([
  ['the network drops its connection', () => proxy.stop()],
  [
    'PostgreSQL terminates its backend',
    () => terminateServerConnections(deployment.pool),
  ],
])('a write gets 503 when %s', async (_title, dropConnection) => {
  const response = await interruptRequest(
    deployment.pool,
    'firms',
    postFirm(),
    dropConnection,
  );

  expect(response.body).toEqual(UNAVAILABLE_BODY);
});

test('after the outage the same process accepts the interrupted write', async () => {
  await interruptRequest(deployment.pool, 'firms', postFirm(), proxy.stop);

  await proxy.restart();

  await postFirm().expect(201);
});

test('/health gets 503 while PostgreSQL is frozen', async () => {
  proxy.freeze();

  await server.anonymousClient.get('/health').expect(503, UNAVAILABLE_BODY);
});

test('a query on an open connection gets 503 while PostgreSQL is frozen', async () => {
  await server.staffClient.get('/sales');
  proxy.freeze();

  await server.staffClient.get('/sales').expect(503, UNAVAILABLE_BODY);
});
