import { randomUUID } from 'node:crypto';

import {
  createTestInvoice,
  fetchInvoice,
  fetchReceivables,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
/** 1,000.00 plus 20% VAT, due on 10 March. */
let invoice;

beforeEach(async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });
  invoice = await createInvoice({ dueDate: '2027-03-10' });
});

async function createInvoice(fields, newFirmName = 'Işık Film') {
  const sale = await createTestSale(server, {
    status: 'Approved',
    newFirmName,
  });
  return createTestInvoice(server, [sale], fields);
}

function sendPayment(fields) {
  return postPayment(server, invoice.id, fields);
}

function patchInvoice(changes) {
  return server.managerClient
    .patch(`/sales/${invoice.saleId}/invoice`)
    .send(changes);
}

function deletePayment(paymentId, invoiceId = invoice.id) {
  return server.managerClient.delete(
    `/invoices/${invoiceId}/payments/${paymentId}`,
  );
}

async function fetchUnpaidTotal() {
  return (await fetchReceivables(server)).unpaidTotal;
}

test('receivables include VAT and list the largest debt first', async () => {
  await createInvoice({ dueDate: '2027-04-10', amount: '100.05' });
  await createInvoice({ dueDate: '2027-04-10', amount: '5000' }, 'Ada Yapım');
  await setServerTime(server, '2027-03-20T09:00:00Z');

  expect(await fetchReceivables(server)).toMatchObject({
    unpaidTotal: '7320.06',
    overdueTotal: '1200.00',
    firms: [
      { name: 'Ada Yapım', unpaidTotal: '6000.00', overdueTotal: '0.00' },
      { name: 'Işık Film', unpaidTotal: '1320.06', overdueTotal: '1200.00' },
    ],
  });
});

test.each([
  ['2027-03-10T20:59:00Z', '0.00'],
  ['2027-03-10T21:01:00Z', '1200.00'],
])('at %s the overdue total in Istanbul is %s', async (time, expected) => {
  await setServerTime(server, time);

  expect((await fetchReceivables(server)).overdueTotal).toBe(expected);
});

test('an invoice without a due date is not tracked, whatever the payment term', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({ paymentTermDays: 30 });

  await createInvoice({});

  expect(await fetchUnpaidTotal()).toBe('1200.00');
});

test('an invoice without a due date takes no payment', async () => {
  await patchInvoice({ dueDate: null }).expect(200);

  expect((await sendPayment({ amount: '100' })).body.code).toBe('no_due_date');
});

test('the due date cannot precede the invoice date', async () => {
  const response = await patchInvoice({ invoiceDate: '2027-03-11' });

  expect(response.body.fieldErrors).toEqual({ dueDate: 'due_before_invoice' });
});

test('a part payment is stored and leaves the rest unpaid', async () => {
  const { body } = await sendPayment({
    amount: '500.50',
    note: ' EFT ',
  }).expect(201);

  expect(body).toMatchObject({
    amount: '500.50',
    date: '2027-02-20',
    note: 'EFT',
  });
  expect((await fetchInvoice(server, invoice.id)).payments).toEqual([body]);
  expect(await fetchUnpaidTotal()).toBe('699.50');
});

test('a final payment closes the remainder', async () => {
  const { body } = await sendPayment({ amount: '1100', isFinal: true });

  expect(body.closedAmount).toBe('100.00');
  expect(await fetchReceivables(server)).toEqual({
    unpaidTotal: '0.00',
    overdueTotal: '0.00',
    firms: [],
  });
});

test('only a final payment can be 0', async () => {
  await sendPayment({ amount: '0' }).expect(422);

  await sendPayment({ amount: '0', isFinal: true }).expect(201);
});

test('a payment one kuruş above the unpaid amount is rejected', async () => {
  const response = await sendPayment({ amount: '1200.01' });

  expect(response.body.code).toBe('payment_exceeds_unpaid');
});

test('of two simultaneous payments in full one is recorded', async () => {
  const responses = await Promise.all([
    sendPayment({ amount: '1200' }),
    sendPayment({ amount: '1200' }),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('a payment whose author has not seen another one is a conflict', async () => {
  await sendPayment({ amount: '500' });

  const response = await sendPayment({
    amount: '500',
    expectedValues: { unpaidAmount: '1200.00' },
  });

  expect(response.body).toMatchObject({
    code: 'record_changed',
    currentValues: { unpaidAmount: '700.00' },
  });
});

test('deleting a final payment reopens what it paid and closed', async () => {
  const { body } = await sendPayment({ amount: '1100', isFinal: true });

  await deletePayment(body.id).expect(204);

  expect(await fetchUnpaidTotal()).toBe('1200.00');
});

test('deleting an unknown payment succeeds', async () => {
  await deletePayment(randomUUID()).expect(204);
});

test('a payment is not deleted through another invoice', async () => {
  const { body } = await sendPayment({ amount: '500' });

  await deletePayment(body.id, (await createInvoice({})).id);

  expect((await fetchInvoice(server, invoice.id)).payments).toEqual([body]);
});

test('an increase after a final payment is unpaid', async () => {
  await sendPayment({ amount: '1100', isFinal: true });

  await patchInvoice({ amount: '1500' }).expect(200);

  expect(await fetchUnpaidTotal()).toBe('600.00');
});

test.each([
  [{ amount: '499.99' }, { amount: 'below_payments' }],
  [{ dueDate: null }, { dueDate: 'required_by_payments' }],
])(
  'after a payment of 600.00 the correction %j is rejected',
  async (changes, expected) => {
    await sendPayment({ amount: '600' });

    expect((await patchInvoice(changes)).body.fieldErrors).toEqual(expected);
  },
);

test('a payment changes nothing that staff can read', async () => {
  const paths = [
    '/invoices',
    `/invoices/${invoice.id}`,
    '/sales',
    `/sales/${invoice.saleId}`,
    `/sales/${invoice.saleId}/history`,
  ];
  const fetchBodies = () =>
    Promise.all(
      paths.map(
        async path => (await server.staffClient.get(path).expect(200)).body,
      ),
    );
  const bodies = await fetchBodies();

  await sendPayment({ amount: '1200' }).expect(201);

  expect(await fetchBodies()).toEqual(bodies);
});

test('staff cannot filter by unpaid', async () => {
  await server.staffClient.get('/invoices?filter=unpaid').expect(403);
});

test('the unpaid filter leaves out paid and untracked invoices', async () => {
  await sendPayment({ amount: '1200' });
  await createInvoice({});
  const { id } = await createInvoice({ dueDate: '2027-04-10' });

  const response = await server.managerClient.get('/invoices?filter=unpaid');

  expect(response.body.items).toMatchObject([{ id, payments: [] }]);
});
