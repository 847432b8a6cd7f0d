import { randomUUID } from 'node:crypto';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const [GLASSES, CAPE, LAMP] = [
  { id: randomUUID(), itemName: 'Glass', quantity: 10, unitPrice: '5' },
  { id: randomUUID(), itemName: 'Cape', quantity: 2, unitPrice: '150' },
  { id: randomUUID(), itemName: 'Lamp', quantity: 1, unitPrice: '99' },
];
const ALL_OK = [GLASSES, CAPE, LAMP].map(line => buildInput(line));

/** The line is fully back and ok, unless fields says otherwise. */
function buildInput(saleLine, fields = {}) {
  return {
    saleLineId: saleLine.id,
    returnedQty: saleLine.quantity,
    condition: 'ok',
    ...fields,
  };
}

function createRental(status = 'OnRent') {
  return createTestSale(server, { status, lines: [GLASSES, CAPE, LAMP] });
}

async function saveCheck(sale, lines) {
  const response = await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines });
  return response.body;
}

test('a check with a condition on every line moves the sale to Returned', async () => {
  const sale = await createRental();

  const body = await saveCheck(sale, [
    buildInput(GLASSES),
    buildInput(CAPE, { condition: 'damaged', note: 'Torn hem' }),
    buildInput(LAMP, { condition: 'missing' }),
  ]);

  expect(body).toMatchObject({
    status: 'Returned',
    returnedAt: expect.any(String),
    returnCheck: {
      complete: true,
      checkedByName: 'Test Staff',
      lines: [
        { returnedQty: 10, damagedQty: 0, missingQty: 0 },
        { returnedQty: 2, damagedQty: 2, missingQty: 0 },
        { returnedQty: 0, damagedQty: 0, missingQty: 1 },
      ],
    },
  });
});

test('of ten glasses, two broken and one lost are stored with the note and photo', async () => {
  const sale = await createRental();
  const input = buildInput(GLASSES, {
    condition: 'damaged',
    returnedQty: 9,
    damagedQty: 2,
    note: 'Kırık',
    photoKey: await uploadTestPhoto(server),
  });

  const body = await saveCheck(sale, [input]);

  expect(body.returnCheck.lines).toEqual([
    { ...input, missingQty: 1, additionalPhotoKeys: null, version: 1 },
  ]);
});

test('two lines today and one tomorrow give OnRent, then Returned with all three', async () => {
  await setServerTime(server, '2027-02-10T09:00Z');
  const sale = await createRental();

  const firstBody = await saveCheck(sale, ALL_OK.slice(1));
  await setServerTime(server, '2027-02-11T09:00Z');
  const secondBody = await saveCheck(sale, ALL_OK.slice(0, 1));

  expect(firstBody).toMatchObject({ status: 'OnRent', returnedAt: null });
  expect(secondBody).toMatchObject({
    status: 'Returned',
    returnedAt: expect.stringMatching(/^2027-02-11/),
    returnCheck: { lines: ALL_OK },
  });
});

test('a line whose rest is still out keeps the sale OnRent', async () => {
  const sale = await createRental();

  const body = await saveCheck(sale, [
    buildInput(GLASSES, { condition: null, returnedQty: 4 }),
    ...ALL_OK.slice(1),
  ]);

  expect(body).toMatchObject({
    status: 'OnRent',
    returnCheck: { complete: false },
  });
});

test('a line can be reset while the check is incomplete', async () => {
  const sale = await createRental();
  await saveCheck(sale, [buildInput(CAPE)]);

  const body = await saveCheck(sale, [
    buildInput(CAPE, { condition: null, returnedQty: 0, expectedVersion: 1 }),
  ]);

  expect(body.returnCheck.lines).toMatchObject([
    { condition: null, returnedQty: 0, version: 2 },
  ]);
});

test('a missing item that turns up corrects the line and keeps the return time', async () => {
  const sale = await createRental();
  const { returnedAt } = await saveCheck(sale, [
    buildInput(GLASSES, { condition: 'missing' }),
    ...ALL_OK.slice(1),
  ]);

  const body = await saveCheck(sale, [
    buildInput(GLASSES, { expectedVersion: 1 }),
  ]);

  expect(body).toMatchObject({
    status: 'Returned',
    returnedAt,
    returnCheck: { lines: ALL_OK },
  });
});

test('resetting a line of a complete check makes the sale outstanding and keeps its status', async () => {
  const sale = await createRental('Returned');

  const body = await saveCheck(sale, [
    buildInput(CAPE, { condition: null, returnedQty: 0, expectedVersion: 1 }),
  ]);

  expect(body).toMatchObject({
    status: 'Returned',
    returnedAt: null,
    returnCheck: { complete: false },
  });
});

test.each([
  ['prepaid', 'Invoiced', ['Invoiced', 'OnRent']],
  ['cancelled', 'Cancelled', ['OnRent', 'Cancelled']],
])('a %s rental is checked in and stays %s', async (_kind, status, steps) => {
  const sale = await createRental('Approved');
  for (const step of steps) {
    await advanceSale(server, sale, step);
  }

  const body = await saveCheck(sale, ALL_OK);

  expect(body).toMatchObject({ status, returnedAt: expect.any(String) });
});

test.each([
  ['note', 'damage_note_required', { condition: 'damaged', note: ' ' }],
  ['note', 'note_too_long', { note: 'a'.repeat(2001) }],
  ['returnedQty', 'returned_exceeds_sent', { returnedQty: 3 }],
  ['returnedQty', 'returned_required', { returnedQty: 0 }],
  ['returnedQty', 'invalid', { returnedQty: -1 }],
  ['damagedQty', 'invalid_damaged_quantity', { damagedQty: 1 }],
  ['condition', 'invalid', { condition: 'lost' }],
  ['expectedVersion', 'invalid', { expectedVersion: 2 ** 31 }],
  ['saleLineId', 'unknown_reference', { saleLineId: randomUUID() }],
  ['photoKey', 'unknown_reference', { photoKey: randomUUID() }],
])(
  'a bad %s rejects the whole save with %s',
  async (field, expectedCode, fields) => {
    const sale = await createRental();

    const body = await saveCheck(sale, [
      buildInput(GLASSES),
      buildInput(CAPE, fields),
    ]);

    expect(body.fieldErrors).toEqual({ [`lines.1.${field}`]: expectedCode });
    expect(await fetchSale(server, sale.id)).toEqual(sale);
  },
);

test('a rejection names every invalid line', async () => {
  const sale = await createRental();

  const body = await saveCheck(sale, [
    buildInput(GLASSES, { condition: 'damaged' }),
    buildInput(CAPE, { returnedQty: 3 }),
  ]);

  expect(body.fieldErrors).toEqual({
    'lines.0.note': 'damage_note_required',
    'lines.1.returnedQty': 'returned_exceeds_sent',
  });
});

test.each([
  [0, 'required'],
  [2, 'duplicate'],
  [2001, 'too_many_lines'],
])(
  'a save with %i copies of one line is rejected with %s',
  async (lineCount, expectedCode) => {
    const sale = await createRental();

    const body = await saveCheck(sale, Array(lineCount).fill(buildInput(CAPE)));

    expect(body.fieldErrors).toEqual({ lines: expectedCode });
  },
);
