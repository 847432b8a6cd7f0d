import {
  readReleasedEntries,
  setUpUpgradedServer,
} from '@kulis/dev/testing/releases/releasedData';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';

const server = setUpUpgradedServer();

test('an upgraded database answers with every value that the release returned', async () => {
  const expectedBodies = {};
  const bodies = {};

  for (const [path, body] of readReleasedEntries('responses.tsv')) {
    expectedBodies[path] = JSON.parse(body);
    bodies[path] = (await server.managerClient.get(path)).body;
  }

  expect(bodies).toMatchObject(expectedBodies);
});

test('every released media file is served', async () => {
  const { rows } = await server.context.pool.query('SELECT key FROM media');

  const responses = await Promise.all(
    rows.map(({ key }) => server.managerClient.get(`/media/${key}`)),
  );

  expect(responses.map(response => response.status)).toEqual(
    Array(24).fill(200),
  );
});

test('sale numbers continue after those of the release', async () => {
  const sale = await createTestSale(server);

  expect(sale.saleNumber).toBe(10);
});
