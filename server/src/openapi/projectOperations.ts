import {
  documentQuerySchema,
  exportedFileSchema,
  multiSaleResponseSchema,
  projectChangesSchema,
  projectListQuerySchema,
  projectSchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const PROJECT_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/projects',
    summary: 'List projects, each as its latest rental, the latest first',
    query: projectListQuerySchema,
    status: 200,
    response: createPageSchema(projectSchema),
  },
  {
    method: 'patch',
    path: '/sales/{saleId}/project',
    summary:
      "Rename the sale's project; the name of another project of the firm joins the two",
    body: projectChangesSchema,
    status: 200,
    response: multiSaleResponseSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/outstanding-report',
    summary: "Export a PDF of everything that the sale's project still has out",
    query: documentQuerySchema,
    status: 201,
    response: exportedFileSchema,
  },
];
