import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  fetchReceivables,
  postInvoiceFor,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const PARAMETERS = { seed: 20270210, numRuns: 8, endOnFailure: true };
const SALE_INDEXES = [0, 1, 2, 3, 4];

const server = setUpTestServer();

const saleIndexArbitrary = fc.constantFrom(...SALE_INDEXES);
const saleIndexesArbitrary = fc.shuffledSubarray(SALE_INDEXES, {
  minLength: 1,
  maxLength: 3,
});

/** Each run has a firm of its own. Each sale follows up the one before, so its writes also lock that one. */
async function createSales() {
  const newFirmName = randomUUID();
  const sales = [];
  for (const index of SALE_INDEXES) {
    sales.push(
      await createTestSale(server, {
        newFirmName,
        status: index % 2 === 0 ? 'Approved' : 'OnRent',
        followUp: sales.at(-1) && {
          parentSaleId: sales.at(-1).id,
          kind: 'RentAgain',
        },
      }),
    );
  }
  return sales;
}

function postInvoice(sales, fields) {
  return postInvoiceFor(server, sales, {
    invoiceNo: randomUUID(),
    dueDate: '2027-03-10',
    isInterim: true,
    ...fields,
  });
}

function patchInvoice(saleId, changes) {
  return server.managerClient
    .patch(`/sales/${saleId}/invoice`)
    .send({ isInterim: true, ...changes });
}

// The expected totals are computed in integer kuruş, independently of the domain's arithmetic.
const formatKurus = kurus => (kurus / 100).toFixed(2);
const parseKurus = amount => Number(amount.replace('.', ''));
const sumKurus = amounts => amounts.reduce((sum, kurus) => sum + kurus, 0);

test('no sale is billed twice, and no write deadlocks, under concurrent managers', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(saleIndexesArbitrary, { minLength: 4, maxLength: 6 }),
      async selections => {
        const sales = await createSales();

        const [invoiceResponses, editResponses] = await Promise.all([
          Promise.all(
            selections.map(indexes =>
              postInvoice(indexes.map(index => sales[index])),
            ),
          ),
          Promise.all(
            sales.map(({ id }) =>
              server.managerClient
                .put(`/sales/${id}/approval`)
                .send({ approvedAmount: '400', expectedApprovedAmount: '350' }),
            ),
          ),
        ]);

        const invoices = invoiceResponses
          .filter(response => response.status !== 409)
          .map(response => response.body.invoice);
        expect(editResponses.map(({ status }) => status)).toEqual(
          Array(5).fill(200),
        );
        expect(invoices).not.toEqual([]);
        for (const { id } of sales) {
          const { invoice } = await fetchSale(server, id);
          expect(
            invoices.filter(({ saleIds }) => saleIds.includes(id)),
          ).toEqual(invoice ? [invoice] : []);
        }
      },
    ),
    PARAMETERS,
  );
});

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'payment',
    'payment',
    'final',
    'deletion',
    'amount',
    'move',
  ),
  index: saleIndexArbitrary,
  otherIndex: saleIndexArbitrary,
  kurus: fc.integer({ min: 1, max: 90_000 }),
});

/** Records in payments, by id, those that the server has accepted and not deleted. */
async function sendStep(
  { type, index, otherIndex, kurus },
  invoices,
  payments,
) {
  const { id: invoiceId, saleId } = invoices[index];
  const amount = formatKurus(kurus);
  if (type === 'amount') {
    return patchInvoice(saleId, { amount: formatKurus(2 * kurus) });
  }
  if (type === 'move') {
    return patchInvoice(saleId, {
      additionalSaleIds: [invoices[otherIndex].saleId],
    });
  }
  const payment = [...payments.values()][index];
  if (type === 'deletion' && payment) {
    payments.delete(payment.id);
    return server.managerClient.delete(
      `/invoices/${payment.invoiceId}/payments/${payment.id}`,
    );
  }
  const response = await postPayment(server, invoiceId, {
    amount,
    isFinal: type === 'final',
  });
  if (response.ok) {
    payments.set(response.body.id, { ...response.body, invoiceId });
  }
  return response;
}

function calculateUnpaidKurus({ id, amount, vatRate }, allPayments) {
  const payments = allPayments.filter(({ invoiceId }) => invoiceId === id);
  const net = parseKurus(amount);
  const gross = net + Math.floor((net * parseKurus(vatRate) + 5000) / 10_000);
  const remainder =
    gross - sumKurus(payments.map(payment => parseKurus(payment.amount)));
  const closed = sumKurus(
    payments.map(payment => parseKurus(payment.closedAmount)),
  );
  expect(remainder).toBeGreaterThanOrEqual(0);
  // A lowered invoice has less left to close.
  return remainder - Math.min(closed, remainder);
}

test('receivables equal invoices minus payments and closed remainders', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('0', '1', '18.5', '20'),
      fc.array(fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }), {
        minLength: 5,
        maxLength: 8,
      }),
      async (vatRate, batches) => {
        const sales = await createSales();
        const [{ firmId }] = sales;
        const creations = await Promise.all(
          sales.map(sale => postInvoice([sale], { amount: '999.95', vatRate })),
        );
        const invoices = creations.map(response => response.body.invoice);
        const payments = new Map();

        for (const steps of batches) {
          const responses = await Promise.all(
            steps.map(step => sendStep(step, invoices, payments)),
          );

          const { items } = (
            await server.managerClient.get('/invoices').query({ firmId })
          ).body;
          const { firms } = await fetchReceivables(server);
          const expectedKurus = sumKurus(
            items.map(item =>
              calculateUnpaidKurus(item, [...payments.values()]),
            ),
          );
          expect(responses.filter(({ serverError }) => serverError)).toEqual(
            [],
          );
          expect(items.flatMap(item => item.payments)).toHaveLength(
            payments.size,
          );
          expect(items.flatMap(item => item.saleIds)).toHaveLength(5);
          expect(
            firms.find(({ id }) => id === firmId)?.unpaidTotal ?? '0.00',
          ).toBe(formatKurus(expectedKurus));
        }
      },
    ),
    PARAMETERS,
  );
});
