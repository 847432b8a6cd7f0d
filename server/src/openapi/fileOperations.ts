import { z } from 'zod';

import {
  DOCUMENT_CONTENT_TYPES,
  documentQuerySchema,
  exportedFileSchema,
  itemNameRequestSchema,
  itemNameResponseSchema,
  knownItemsQuerySchema,
  knownItemsSchema,
  mediaQuerySchema,
  pageQuerySchema,
  photoDetailsQuerySchema,
  photoDetailsSchema,
  photoSearchRequestSchema,
  photoSearchResultSchema,
  quoteFileSchema,
  quoteQuerySchema,
  returnMatchRequestSchema,
  returnMatchSchema,
  uploadQuerySchema,
  uploadResponseSchema,
  workbookQuerySchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const MEDIA_OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/media',
    summary:
      'Upload a photo or PDF; its key is the Idempotency-Key when there is one',
    query: uploadQuerySchema,
    multipartBody: z.object({ file: z.string().meta({ format: 'binary' }) }),
    status: 201,
    response: uploadResponseSchema,
  },
  {
    method: 'get',
    path: '/photo-details',
    summary:
      'Read who took photos and when, for up to 100 comma-separated keys',
    query: photoDetailsQuerySchema,
    status: 200,
    response: z.object({ photos: z.array(photoDetailsSchema) }),
  },
  {
    method: 'get',
    path: '/media/{key}',
    summary: "Download a file or a photo's thumbnail",
    query: mediaQuerySchema,
    status: 200,
    fileTypes: [
      'image/jpeg',
      'image/png',
      'image/webp',
      DOCUMENT_CONTENT_TYPES.pdf,
      DOCUMENT_CONTENT_TYPES.xlsx,
    ],
  },
];

export const SUGGESTION_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/known-items',
    summary:
      'List the latest item and service names, or those of one firm, with their prices',
    query: knownItemsQuerySchema,
    status: 200,
    response: knownItemsSchema,
  },
  {
    method: 'post',
    path: '/suggest/item-name',
    summary: 'Suggest up to three names for a photo',
    body: itemNameRequestSchema,
    status: 200,
    response: itemNameResponseSchema,
  },
  {
    method: 'post',
    path: '/suggest/return-match',
    summary: 'Find the lines of one or more sales that best match a photo',
    body: returnMatchRequestSchema,
    status: 200,
    response: returnMatchSchema,
  },
  {
    method: 'post',
    path: '/suggest/sales-by-photo',
    summary: 'Find the sales that had the photographed item',
    body: photoSearchRequestSchema,
    status: 200,
    response: photoSearchResultSchema,
  },
];

export const DOCUMENT_OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/sales/{saleId}/quote',
    summary: 'Export the quote, which moves a Draft to QuoteSent',
    query: quoteQuerySchema,
    status: 201,
    response: exportedFileSchema,
  },
  {
    method: 'get',
    path: '/sales/{saleId}/quote-files',
    summary: 'List the exported quotes of a sale',
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(quoteFileSchema),
  },
  {
    method: 'post',
    path: '/sales/{saleId}/handover-note',
    summary: 'Export the handover note as a PDF',
    query: documentQuerySchema,
    status: 201,
    response: exportedFileSchema,
  },
  {
    method: 'post',
    path: '/sales/{saleId}/return-report',
    summary: 'Export the return report as a PDF',
    query: documentQuerySchema,
    status: 201,
    response: exportedFileSchema,
  },
  {
    method: 'get',
    path: '/firms/{firmId}/statement',
    summary:
      "Download a firm's unpaid invoices, uninvoiced sales and transactions",
    access: 'manager',
    query: documentQuerySchema,
    status: 200,
    fileTypes: [DOCUMENT_CONTENT_TYPES.pdf],
  },
  {
    method: 'get',
    path: '/summary/workbook',
    summary: "Download a month's summary, sales, invoices and expenses",
    access: 'manager',
    query: workbookQuerySchema,
    status: 200,
    fileTypes: [DOCUMENT_CONTENT_TYPES.xlsx],
  },
  {
    method: 'get',
    path: '/summary/invoice-pdfs',
    summary: "Download the PDFs of a month's invoices as one ZIP",
    access: 'manager',
    query: workbookQuerySchema,
    status: 200,
    fileTypes: [DOCUMENT_CONTENT_TYPES.zip],
  },
];
