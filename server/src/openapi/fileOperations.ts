import { z } from 'zod';

import {
  DOCUMENT_CONTENT_TYPES,
  itemNameRequestSchema,
  itemNameResponseSchema,
  knownItemsQuerySchema,
  knownItemsSchema,
  mediaQuerySchema,
  photoSearchRequestSchema,
  photoSearchResultSchema,
  returnMatchRequestSchema,
  returnMatchSchema,
  uploadResponseSchema,
} from '@kulis/domain';

import type { Operation } from './operation';

export const MEDIA_OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/media',
    summary:
      'Upload a photo or PDF; its key is the Idempotency-Key when there is one',
    multipartBody: z.object({ file: z.string().meta({ format: 'binary' }) }),
    status: 201,
    response: uploadResponseSchema,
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
      ...Object.values(DOCUMENT_CONTENT_TYPES),
    ],
  },
];

export const SUGGESTION_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/known-items',
    summary: 'List earlier item names with their last prices',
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
    summary: 'Find the lines of a sale that best match a photo',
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
