import { SALE_STATUSES } from '@kulis/domain';
import { buildInvoice } from '@kulis/dev/testing/invoices/invoiceFixtures';
import { buildSaleHeader } from '@kulis/dev/testing/sales/saleFixtures';

import {
  countWaitingDays,
  groupInvoicesByMonth,
  selectAwaitingSales,
} from './invoiceLists';

test('only Approved and Returned sales await an invoice', () => {
  const sales = SALE_STATUSES.map(status => buildSaleHeader({ status }));

  expect(selectAwaitingSales(sales).map(sale => sale.status)).toEqual([
    'Approved',
    'Returned',
  ]);
});

test('awaiting sales are ordered by their return, or else their approval', () => {
  const sales = [
    buildSaleHeader({
      status: 'Returned',
      approvedAt: '2027-01-01T09:00:00.000Z',
      returnedAt: '2027-01-20T09:00:00.000Z',
    }),
    buildSaleHeader({
      status: 'Approved',
      approvedAt: '2027-01-15T09:00:00.000Z',
    }),
  ];

  expect(selectAwaitingSales(sales).map(sale => sale.status)).toEqual([
    'Approved',
    'Returned',
  ]);
});

test('waiting days are counted in the business time zone', () => {
  const sale = buildSaleHeader({ returnedAt: '2027-01-31T21:30:00.000Z' });

  expect(countWaitingDays(sale, '2027-02-03', 'Europe/Istanbul')).toBe(2);
});

test('a phone clock that is behind gives 0 waiting days', () => {
  const sale = buildSaleHeader({ returnedAt: '2027-02-04T09:00:00.000Z' });

  expect(countWaitingDays(sale, '2027-02-03', 'Europe/Istanbul')).toBe(0);
});

test('invoices are grouped by month, newest first', () => {
  const invoices = ['2027-02-01', '2027-01-31', '2027-02-15'].map(invoiceDate =>
    buildInvoice({ invoiceDate }),
  );

  expect([...groupInvoicesByMonth(invoices)]).toMatchObject([
    ['2027-02', [{ invoiceDate: '2027-02-15' }, { invoiceDate: '2027-02-01' }]],
    ['2027-01', [{ invoiceDate: '2027-01-31' }]],
  ]);
});
