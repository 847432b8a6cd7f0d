import { SALE_STATUSES } from '@kulis/domain';
import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { createTestInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchSaleNumberPages(url) {
  const pages = await fetchAllPages(server.staffClient, url);
  return pages.map(items => items.map(item => item.saleNumber));
}

test('only Approved and Returned sales are awaiting', async () => {
  for (const status of SALE_STATUSES) {
    await createTestSale(server, { status });
  }

  const response = await server.staffClient.get('/invoices/awaiting');

  expect(response.body.items.map(sale => sale.status)).toEqual([
    'Approved',
    'Returned',
  ]);
});

test('a Returned sale waits from its return, and the longest wait comes first', async () => {
  await setServerTime(server, '2027-02-01T09:00:00Z');
  const rentedSale = await createTestSale(server, { status: 'OnRent' });
  await setServerTime(server, '2027-02-02T09:00:00Z');
  await createTestSale(server, { status: 'Approved' });
  await setServerTime(server, '2027-02-03T09:00:00Z');
  await advanceSale(server, rentedSale, 'Returned');

  expect(await fetchSaleNumberPages('/invoices/awaiting?limit=1')).toEqual([
    [2],
    [1],
  ]);
});

test('sales approved at the same instant each appear on one page', async () => {
  await createTestSale(server, { status: 'Approved' });
  await createTestSale(server, { status: 'Approved' });
  await server.context.pool.query(
    "UPDATE sales SET approved_at = '2027-02-01T09:00:00.123Z'",
  );

  expect(await fetchSaleNumberPages('/invoices/awaiting?limit=1')).toEqual([
    [1],
    [2],
  ]);
});

test('an invoice is listed with its sale', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });

  const response = await server.staffClient.get('/invoices');

  expect(response.body.items).toEqual([
    {
      ...sale.invoice,
      saleNumber: 1,
      firmId: sale.firmId,
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
      approvedAmount: '350.00',
      sales: [
        {
          id: sale.id,
          saleNumber: 1,
          status: 'Invoiced',
          projectName: 'Winter Tale',
          deliveryDate: '2027-02-01',
          approvedAmount: '350.00',
          vatRate: null,
        },
      ],
    },
  ]);
});

test('invoices page by date, then number, newest first', async () => {
  // createTestSale dates an invoice on the delivery date.
  for (const deliveryDate of [
    '2027-02-01',
    '2027-03-01',
    '2027-02-01',
    '2027-01-01',
  ]) {
    await createTestSale(server, { status: 'Invoiced', deliveryDate });
  }

  expect(await fetchSaleNumberPages('/invoices?limit=2')).toEqual([
    [2, 3],
    [1, 4],
  ]);
});

test('includeOnRent adds the OnRent sales that have no invoice', async () => {
  await createTestSale(server, { status: 'Approved' });
  await createTestSale(server, { status: 'OnRent' });
  const billedSale = await createTestSale(server, { status: 'OnRent' });
  await createTestInvoice(server, [billedSale], { isInterim: true });

  expect(
    await fetchSaleNumberPages('/invoices/awaiting?includeOnRent=true'),
  ).toEqual([[1, 2]]);
});

test.each([
  ['/invoices', 'Invoiced'],
  ['/invoices/awaiting', 'Approved'],
])('%s filters by firm', async (path, status) => {
  await createTestSale(server, { status });
  const { firmId } = await createTestSale(server, {
    status,
    newFirmName: 'Ada',
  });

  expect(await fetchSaleNumberPages(`${path}?firmId=${firmId}`)).toEqual([[2]]);
});

test.each([
  ['the start of an invoice number', 'sli-2027', [2]],
  ['an invoice number without punctuation', 'ŞLİ20270045', [2]],
  ['the end of an invoice number', '45', [2]],
  ['a firm', ' ISIK ', [2]],
  ["an additional sale's project", 'calikusu', [2]],
  ["an additional sale's number", '#3', [2]],
  ['the project of two invoices', 'winter', [2, 1]],
  ['a wildcard', '%', []],
  ['an item', 'lamp', []],
])(
  'a search for %s, %j, finds the invoices of sales %j',
  async (_description, search, expectedNumbers) => {
    await createTestSale(server, { status: 'Invoiced', newFirmName: 'Ada' });
    const sales = [
      await createTestSale(server, { status: 'Approved' }),
      await createTestSale(server, {
        status: 'Approved',
        projectName: 'Çalıkuşu',
      }),
    ];
    await createTestInvoice(server, sales, { invoiceNo: 'ŞLİ-2027/0045' });

    const pages = await fetchSaleNumberPages(
      `/invoices?limit=1&search=${encodeURIComponent(search)}`,
    );

    expect(pages.flat()).toEqual(expectedNumbers);
  },
);

test('a search pages by the corrected date of an invoice', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });
  await createTestSale(server, { status: 'Invoiced' });
  await createTestSale(server, { status: 'Invoiced' });

  await server.managerClient
    .patch(`/sales/${sale.id}/invoice`)
    .send({ invoiceDate: '2027-03-01' });

  expect(await fetchSaleNumberPages('/invoices?search=winter&limit=1')).toEqual(
    [[1], [3], [2]],
  );
});
