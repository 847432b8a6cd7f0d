import { readUserQueueSummaries } from '@kulis/app/src/features/session/userQueueSummaries';
import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import {
  launchOfflinePhone,
  launchPhone,
  type TestPhone,
} from './support/TestPhone';

const server = setUpTestServer();

async function switchUser(phone: TestPhone, username: string) {
  await phone.app.signOut();
  phone.setOnline(true);
  await phone.app.signIn(username);
}

async function queueSaleOffline() {
  const phone = await launchOfflinePhone(server, 'manager');
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  await phone.saveOperation(creation);
  return { phone, saleId: creation.saleId };
}

test('the next user neither sees nor sends the previous queue', async () => {
  const { phone } = await queueSaleOffline();

  await switchUser(phone, 'staff');
  await phone.restartApp();

  expect(phone.getWrites()).toEqual([]);
  expect(phone.countRequests('POST', '/sales')).toBe(0);
});

test('a queue is sent as its author when the author signs in again', async () => {
  const { phone } = await queueSaleOffline();
  await switchUser(phone, 'staff');

  await switchUser(phone, 'manager');
  await phone.sendQueue();

  expect((await server.staffClient.get('/sales')).body.items).toMatchObject([
    { createdBy: server.manager.id },
  ]);
});

test('the next user does not see the previous drafts', async () => {
  const phone = await launchPhone(server, 'manager');
  await phone.services.draftStore.changeDrafts({
    form: { value: 'Salaries', mediaKeys: [] },
  });

  await switchUser(phone, 'staff');

  expect(phone.getState().drafts).toEqual({});
});

test('the next user does not see the previous cache', async () => {
  const phone = await launchPhone(server, 'manager');
  phone.services.queryClient.setQueryData(['summary'], { netAmount: '9.00' });

  await switchUser(phone, 'staff');

  expect(
    phone.services.queryClient.getQueriesData({ queryKey: ['summary'] }),
  ).toEqual([]);
});

test('a request of the previous user is never sent with the next user’s token', async () => {
  const phone = await launchPhone(server, 'staff');
  const { api } = phone.services;
  await switchUser(phone, 'manager');

  await expect(api.getJson('/expenses')).rejects.toMatchObject({ status: 401 });
});

test('a save that finishes after the switch stays with its author', async () => {
  const { phone, saleId } = await queueSaleOffline();
  const { writeQueue } = phone.services;
  await switchUser(phone, 'staff');

  await writeQueue.enqueueWrite({
    operation: buildLineAddition(saleId),
    subject: 'Top hat',
  });

  expect(phone.getWrites()).toEqual([]);
  expect(await readUserQueueSummaries(phone.app.appServices)).toMatchObject([
    { displayName: 'Test Manager', changeCount: 2 },
  ]);
});

test('a user whose writes were all sent is not listed as waiting', async () => {
  const { phone } = await queueSaleOffline();
  await phone.sendQueue();

  await phone.app.appServices.sessionManager.signOut();

  expect(await readUserQueueSummaries(phone.app.appServices)).toEqual([]);
});

test('sign-out revokes the session even when its stored tokens cannot be deleted', async () => {
  const phone = await launchPhone(server);
  phone.device.secureStorage.removeItem = () =>
    Promise.reject(new Error('Keychain is unavailable'));

  await expect(phone.app.signOut()).rejects.toThrow('Keychain is unavailable');

  await waitUntil(() => phone.countRequests('POST', '/auth/logout') > 0);
  expect(phone.countRequests('POST', '/auth/logout')).toBe(1);
});
