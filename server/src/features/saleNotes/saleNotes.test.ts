import { randomUUID } from 'node:crypto';

import { getDeletionValues, SALE_STATUSES } from '@kulis/domain';
import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function addNote(
  sale,
  body = { text: 'Worn hem' },
  client = server.staffClient,
) {
  return client.post(`/sales/${sale.id}/notes`).send(body);
}

async function createNotePath(authorClient) {
  const sale = await createTestSale(server);
  const { body } = await addNote(sale, { text: 'Worn hem' }, authorClient);
  return { sale, notePath: `/sales/${sale.id}/notes/${body.note.id}` };
}

test.each(SALE_STATUSES)(
  'a %s sale takes a note and keeps its status',
  async status => {
    const sale = await createTestSale(server, { status });

    await addNote(sale).expect(201);

    expect(await fetchSale(server, sale.id)).toMatchObject({
      status,
      isQuoteOutdated: false,
      version: sale.version + 1,
      notes: [{ text: 'Worn hem', photoKeys: [], authorName: 'Test Staff' }],
    });
  },
);

test('a note that arrives a day late keeps its time and its position', async () => {
  const sale = await createTestSale(server);
  const nowMs = server.context.clock.getNow().getTime();
  const occurredAt = new Date(nowMs - 86_400_000).toISOString();
  await addNote(sale, { text: 'Today' });

  await addNote(sale, { text: 'Yesterday', occurredAt });

  expect((await fetchSale(server, sale.id)).notes).toMatchObject([
    { text: 'Yesterday', createdAt: occurredAt },
    { text: 'Today' },
  ]);
});

test('a note can consist of photos alone', async () => {
  const photoKeys = [
    await uploadTestPhoto(server),
    await uploadTestPhoto(server),
  ];
  const sale = await createTestSale(server);

  await addNote(sale, { photoKeys });

  expect((await fetchSale(server, sale.id)).notes).toMatchObject([
    { text: null, photoKeys },
  ]);
});

test('a blank note is rejected', async () => {
  const { body } = await addNote(await createTestSale(server), { text: ' ' });

  expect(body.fieldErrors).toEqual({ text: 'required' });
});

test('each key that is not a stored photo is named', async () => {
  const photoKeys = [randomUUID(), await uploadTestPdf(server)];

  const { body } = await addNote(await createTestSale(server), { photoKeys });

  expect(body.fieldErrors).toEqual({
    'photoKeys.0': 'unknown_reference',
    'photoKeys.1': 'unknown_reference',
  });
});

test.each([
  ['staff', 'staff', 200],
  ['manager', 'staff', 200],
  ['staff', 'manager', 403],
])('%s deleting a note of %s gets %i', async (username, authorName, status) => {
  const { notePath } = await createNotePath(server[`${authorName}Client`]);

  const response = await server[`${username}Client`].delete(notePath);

  expect(response.status).toBe(status);
});

test('the history keeps the text of a note that was deleted twice, once', async () => {
  const { sale, notePath } = await createNotePath(server.staffClient);

  await server.staffClient.delete(notePath).expect(200);
  await server.staffClient.delete(notePath).expect(200);

  const { body } = await server.staffClient.get(`/sales/${sale.id}/history`);
  expect(body.items.slice(0, 2).map(event => event.changes)).toEqual([
    [{ field: 'note', oldValue: 'Worn hem', newValue: null }],
    [{ field: 'note', oldValue: null, newValue: 'Worn hem' }],
  ]);
});

test('a Draft is not deleted by someone who has not seen its note', async () => {
  const sale = await createTestSale(server);
  await addNote(sale);

  const response = await server.managerClient
    .delete(`/sales/${sale.id}`)
    .query({
      expectedContentChecksum: getDeletionValues(sale).contentChecksum,
    });

  expect(response.body.code).toBe('record_changed');
});

test('a Draft is deleted with the notes that were seen', async () => {
  const { sale } = await createNotePath(server.staffClient);
  const { contentChecksum } = getDeletionValues(
    await fetchSale(server, sale.id),
  );

  const response = await server.managerClient
    .delete(`/sales/${sale.id}`)
    .query({ expectedContentChecksum: contentChecksum });

  expect(response.status).toBe(204);
});
