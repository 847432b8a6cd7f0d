import { randomUUID } from 'node:crypto';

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

const PERIOD = { deliveryDate: '2027-02-01', returnDueDate: '2027-02-25' };
const LINE = { itemName: 'Storage', quantity: 1, unitPrice: '50.00' };

let rental;
beforeEach(async () => {
  await setServerTime(server, '2027-02-20T09:00:00Z');
  rental = await createTestSale(server, { status: 'OnRent', ...PERIOD });
});

function createFollowUp(kind, options) {
  return createTestSale(server, {
    ...PERIOD,
    followUp: { parentSaleId: rental.id, kind },
    ...options,
  });
}

function postExtension(client, body) {
  return client
    .post(`/sales/${rental.id}/extension`)
    .send({ returnDueDate: '2027-03-10', amount: '100', ...body });
}

function approveExtension(body = {}) {
  return postExtension(server.managerClient, { isApproved: true, ...body });
}

async function createExtension(body = {}) {
  const id = randomUUID();
  await approveExtension({ id, ...body }).expect(200);
  return fetchSale(server, id);
}

async function requestExtension(body = {}) {
  const response = await postExtension(server.staffClient, body).expect(200);
  return response.body.sales.at(-1);
}

async function fetchDueDate(sale = rental) {
  return (await fetchSale(server, sale.id)).returnDueDate;
}

async function fetchFollowUps() {
  return (await fetchSale(server, rental.id)).followUpSales;
}

test('the amount is booked as a linked sale with one service line', async () => {
  const extension = await createExtension({ language: 'en' });

  expect(extension).toMatchObject({
    status: 'Approved',
    followUpKind: 'Extension',
    approvedAmount: '100.00',
    deliveryDate: '2027-02-26',
    lines: [
      {
        itemName: '13-day extension (25 Feb 2027 – 10 Mar 2027)',
        isService: true,
      },
    ],
  });
});

test('two extensions move the due date and keep the amount and the period of the rental', async () => {
  await approveExtension();

  await approveExtension({ returnDueDate: '2027-03-20' });

  expect(await fetchSale(server, rental.id)).toMatchObject({
    returnDueDate: '2027-03-20',
    originalDueDate: '2027-02-25',
    approvedAmount: '350.00',
  });
});

test.each([
  ['that are out', { status: 'OnRent' }, '2027-03-10'],
  [
    'without a due date',
    { status: 'OnRent', returnDueDate: null },
    '2027-03-10',
  ],
  [
    'that are due later',
    { status: 'OnRent', returnDueDate: '2027-04-01' },
    '2027-04-01',
  ],
  ['that are back', { status: 'Returned' }, '2027-02-25'],
])(
  'an extension sets the due date of added items %s',
  async (_title, options, expectedDate) => {
    const addedSale = await createFollowUp('AddItems', options);

    await approveExtension();

    expect(await fetchDueDate(addedSale)).toBe(expectedDate);
  },
);

test('a free extension moves the date and books nothing', async () => {
  await approveExtension({ amount: '0' });

  expect(await fetchSale(server, rental.id)).toMatchObject({
    returnDueDate: '2027-03-10',
    followUpSales: [],
  });
});

test('an overdue rental is booked today, not in the month that has ended', async () => {
  await setServerTime(server, '2027-03-03T09:00:00Z');

  const extension = await createExtension();

  expect(extension.deliveryDate).toBe('2027-03-03');
});

test('a date that is not later is rejected, so a repetition bills nothing', async () => {
  await approveExtension();

  const response = await approveExtension();

  expect(response.body.fieldErrors).toEqual({
    returnDueDate: 'due_date_not_later',
  });
});

test('an extension from a due date that has moved since is a conflict', async () => {
  await approveExtension({ returnDueDate: '2027-03-01' });

  const response = await approveExtension({
    expectedValues: { returnDueDate: '2027-02-25' },
  });

  expect(response.body.currentValues).toEqual({ returnDueDate: '2027-03-01' });
});

test('staff cannot approve an extension, even a free one', async () => {
  const response = await postExtension(server.staffClient, {
    amount: '0',
    isApproved: true,
  });

  expect(response.body.code).toBe('manager_required');
});

describe('a request', () => {
  let request;
  beforeEach(async () => {
    request = await requestExtension();
  });

  test('waits for approval and moves no date', async () => {
    expect(request.status).toBe('QuoteSent');
    expect(await fetchDueDate()).toBe('2027-02-25');
  });

  test("is approved at the manager's amount", async () => {
    await approveExtension({ requestId: request.id, amount: '80' });

    expect(await fetchFollowUps()).toMatchObject([
      { id: request.id, approvedAmount: '80.00' },
    ]);
  });

  test('is cancelled when the manager waives the amount', async () => {
    await approveExtension({ requestId: request.id, amount: '0' });

    expect(await fetchFollowUps()).toMatchObject([{ status: 'Cancelled' }]);
  });

  test('is replaced by a newer one', async () => {
    await requestExtension({ requestId: request.id });

    expect(await fetchFollowUps()).toMatchObject([
      { status: 'Cancelled' },
      { status: 'QuoteSent' },
    ]);
  });

  test('that is approved after its month has ended counts in the next', async () => {
    await setServerTime(server, '2027-03-03T09:00:00Z');

    await approveExtension({ requestId: request.id });

    const { body } = await server.managerClient.get('/summary?month=2027-03');
    expect(body.salesTotal).toBe('100.00');
  });

  test('takes no goods', async () => {
    const response = await server.staffClient
      .post(`/sales/${request.id}/lines`)
      .send({ ...LINE, isService: false });

    expect(response.body.code).toBe('no_goods');
  });

  test('takes a line without isService as a service', async () => {
    const response = await server.staffClient
      .post(`/sales/${request.id}/lines`)
      .send(LINE);

    expect(response.body.line.isService).toBe(true);
  });

  test('cannot have its service changed to goods', async () => {
    const { lines } = await fetchSale(server, request.id);

    const response = await server.staffClient
      .patch(`/sales/${request.id}/lines/${lines[0].id}`)
      .send({ isService: false });

    expect(response.body.code).toBe('no_goods');
  });

  test('that another manager has declined cannot be approved', async () => {
    await advanceSale(server, request, 'Cancelled');

    const response = await approveExtension({ requestId: request.id });

    expect(response.body.code).toBe('invalid_status');
  });
});

test('approving an Extension that was created as a plain sale moves the due date', async () => {
  await createFollowUp('Extension', {
    status: 'Approved',
    returnDueDate: '2027-03-10',
  });

  expect(await fetchDueDate()).toBe('2027-03-10');
});

test('cancelling an extension restores the due date of each sale', async () => {
  const addedSale = await createFollowUp('AddItems', {
    status: 'OnRent',
    returnDueDate: '2027-02-22',
  });
  const extension = await createExtension();

  await advanceSale(server, extension, 'Cancelled');

  expect(await fetchDueDate()).toBe('2027-02-25');
  expect(await fetchDueDate(addedSale)).toBe('2027-02-22');
});

test.each([
  ['the first', [0], '2027-03-20'],
  ['the second', [1], '2027-03-10'],
  ['both', [0, 1], '2027-02-25'],
])(
  'cancelling %s of two extensions leaves the last valid date',
  async (_title, indexes, expectedDate) => {
    const extensions = [
      await createExtension(),
      await createExtension({ returnDueDate: '2027-03-20' }),
    ];

    for (const index of indexes) {
      await advanceSale(server, extensions[index], 'Cancelled');
    }

    expect(await fetchDueDate()).toBe(expectedDate);
  },
);
