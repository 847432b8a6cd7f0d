import { getAwaitingSinceDate } from './invoices';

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
