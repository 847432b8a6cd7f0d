import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let sale;
let capeOk;
let capeMissing;
let lampOk;
beforeEach(async () => {
  sale = await createTestSale(server, { status: 'OnRent' });
  capeOk = { saleLineId: sale.lines[0].id, returnedQty: 2, condition: 'ok' };
  capeMissing = { ...capeOk, returnedQty: 0, condition: 'missing' };
  lampOk = { saleLineId: sale.lines[1].id, returnedQty: 1, condition: 'ok' };
});

function saveLines(client, lines) {
  return client.patch(`/sales/${sale.id}/return-check`).send({ lines });
}

test('two people checking different lines at once complete the check', async () => {
  await Promise.all([
    saveLines(server.staffClient, [capeOk]),
    saveLines(server.managerClient, [lampOk]),
  ]);

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Returned',
    returnCheck: { lines: [capeOk, lampOk] },
  });
});

test('a stale "fully back" merges with a stored one and keeps its note and photo', async () => {
  const storedLine = {
    ...capeOk,
    note: 'In box 4',
    photoKey: await uploadTestPhoto(server),
  };
  await saveLines(server.managerClient, [storedLine]);

  const response = await saveLines(server.staffClient, [capeOk]);

  expect(response.body.returnCheck.lines).toMatchObject([
    { ...storedLine, version: 2 },
  ]);
});

test('a stale line that disagrees is rejected with the stored value', async () => {
  await saveLines(server.managerClient, [capeMissing]);

  const response = await saveLines(server.staffClient, [capeOk, lampOk]);

  expect(response.status).toBe(409);
  expect(response.body).toMatchObject({
    code: 'return_conflict',
    conflictingLines: [{ ...capeMissing, missingQty: 2, version: 1 }],
  });
});

test('a save with a conflict stores none of its lines', async () => {
  await saveLines(server.managerClient, [capeMissing]);

  await saveLines(server.staffClient, [lampOk, capeOk]);

  expect((await fetchSale(server, sale.id)).returnCheck.lines).toMatchObject([
    capeMissing,
  ]);
});

test('a conflict is resolved by resending with the stored version', async () => {
  await saveLines(server.managerClient, [capeMissing]);
  const { body: conflict } = await saveLines(server.staffClient, [capeOk]);

  const response = await saveLines(server.staffClient, [
    { ...capeOk, expectedVersion: conflict.conflictingLines[0].version },
  ]);

  expect(response.body.returnCheck.lines).toMatchObject([
    { ...capeOk, version: 2 },
  ]);
});

test('of two concurrent saves that disagree, one is rejected', async () => {
  const responses = await Promise.all([
    saveLines(server.staffClient, [capeOk]),
    saveLines(server.managerClient, [capeMissing]),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('the check names whoever saved it last', async () => {
  await saveLines(server.staffClient, [capeOk]);

  const response = await saveLines(server.managerClient, [lampOk]);

  expect(response.body.returnCheck.checkedBy).toBe(server.manager.id);
});
