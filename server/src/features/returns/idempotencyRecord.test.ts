import { randomUUID } from 'node:crypto';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const KEY = randomUUID();
const LINES = ['Glass', 'Cape', 'Lamp'].map(itemName => ({
  id: randomUUID(),
  itemName,
  quantity: 3,
  unitPrice: '5',
}));
const [GLASS, CAPE, LAMP] = LINES;

const server = setUpTestServer();
let sale;

beforeEach(async () => {
  sale = await createTestSale(server, { status: 'OnRent', lines: LINES });
  await saveLine(GLASS, { returnedQty: 1 });
  await saveLine(LAMP, { returnedQty: 1 });
});

async function saveLine(saleLine, fields, key = randomUUID()) {
  const response = await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .set('Idempotency-Key', key)
    .send({ lines: [{ saleLineId: saleLine.id, condition: null, ...fields }] })
    .expect(200);
  return response.body;
}

test('the idempotency record of a one-line save holds only that line', async () => {
  await saveLine(CAPE, { returnedQty: 2 }, KEY);

  const { rows } = await server.context.pool.query(
    "SELECT response_body #> '{returnCheck,lines}' AS lines FROM idempotency_records WHERE key = $1",
    [KEY],
  );

  expect(rows[0].lines).toMatchObject([{ saleLineId: CAPE.id }]);
});

test('a replay returns the whole check, as the first response did', async () => {
  const firstBody = await saveLine(CAPE, { returnedQty: 2 }, KEY);

  const replayedBody = await saveLine(CAPE, { returnedQty: 2 }, KEY);

  expect(replayedBody.returnCheck.lines).toHaveLength(3);
  expect(replayedBody).toEqual(firstBody);
});

test('a replay after corrections returns its own line as saved and the other lines as stored', async () => {
  await saveLine(CAPE, { returnedQty: 2 }, KEY);
  await saveLine(CAPE, { returnedQty: 1, expectedVersion: 1 });
  await saveLine(LAMP, { returnedQty: 2, expectedVersion: 1 });

  const replayedBody = await saveLine(CAPE, { returnedQty: 2 }, KEY);

  expect(replayedBody.returnCheck.lines).toMatchObject([
    { returnedQty: 1, version: 1 },
    { returnedQty: 2, version: 1 },
    { returnedQty: 2, version: 2 },
  ]);
});
