import { randomUUID } from 'node:crypto';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { launchOfflinePhone } from './support/TestPhone';

const server = setUpTestServer();

async function saveOfflineNote() {
  const { id: saleId } = await createTestSale(server);
  const phone = await launchOfflinePhone(server);
  const photoKeys = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.saveOperation({
    type: 'addSaleNote',
    saleId,
    noteId: randomUUID(),
    body: { photoKeys },
  });
  return { phone, saleId, photoKeys };
}

test('a photo that is uploaded a day late keeps the time it was taken', async () => {
  const { phone, photoKeys } = await saveOfflineNote();
  const takenAt = phone.getWrites()[0].createdAt;
  server.clock.advanceMinutes(24 * 60);

  await phone.sendQueue();

  const { rows } = await server.context.pool.query(
    'SELECT taken_at, source FROM media WHERE key = $1',
    [photoKeys[0]],
  );
  expect(rows).toEqual([{ taken_at: takenAt, source: 'camera' }]);
});

test('a note is sent without a photo whose upload was discarded', async () => {
  const { phone, saleId, photoKeys } = await saveOfflineNote();
  await phone.discardFirstWrite();

  await phone.sendQueue();

  expect((await fetchSale(server, saleId)).notes).toMatchObject([
    { photoKeys: [photoKeys[1]] },
  ]);
});

test("a note's photo that the server lacks is uploaded again", async () => {
  const { phone, saleId, photoKeys } = await saveOfflineNote();
  await phone.services.writeQueue.discardWrites([photoKeys[1]]);

  await phone.sendQueue();

  expect((await fetchSale(server, saleId)).notes).toMatchObject([
    { photoKeys },
  ]);
});
