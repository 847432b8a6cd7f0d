import { getAwaitingSinceDate, hasSameInvoiceNumber } from './invoices';

const approvedSale = {
  createdAt: '2027-01-20T09:00:00.000Z',
  approvedAt: '2027-01-31T21:30:00.000Z',
  returnedAt: null,
};

test('an Approved sale waits from the business date of its approval', () => {
  expect(getAwaitingSinceDate(approvedSale, 'Europe/Istanbul')).toBe(
    '2027-02-01',
  );
});

test('a Returned sale waits from its return', () => {
  const sale = { ...approvedSale, returnedAt: '2027-02-10T09:00:00.000Z' };

  expect(getAwaitingSinceDate(sale, 'Europe/Istanbul')).toBe('2027-02-10');
});

test.each([
  ['ınv-1', '2027-12-31', true],
  ['INV-1', '2026-12-31', false],
  ['INV-2', '2027-02-01', false],
])(
  '%s of %s duplicates INV-1 of 2027: %s',
  (invoiceNo, invoiceDate, expected) => {
    const storedInvoice = { invoiceNo: 'INV-1', invoiceDate: '2027-02-01' };

    expect(
      hasSameInvoiceNumber(storedInvoice, { invoiceNo, invoiceDate }),
    ).toBe(expected);
  },
);
