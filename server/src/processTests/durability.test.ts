import { hash, randomUUID } from 'node:crypto';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  interruptRequest,
  terminateServerConnections,
} from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestDeployment } from '@kulis/dev/testing/server/testServerProcesses';

const PHONE_COUNT = 4;
const ITEMS_PER_PHONE = 15;
const WRITES_BETWEEN_FAULTS = 25;
const MAX_ATTEMPT_COUNT = 20;

const deployment = setUpTestDeployment();
let server;

beforeEach(async () => {
  server = await deployment.startServer();
});

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await deployment.startServer();
}

/**
 * Adds photos and their lines from several phones while injecting faults. Like the app, it repeats a write until
 * it is acknowledged and never afterwards, so a lost acknowledged write stays lost. Returns the failed statuses.
 */
async function addItemsUnderFaults(sale, photo, injectFault) {
  const failureStatuses = new Set();
  let acknowledgedCount = 0;
  let faultInProgress = Promise.resolve();

  async function sendUntilAcknowledged(createRequest) {
    const key = randomUUID();
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const { status } = await createRequest()
        .set('Idempotency-Key', key)
        .catch(() => ({ status: 'network error' }));
      if (status === 201) {
        acknowledgedCount += 1;
        if (acknowledgedCount % WRITES_BETWEEN_FAULTS === 0) {
          faultInProgress = injectFault();
        }
        return key;
      }
      failureStatuses.add(status);
      await faultInProgress;
    }
    throw new Error(`Write ${key} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  async function addItems() {
    for (let index = 0; index < ITEMS_PER_PHONE; index++) {
      const photoKey = await sendUntilAcknowledged(() =>
        server.staffClient.post('/media').attach('file', photo, 'photo.jpg'),
      );
      const line = {
        itemName: 'Lamp',
        quantity: 1,
        unitPrice: '1.01',
        photoKey,
      };
      await sendUntilAcknowledged(() =>
        server.staffClient.post(`/sales/${sale.id}/lines`).send(line),
      );
    }
  }

  await Promise.all(Array.from({ length: PHONE_COUNT }, addItems));
  await faultInProgress;
  return [...failureStatuses];
}

async function expectEveryMediaRowToHaveItsFiles() {
  const { rows } = await deployment.pool.query(
    'SELECT key, content_hash FROM media',
  );
  expect(rows).toHaveLength(60);
  for (const row of rows) {
    const response = await server.staffClient
      .get(`/media/${row.key}`)
      .expect(200);
    expect(hash('sha256', response.body)).toBe(
      row.content_hash.toString('hex'),
    );
    await server.staffClient
      .get(`/media/${row.key}?size=thumbnail`)
      .expect(200);
  }
}

test.each([
  ['SIGKILL', killAndRestartServer, 'network error'],
  [
    'dropping database connections',
    () => terminateServerConnections(deployment.pool),
    503,
  ],
])(
  '%s during writes and uploads loses and duplicates nothing',
  async (_title, injectFault, failureStatus) => {
    const sale = await createTestSale(server, { lines: [] });

    const failureStatuses = await addItemsUnderFaults(
      sale,
      await createPhotoBytes(),
      injectFault,
    );

    expect(failureStatuses.filter(status => status !== failureStatus)).toEqual(
      [],
    );
    expect(await fetchSale(server, sale.id)).toMatchObject({
      lineCount: 60,
      quoteTotal: '60.60',
    });
    await expectEveryMediaRowToHaveItsFiles();
  },
);

test('SIGKILL inside a transaction leaves no part of the write', async () => {
  const sale = await createTestSale(server);
  const request = server.staffClient
    .post(`/sales/${sale.id}/lines`)
    .send({ itemName: 'Lamp', quantity: 1, unitPrice: '1.01' });

  // The history event is the last row that the write inserts.
  await expect(
    interruptRequest(
      deployment.pool,
      'sale_events',
      request,
      killAndRestartServer,
    ),
  ).rejects.toThrow();

  expect(await fetchSale(server, sale.id)).toEqual(sale);
});
