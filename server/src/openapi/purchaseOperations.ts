import {
  deletionQuerySchema,
  purchaseChangesSchema,
  purchaseInputSchema,
  purchaseListQuerySchema,
  purchaseSchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const PURCHASE_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/project-purchases',
    summary:
      'List purchases by project, the project with the latest purchase first',
    query: purchaseListQuerySchema,
    status: 200,
    response: createPageSchema(purchaseSchema),
  },
  {
    method: 'post',
    path: '/project-purchases',
    summary: 'Create a purchase; saleId or projectName is required',
    body: purchaseInputSchema,
    status: 201,
    response: purchaseSchema,
  },
  {
    method: 'patch',
    path: '/project-purchases/{purchaseId}',
    summary: "Change a purchase; a linked one keeps its sale's project name",
    body: purchaseChangesSchema,
    status: 200,
    response: purchaseSchema,
  },
  {
    method: 'delete',
    path: '/project-purchases/{purchaseId}',
    summary: 'Delete a purchase',
    query: deletionQuerySchema,
    status: 204,
  },
];
