import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

test.each(['get', 'head'])(
  '%s /health returns 204 without a token',
  async method => {
    await server.anonymousClient[method]('/health').expect(204);
  },
);
