import type { Router } from 'express';

import {
  deletionQuerySchema,
  expenseChangesSchema,
  expenseInputSchema,
  expenseListQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPageFromKeyedRows, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import {
  deleteExpense,
  expenseSortKeySchema,
  insertExpense,
  selectExpenseCategories,
  selectExpenses,
  updateExpense,
} from './repository';

export function registerExpenseRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/expenses', requireManager, async (request, response) => {
    const query = parseInput(expenseListQuerySchema, request.query);
    const after = decodeCursor(expenseSortKeySchema, query.cursor);
    const rows = await selectExpenses(context.pool, query, after);
    response.json(buildPageFromKeyedRows(rows, query.limit));
  });

  router.get(
    '/expense-categories',
    requireManager,
    async (_request, response) => {
      response.json({
        categories: await selectExpenseCategories(context.pool),
      });
    },
  );

  router.post('/expenses', requireManager, async (request, response) => {
    const input = parseInput(expenseInputSchema, request.body);
    const expense = await runWrite(context, request, ({ client }) =>
      insertExpense(client, input),
    );
    response.status(201).json(expense);
  });

  router.patch(
    '/expenses/:expenseId',
    requireManager,
    async (request, response) => {
      const expenseId = getIdParameter(request, 'expenseId');
      const changes = parseInput(expenseChangesSchema, request.body);
      response.json(
        await runWrite(context, request, ({ client }) =>
          updateExpense(client, expenseId, changes),
        ),
      );
    },
  );

  router.delete(
    '/expenses/:expenseId',
    requireManager,
    async (request, response) => {
      const expenseId = getIdParameter(request, 'expenseId');
      const { expectedValues } = parseInput(deletionQuerySchema, request.query);
      await runWrite(context, request, ({ client }) =>
        deleteExpense(client, expenseId, expectedValues),
      );
      response.status(204).end();
    },
  );
}
