import {
  deletionQuerySchema,
  expenseCategoriesSchema,
  expenseChangesSchema,
  expenseInputSchema,
  expenseListQuerySchema,
  expenseSchema,
  summaryQuerySchema,
  summarySchema,
  yearSummaryQuerySchema,
  yearSummarySchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const FINANCE_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/expenses',
    summary: 'List expenses, newest first',
    access: 'manager',
    query: expenseListQuerySchema,
    status: 200,
    response: createPageSchema(expenseSchema),
  },
  {
    method: 'post',
    path: '/expenses',
    summary: 'Create an expense',
    access: 'manager',
    body: expenseInputSchema,
    status: 201,
    response: expenseSchema,
  },
  {
    method: 'patch',
    path: '/expenses/{expenseId}',
    summary: 'Change an expense',
    access: 'manager',
    body: expenseChangesSchema,
    status: 200,
    response: expenseSchema,
  },
  {
    method: 'delete',
    path: '/expenses/{expenseId}',
    summary: 'Delete an expense',
    access: 'manager',
    query: deletionQuerySchema,
    status: 204,
  },
  {
    method: 'get',
    path: '/expense-categories',
    summary: 'List earlier categories, most used first',
    access: 'manager',
    status: 200,
    response: expenseCategoriesSchema,
  },
  {
    method: 'get',
    path: '/summary',
    summary:
      "Get a month's sales, expenses, net per warehouse and top five firms",
    access: 'manager',
    query: summaryQuerySchema,
    status: 200,
    response: summarySchema,
  },
  {
    method: 'get',
    path: '/summary/year',
    summary: "Get a year's sales and expenses by month",
    access: 'manager',
    query: yearSummaryQuerySchema,
    status: 200,
    response: yearSummarySchema,
  },
];
