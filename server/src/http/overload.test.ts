import { randomUUID } from 'node:crypto';

import {
  createPdfBytes,
  createPhotoBytes,
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { runTransaction } from '../db/transaction';
import { lockSale } from '../features/sales/repository';

const { signal } = new AbortController();

const server = setUpTestServer();

/** Sends requestCount requests without waiting for their responses. */
function startRequests(requestCount, createRequest) {
  const requests = Array.from({ length: requestCount }, () => createRequest());
  requests.forEach(request => request.catch(() => undefined));
  return requests;
}

function addLine(sale) {
  return server.staffClient
    .post(`/sales/${sale.id}/lines`)
    .set('Idempotency-Key', randomUUID())
    .send({ itemName: 'Cape', quantity: 1, unitPrice: '10' });
}

describe('30 writes that wait for a locked sale', () => {
  /** Calls whileBlocked with the waiting requests, and then releases the lock. */
  function blockWrites(sale, whileBlocked) {
    const { pool, queues } = server.context;
    return runTransaction(pool, async client => {
      await lockSale(client, sale.id);
      const requests = startRequests(30, () => addLine(sale));
      await waitUntil(() => queues.recordWrites.getSize(sale.id) === 30);
      await whileBlocked(requests);
    }).finally(() =>
      waitUntil(() => queues.recordWrites.getSize(sale.id) === 0),
    );
  }

  test('do not block the sales list', async () => {
    const sale = await createTestSale(server);

    await blockWrites(sale, () => server.staffClient.get('/sales').expect(200));
  });

  test('do not block a write to another sale', async () => {
    const sale = await createTestSale(server);
    const otherSale = await createTestSale(server);

    await blockWrites(sale, () => addLine(otherSale).expect(201));
  });

  test('are all applied once the lock is released', async () => {
    const sale = await createTestSale(server, { lines: [] });

    await blockWrites(sale, () => undefined);

    expect((await fetchSale(server, sale.id)).lineCount).toBe(30);
  });

  test('are dropped when their clients disconnect, except the two that had begun', async () => {
    const sale = await createTestSale(server, { lines: [] });

    await blockWrites(sale, requests => {
      requests.forEach(request => request.abort());
      return waitUntil(
        () => server.context.queues.recordWrites.getSize(sale.id) === 2,
      );
    });

    expect((await fetchSale(server, sale.id)).lineCount).toBe(2);
  });
});

test('writes that wait for a locked table do not block the sales list', async () => {
  const { pool, queues } = server.context;

  await runTransaction(pool, async client => {
    await client.query('LOCK TABLE firms IN SHARE MODE');
    startRequests(30, () =>
      server.managerClient.post('/firms').send({ name: randomUUID() }),
    );
    await waitUntil(() => queues.writes.size === 30);

    await server.staffClient.get('/sales').expect(200);
  });
});

test('a request gets server_busy while 500 queries wait for a connection', async () => {
  jest.spyOn(server.context.pool, 'waitingCount', 'get').mockReturnValue(500);

  await server.staffClient.get('/sales').expect(503, {
    code: 'server_busy',
    message: 'The database queue is full; retry later',
  });
});

describe('with a full suggestion queue', () => {
  let photoKey;
  let requests;
  let suggestItems;
  let finishLookups;

  function requestSuggestion() {
    return server.staffClient.post('/suggest/item-name').send({ photoKey });
  }

  beforeEach(async () => {
    photoKey = await uploadTestPhoto(server);
    const lookup = new Promise<[]>(resolve => {
      finishLookups = () => resolve([]);
    });
    suggestItems = jest
      .spyOn(server.context.suggestionService, 'suggestItems')
      .mockReturnValue(lookup);
    requests = startRequests(36, requestSuggestion);
    await waitUntil(() => server.context.queues.suggestions.size === 36);
  });

  afterEach(() => finishLookups());

  test('another request gets server_busy', async () => {
    await requestSuggestion().expect(503, {
      code: 'server_busy',
      message: 'The suggestion queue is full; retry later',
    });
  });

  test('abandoned requests are never looked up', async () => {
    requests.forEach(request => request.abort());
    await waitUntil(() => server.context.queues.suggestions.size === 4);
    finishLookups();

    await requestSuggestion().expect(200);

    expect(suggestItems).toHaveBeenCalledTimes(5);
  });
});

describe('with a full queue of large photos', () => {
  let largePhoto;

  function uploadPhoto(content) {
    return server.staffClient
      .post('/media')
      .attach('file', content, 'photo.jpg');
  }

  beforeEach(async () => {
    const queue = server.context.queues.largePhotoDecodes;
    largePhoto = await createPhotoBytes({ width: 3000, height: 2000 });
    await queue.acquireSlot(signal);
    startRequests(7, () => uploadPhoto(largePhoto));
    await waitUntil(() => queue.size === 8);
  });

  afterEach(() => server.context.queues.largePhotoDecodes.releaseSlot());

  test('another large photo gets server_busy', async () => {
    await uploadPhoto(largePhoto).expect(503, {
      code: 'server_busy',
      message: 'The large photo queue is full; retry later',
    });
  });

  test('a photo from the app is stored', async () => {
    await uploadPhoto(
      await createPhotoBytes({ width: 1600, height: 1200 }),
    ).expect(201);
  });
});

test('finished and failed transfers release their slots', async () => {
  const key = await uploadTestPdf(server);
  for (let index = 0; index < 20; index++) {
    await server.staffClient
      .post('/media')
      .attach('photo', createPdfBytes(), 'invoice.pdf')
      .expect(400);
    await server.staffClient.get(`/media/${key}`).expect(200);
  }
});
