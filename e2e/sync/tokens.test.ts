import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { injectFaults } from './support/networkFaults';
import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

test('five requests that get 401 together share one refresh', async () => {
  const phone = await launchPhone(server);
  server.clock.advanceMinutes(16);

  await Promise.all(
    Array.from({ length: 5 }, () => phone.services.api.getJson('/sales')),
  );

  expect(phone.countRequests('POST', '/auth/refresh')).toBe(1);
});

test.each(['connectionLost', 'database_unavailable'] as const)(
  'a refresh whose response is replaced by %s signs nobody out',
  async outcome => {
    const creation = buildSaleCreation(await getDefaultWarehouseId(server));
    const phone = await launchPhone(server);
    injectFaults(
      phone.device,
      [{ outcome, isDelivered: true }],
      ({ path }) => path === '/auth/refresh',
    );
    server.clock.advanceMinutes(16);
    await phone.services.api.getJson('/sales').catch(() => undefined);
    server.clock.advanceMinutes(0.25);

    await phone.saveOperation(creation);
    await phone.sendQueue();

    expect(phone.countRequests('POST', '/auth/refresh')).toBe(2);
    expect(phone.app.isSignedIn()).toBe(true);
  },
);

test('a new access token that expires before its first use signs nobody out', async () => {
  const phone = await launchPhone(server);
  server.clock.advanceMinutes(16);
  phone.device.network.interceptRequest = async (_request, forwardRequest) => {
    const response = await forwardRequest();
    server.clock.advanceMinutes(16);
    return response;
  };

  await expect(phone.services.api.getJson('/sales')).rejects.toMatchObject({
    status: 401,
  });

  expect(phone.app.isSignedIn()).toBe(true);
});

test('an expired session keeps the queue and the drafts for the next sign-in', async () => {
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(
    buildSaleCreation(await getDefaultWarehouseId(server)),
  );
  await phone.services.draftStore.changeDrafts({
    form: { value: 'Top hat', mediaKeys: [] },
  });
  server.clock.advanceMinutes(31 * 24 * 60);
  phone.setOnline(true);
  await waitUntil(() => !phone.app.isSignedIn());

  await phone.restartApp();
  await phone.app.signIn('staff');
  await phone.sendQueue();

  expect((await server.context.pool.query('SELECT FROM sales')).rowCount).toBe(
    1,
  );
  expect(phone.services.draftStore.getDraftValue('form')).toBe('Top hat');
});

test('the queue of a disabled account is sent once the account is enabled again', async () => {
  const { pool } = server.context;
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(
    buildSaleCreation(await getDefaultWarehouseId(server)),
  );
  await pool.query('UPDATE users SET active = false');
  phone.setOnline(true);
  await waitUntil(() => phone.getState().session.endReason === 'disabled');

  await pool.query('UPDATE users SET active = true');
  await phone.app.signIn('staff');
  await phone.sendQueue();

  expect((await pool.query('SELECT FROM sales')).rowCount).toBe(1);
});
