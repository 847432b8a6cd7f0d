import { z } from 'zod';

import { createValidationError, type Page } from '@kulis/domain';

const COMMA = Buffer.from(',');

/** Text in a sort key. It is compared as stored, so only NUL, which PostgreSQL rejects, is invalid. */
export const sortKeyTextSchema = z
  .string()
  .refine(text => !text.includes('\0'));

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createValidationError({ cursor: 'invalid' });
  }
}

/** rows must be selected with LIMIT limit + 1: the extra row shows that another page exists. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => object,
): Page<Item> {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const sortKey = getSortKey(rows[limit - 1]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
  };
}

/** Returns the JSON of a page whose items are JSON already. */
export function serializePage({ items, nextCursor }: Page<Buffer>): Buffer {
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...items.flatMap(item => [COMMA, item]).slice(1),
    Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
  ]);
}

/** Like buildPage, for rows whose sortKey column is not part of the response. */
export function buildPageFromKeyedRows<Row extends { sortKey: object }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'sortKey'>> {
  const { items, nextCursor } = buildPage(rows, limit, row => row.sortKey);
  return {
    items: items.map(({ sortKey: _sortKey, ...item }) => item),
    nextCursor,
  };
}
