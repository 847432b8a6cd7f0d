import {
  availabilityRequestSchema,
  availabilityResponseSchema,
  itemChangesSchema,
  itemDetailSchema,
  itemListQuerySchema,
  itemMergeInputSchema,
  itemSchema,
} from '@kulis/domain';

import { createPageSchema, type Operation } from './operation';

export const ITEM_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/items',
    summary: 'List items; the sorts earnings and unused are for managers',
    query: itemListQuerySchema,
    status: 200,
    response: createPageSchema(itemSchema),
  },
  {
    method: 'get',
    path: '/items/{itemId}',
    summary: 'Get an item with its photos, bookings, prices and losses',
    status: 200,
    response: itemDetailSchema,
  },
  {
    method: 'post',
    path: '/items/availability',
    summary: 'Read the owned quantities and bookings of the named items',
    body: availabilityRequestSchema,
    status: 200,
    response: availabilityResponseSchema,
  },
  {
    method: 'patch',
    path: '/items/{itemId}',
    summary: 'Count, rename, retire or restore an item',
    access: 'manager',
    body: itemChangesSchema,
    status: 200,
    response: itemSchema,
  },
  {
    method: 'post',
    path: '/items/{itemId}/merge',
    summary: 'Merge the item into another one, which is returned',
    access: 'manager',
    body: itemMergeInputSchema,
    status: 200,
    response: itemSchema,
  },
  {
    method: 'delete',
    path: '/items/{itemId}/photos/{key}',
    summary: "Remove a photo from the item's examples; sales keep it",
    access: 'manager',
    status: 200,
    response: itemSchema,
  },
];
