import { buildInvoice } from '@kulis/dev/testing/invoices/invoiceFixtures';

import { buildLedger } from './statementLedger';

/** The invoice is of 1,200.00 with VAT, dated 2027-02-01. */
function listEntries(payments, startDate = '2027-01-01') {
  const invoice = buildInvoice({
    amount: '1000.00',
    vatRate: '20.00',
    dueDate: '2027-03-01',
    payments: payments.map(payment => ({ closedAmount: '0.00', ...payment })),
  });
  return buildLedger([invoice], startDate).map(({ type, balance }) => [
    type,
    balance,
  ]);
}

test('a closed remainder brings the balance to 0', () => {
  const payment = {
    date: '2027-02-20',
    amount: '1100.00',
    isFinal: true,
    closedAmount: '100.00',
  };

  expect(listEntries([payment])).toEqual([
    ['invoice', '1200.00'],
    ['payment', '100.00'],
    ['closedRemainder', '0.00'],
  ]);
});

test('the transactions before startDate are brought forward', () => {
  const payments = [
    { date: '2027-02-28', amount: '200.00' },
    { date: '2027-03-01', amount: '300.00' },
  ];

  expect(listEntries(payments, '2027-03-01')).toEqual([
    ['openingBalance', '1000.00'],
    ['payment', '700.00'],
  ]);
});

test('an advance payment precedes its invoice', () => {
  expect(listEntries([{ date: '2027-01-15', amount: '500.00' }])).toEqual([
    ['payment', '-500.00'],
    ['invoice', '700.00'],
  ]);
});
