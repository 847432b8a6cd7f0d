import {
  buildExpenseCreation,
  buildPendingWrite,
} from '@kulis/dev/testing/sync/writeFactories';

import { applyExpenseWrites } from './pendingExpenses';

const creation = buildExpenseCreation('warehouse');
const { expenseId } = creation;
const serverExpense = { id: expenseId, ...creation.body, amount: '80.00' };
const update = {
  type: 'updateExpense',
  expenseId,
  body: { amount: '5.00' },
  warehouseName: 'Main warehouse',
};

test('an update applies to an expense that exists only on the phone', () => {
  const writes = [buildPendingWrite(creation), buildPendingWrite(update)];

  expect(applyExpenseWrites([], writes)).toMatchObject([
    { amount: '5.00', syncState: 'pending' },
  ]);
});

test('a creation that the server already lists has no second effect', () => {
  expect(
    applyExpenseWrites([serverExpense], [buildPendingWrite(creation)]),
  ).toMatchObject([{ amount: '80.00' }]);
});

test('a failed creation stays visible', () => {
  const writes = [buildPendingWrite(creation, 'validation_failed')];

  expect(applyExpenseWrites([], writes)).toMatchObject([
    { amount: '100.00', syncState: 'failed' },
  ]);
});

test('a failed update keeps the values of the server', () => {
  const writes = [buildPendingWrite(update, 'validation_failed')];

  expect(applyExpenseWrites([serverExpense], writes)).toMatchObject([
    { amount: '80.00', syncState: 'failed' },
  ]);
});

test('a pending deletion hides the expense', () => {
  const writes = [buildPendingWrite({ type: 'deleteExpense', expenseId })];

  expect(applyExpenseWrites([serverExpense], writes)).toEqual([]);
});
