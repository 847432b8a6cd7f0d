import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  Expense,
  ExpenseChanges,
  ExpenseInput,
  RecordValues,
} from '@kulis/domain';
import { storeListItem } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type {
  OperationOfType,
  WriteTarget,
} from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildDeletionRequest,
  buildUpdateRequest,
  createRecordTarget,
  setDeletionExpectations,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

/** warehouseName lets a pending row show what the server would join. */
export type ExpenseOperation = { expenseId: string } & (
  | { type: 'createExpense'; body: ExpenseInput; warehouseName: string }
  | { type: 'updateExpense'; body: ExpenseChanges; warehouseName: string }
  | { type: 'deleteExpense'; expectedValues?: RecordValues }
);
type FormOperation = OperationOfType<'createExpense' | 'updateExpense'>;

const expenseHandler = {
  icon: 'cash',
  storeResponse,
  listAffectedQueryKeys,
} as const;

export const expenseWriteHandlers: WriteHandlers<ExpenseOperation> = {
  createExpense: {
    ...expenseHandler,
    labelKey: 'expenses:writes.createExpense',
    getTarget,
    buildRequest: ({ expenseId, body }) =>
      buildCreationRequest('/expenses', expenseId, body),
    getEditRoute,
  },
  updateExpense: {
    ...expenseHandler,
    labelKey: 'expenses:writes.updateExpense',
    getTarget,
    buildRequest: ({ expenseId, body }) =>
      buildUpdateRequest(`/expenses/${expenseId}`, body),
    getEditRoute,
    setExpectedValues: setUpdateExpectations,
  },
  deleteExpense: {
    ...expenseHandler,
    labelKey: 'expenses:writes.deleteExpense',
    getTarget: ({ expenseId }) => createRecordTarget('expense', expenseId),
    buildRequest: ({ expenseId, expectedValues }) =>
      buildDeletionRequest(`/expenses/${expenseId}`, expectedValues),
    setExpectedValues: setDeletionExpectations,
  },
};

function getTarget({ type, expenseId, body }: FormOperation): WriteTarget {
  return {
    ...createRecordTarget('expense', expenseId, [body.warehouseId]),
    isCreation: type === 'createExpense',
  };
}

function storeResponse(
  queryClient: QueryClient,
  { expenseId }: ExpenseOperation,
  expense: Expense | null,
): void {
  storeListItem(queryClient, QUERY_ROOTS.expenseList, expenseId, expense);
}

function listAffectedQueryKeys(): QueryKey[] {
  return [
    [QUERY_ROOTS.expenseList],
    [QUERY_ROOTS.expenseCategories],
    [QUERY_ROOTS.summary],
  ];
}

function getEditRoute({ expenseId }: FormOperation): ModalRoute {
  return { name: 'ExpenseForm', params: { expenseId } };
}
