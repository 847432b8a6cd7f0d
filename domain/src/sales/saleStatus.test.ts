import {
  canDispatch,
  canTransition,
  isOverdue,
  SALE_STATUSES,
} from './saleStatus';

const TIMESTAMP = '2027-02-01T09:00:00.000Z';

test.each([
  ['Draft', ['QuoteSent', 'Cancelled']],
  ['QuoteSent', ['Draft', 'Approved', 'Cancelled']],
  ['Approved', ['OnRent', 'Invoiced', 'Cancelled']],
  ['OnRent', ['Returned', 'Cancelled']],
  ['Returned', ['Invoiced', 'Cancelled']],
  ['Invoiced', []],
  ['Cancelled', []],
])('%s can move to %j', (status, expectedStatuses) => {
  expect(
    SALE_STATUSES.filter(nextStatus => canTransition(status, nextStatus)),
  ).toEqual(expectedStatuses);
});

test.each([
  [{ status: 'Approved' }, true],
  [{ status: 'Invoiced' }, true],
  [{ status: 'Approved', followUpKind: 'AddItems' }, true],
  [{ status: 'QuoteSent' }, false],
  [{ status: 'Invoiced', dispatchedAt: TIMESTAMP }, false],
  [{ status: 'Approved', followUpKind: 'DamageCharge' }, false],
])('a sale with %j can be dispatched: %s', (fields, expected) => {
  expect(
    canDispatch({ dispatchedAt: null, followUpKind: null, ...fields }),
  ).toBe(expected);
});

test.each([
  [{ returnDueDate: '2027-02-09' }, true],
  [{ returnDueDate: '2027-02-10' }, false],
  [{ returnDueDate: null }, false],
  [{ returnDueDate: '2027-02-09', dispatchedAt: null }, false],
  [{ returnDueDate: '2027-02-09', returnedAt: TIMESTAMP }, false],
])('on 10 February a rental with %j is overdue: %s', (fields, expected) => {
  const sale = { dispatchedAt: TIMESTAMP, returnedAt: null, ...fields };

  expect(isOverdue(sale, '2027-02-10')).toBe(expected);
});
