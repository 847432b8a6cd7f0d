import { z } from 'zod';

import {
  type Item,
  type ItemListQuery,
  type ItemSort,
  splitSearchTerms,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { createValueBinder } from '../../db/queryValues';
import { buildLikePatterns } from '../../db/search';
import { sortKeyTextSchema } from '../../http/pagination';
import { ITEM_COLUMNS } from './repository';

const TRIGRAM_LENGTH = 3;

/** Items of equal rank are sorted by name. */
const RANKS_BY_SORT: Record<ItemSort, string> = {
  name: '0::numeric',
  recent: 'recency_rank',
  earnings: 'earnings_rank',
  unused: 'usage_rank',
};

export const itemSortKeySchema = z.object({
  rank: z.string().regex(/^-?\d{1,20}(\.\d{1,20})?$/),
  itemName: sortKeyTextSchema,
});
type ItemSortKey = z.output<typeof itemSortKeySchema>;

/** Returns up to query.limit + 1 items that sort after `after`. */
export async function selectItems(
  database: Database,
  query: ItemListQuery,
  after: ItemSortKey | undefined,
): Promise<(Item & { sortKey: ItemSortKey })[]> {
  const rank = RANKS_BY_SORT[query.sort];
  const values: unknown[] = [query.limit + 1];
  const bindValue = createValueBinder(values);
  const conditions = [
    `is_listed AND is_retired = ${bindValue(query.isRetired)}`,
    ...buildLikePatterns(query.search).map(
      pattern => `search_text LIKE ${bindValue(pattern)}`,
    ),
  ];
  if (after) {
    const itemName = bindValue(after.itemName);
    conditions.push(
      query.sort === 'name'
        ? `item_name > ${itemName}`
        : `(${rank}, item_name) > (${bindValue(after.rank)}, ${itemName})`,
    );
  }
  // The matches of a search can all lie at the end of the list's index, so they are found first and then sorted.
  // A term too short for the trigram index can match nearly every item, and is faster in the list's order.
  const materialization = splitSearchTerms(query.search ?? '').some(
    term => term.length >= TRIGRAM_LENGTH,
  )
    ? 'MATERIALIZED'
    : 'NOT MATERIALIZED';
  const { rows } = await database.query<Item & { sortKey: ItemSortKey }>(
    `WITH matches AS ${materialization} (SELECT id, ${rank} AS rank, item_name FROM items WHERE ${conditions.join(' AND ')})
     SELECT ${ITEM_COLUMNS}, json_build_object('rank', rank::text, 'itemName', item_name) AS "sortKey"
     FROM (SELECT id, rank FROM matches ORDER BY rank, item_name LIMIT $1) AS page
     JOIN items USING (id)
     ORDER BY rank, item_name`,
    values,
  );
  return rows;
}
