import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function listSales(appVersion) {
  return server.staffClient.get('/sales').set('Kulis-App-Version', appVersion);
}

test('release 1.0.0, which sends no version, is accepted', async () => {
  await server.staffClient.get('/sales').expect(200);
});

test.each([
  ['1.9.9', 426],
  ['1.10.0', 200],
  ['1.10.1', 200],
  ['2.0.0', 200],
])(
  'with the minimum 1.10.0, version %s gets %i',
  async (version, expectedStatus) => {
    server.context.minimumAppVersion = '1.10.0';

    await listSales(version).expect(expectedStatus);
  },
);

test('a request without a version counts as 1.0.0', async () => {
  server.context.minimumAppVersion = '1.1.0';

  const response = await server.staffClient.get('/sales').expect(426);

  expect(response.body).toEqual({
    code: 'app_outdated',
    message: 'Kulis-App-Version is 1.0.0; the minimum is 1.1.0',
  });
});

test('/health needs no minimum version', async () => {
  server.context.minimumAppVersion = '1.1.0';

  await server.staffClient.get('/health').expect(204);
});

test.each(['', '1.1', 'v1.1.0'])(
  'the version "%s" is malformed',
  async version => {
    const response = await listSales(version).expect(400);

    expect(response.body.code).toBe('malformed_request');
  },
);
