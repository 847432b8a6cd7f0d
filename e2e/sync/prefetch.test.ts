import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchPhone, type TestPhone } from './support/TestPhone';

const server = setUpTestServer();

function getSale(phone: TestPhone, saleId: string) {
  return getCachedSale(phone.services.queryClient, saleId);
}

test('the lines and thumbnails of a sale that is out are available after an offline restart', async () => {
  const photoKey = await uploadTestPhoto(server);
  const sale = await createTestSale(server, {
    status: 'OnRent',
    lines: [{ itemName: 'Top hat', quantity: 1, unitPrice: '10.00', photoKey }],
  });
  const phone = await launchPhone(server);

  phone.setOnline(false);
  await phone.restartApp();

  expect(getSale(phone, sale.id).lines).toMatchObject([
    { itemName: 'Top hat' },
  ]);
  expect(
    await phone.services.photoLoader.loadPhotoUri(photoKey, 'thumbnail'),
  ).toContain(photoKey);
});

test('a finished sale is not prefetched', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });

  const phone = await launchPhone(server);

  expect(getSale(phone, sale.id)).toBeNull();
});

test('known items are prefetched for all firms and for the firm of an open sale', async () => {
  const sale = await createTestSale(server);

  const phone = await launchPhone(server);

  const queries = phone.services.queryClient.getQueriesData({
    queryKey: ['knownItems'],
  });
  expect(queries.map(([queryKey]) => queryKey[1])).toEqual([null, sale.firmId]);
});

test.each([
  ['manager', 1],
  ['staff', 0],
])(
  'for %s, the summary is requested %i time(s)',
  async (username, expectedCount) => {
    const phone = await launchPhone(server, username);

    expect(phone.countRequests('GET', '/summary')).toBe(expectedCount);
  },
);

test('only a changed sale is fetched again', async () => {
  const changedSale = await createTestSale(server);
  const unchangedSale = await createTestSale(server);
  const phone = await launchPhone(server);
  await advanceSale(server, changedSale, 'QuoteSent');

  await phone.updateCache();

  expect(phone.countRequests('GET', `/sales/${changedSale.id}`)).toBe(2);
  expect(phone.countRequests('GET', `/sales/${unchangedSale.id}`)).toBe(1);
});

test('a sale that a colleague has checked in is fetched one last time', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const phone = await launchPhone(server);
  await advanceSale(server, sale, 'Returned');

  await phone.updateCache();
  await phone.updateCache();

  expect(getSale(phone, sale.id).status).toBe('Returned');
  expect(phone.countRequests('GET', `/sales/${sale.id}`)).toBe(2);
});

test.each(['connectivity', 'appLifecycle'])(
  'prefetch runs again when %s returns',
  async source => {
    const phone = await launchPhone(server);
    phone.device[source].setValue(false);
    const sale = await createTestSale(server);

    phone.device[source].setValue(true);

    await waitUntil(() => getSale(phone, sale.id) !== null);
    expect(getSale(phone, sale.id).lines).toHaveLength(2);
  },
);

test('prefetch repeats while the app stays open and online', async () => {
  const phone = await launchPhone(server, 'staff', { prefetchIntervalMs: 50 });

  const sale = await createTestSale(server);

  await waitUntil(() => getSale(phone, sale.id) !== null);
  expect(getSale(phone, sale.id).lines).toHaveLength(2);
});

test('prefetch starts after the response to a request of the user', async () => {
  const phone = await launchPhone(server);
  const events = [];
  phone.device.network.interceptRequest = async ({ path }, forwardRequest) => {
    events.push(`request ${path}`);
    const response = await forwardRequest();
    events.push(`response ${path}`);
    return response;
  };

  await Promise.all([
    phone.services.api.getJson('/health'),
    phone.updateCache(),
  ]);

  expect(events.slice(0, 2)).toEqual(['request /health', 'response /health']);
  expect(events).toContain('request /sales');
});

test('a thumbnail that is already on the phone is not downloaded again', async () => {
  const photoKey = await uploadTestPhoto(server);
  const phone = await launchPhone(server);
  await phone.services.photoLoader.loadPhotoUri(photoKey, 'thumbnail');

  await phone.services.photoLoader.downloadPhoto(photoKey, 'thumbnail');

  expect(phone.countRequests('GET', `/media/${photoKey}`)).toBe(1);
});
