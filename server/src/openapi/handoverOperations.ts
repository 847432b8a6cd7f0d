import {
  saleHeaderSchema,
  saleNoteInputSchema,
  saleWriteResponseSchema,
  signatureInputSchema,
} from '@kulis/domain';

import type { Operation } from './operation';

export const HANDOVER_OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/sales/{saleId}/signatures',
    summary:
      'Store a signature with the lines and terms that its signer was shown',
    body: signatureInputSchema,
    status: 201,
    response: saleWriteResponseSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/notes',
    summary: 'Add a note with text, photos or both',
    body: saleNoteInputSchema,
    status: 201,
    response: saleWriteResponseSchema,
  },
  {
    method: 'delete',
    path: '/sales/{saleId}/notes/{noteId}',
    summary: 'Delete a note, as its author or a manager',
    status: 200,
    response: saleHeaderSchema,
  },
];
