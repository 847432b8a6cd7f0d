import {
  directApprovalInputSchema,
  extensionInputSchema,
  loadingListInputSchema,
  multiSaleResponseSchema,
  postponementInputSchema,
  saleWriteResponseSchema,
} from '@kulis/domain';

import type { Operation } from './operation';

export const DELIVERY_OPERATIONS: Operation[] = [
  {
    method: 'put',
    path: '/sales/{saleId}/dispatched-quantities',
    summary: 'Record how many units left; unlisted lines stay as they are',
    body: loadingListInputSchema,
    status: 200,
    response: saleWriteResponseSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/direct-approval',
    summary: 'Mark sent, approve and optionally dispatch in one transaction',
    access: 'manager',
    body: directApprovalInputSchema,
    status: 200,
    response: multiSaleResponseSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/postponement',
    summary:
      'Replace a sale that never left by its approved copy with new dates; an Invoiced sale takes the dates itself',
    access: 'manager',
    body: postponementInputSchema,
    status: 200,
    response: multiSaleResponseSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/extension',
    summary:
      'Request an extension of a rental or, as a manager with isApproved, grant it',
    body: extensionInputSchema,
    status: 200,
    response: multiSaleResponseSchema,
  },
];
