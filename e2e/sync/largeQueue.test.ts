import { randomUUID } from 'node:crypto';

import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import { launchOfflinePhone } from './support/TestPhone';

const server = setUpTestServer();

function buildDraftChanges(draft) {
  return Object.fromEntries(
    Array.from({ length: 1000 }, (_, index) => [`line/${index}`, draft]),
  );
}

async function launchPhoneWithDrafts() {
  const phone = await launchOfflinePhone(server);
  const drafts = buildDraftChanges({ value: 'OK', mediaKeys: [] });
  for (const [draftKey, draft] of Object.entries(drafts)) {
    await phone.services.draftStore.changeDrafts({ [draftKey]: draft });
  }
  return phone;
}

async function launchPhoneWithWrites() {
  const phone = await launchOfflinePhone(server);
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  await phone.saveOperation(creation);
  for (let index = 1; index < 1000; index += 1) {
    await phone.saveOperation(buildLineAddition(creation.saleId));
  }
  return phone;
}

test('the app starts with 1,000 stored writes', async () => {
  const phone = await launchPhoneWithWrites();

  await phone.restartApp();

  expect(phone.getWrites()).toHaveLength(1000);
});

test('the app starts with 1,000 stored drafts', async () => {
  const phone = await launchPhoneWithDrafts();

  await phone.restartApp();

  expect(Object.keys(phone.getState().drafts)).toHaveLength(1000);
});

test('a save replaces 1,000 drafts, as that of a long return check does', async () => {
  const phone = await launchPhoneWithDrafts();

  await phone.services.writeQueue.enqueueWrite(
    { operation: buildLineAddition(randomUUID()), subject: 'Top hat' },
    { drafts: buildDraftChanges(null) },
  );

  await phone.restartApp();
  expect(phone.getWrites()).toMatchObject([{ subject: 'Top hat' }]);
  expect(phone.getState().drafts).toEqual({});
});

test('1,000 writes are discarded at once', async () => {
  const phone = await launchPhoneWithWrites();

  await phone.services.writeQueue.discardWrites(
    phone.getWrites().map(write => write.id),
  );

  await phone.restartApp();
  expect(phone.getWrites()).toEqual([]);
});
