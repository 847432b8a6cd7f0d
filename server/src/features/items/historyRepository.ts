import type { ItemDetail } from '@kulis/domain';

import type { Database } from '../../db/pool';
import {
  buildExampleCondition,
  buildLatestLinesQuery,
  buildLatestPurchasesQuery,
  buildPriceObject,
  HAS_REUSABLE_PRICE,
} from './sqlFragments';

/** Bounds each list. */
const ENTRY_COUNT = 20;

const HAS_EXAMPLE = buildExampleCondition('photo_key');

/** The photos of lines and purchases lead, so that the first one is the cover. */
const PHOTO_KEYS_QUERY = `
  SELECT photo_key FROM (
    SELECT photo_key, ARRAY[1, -rental_number, -position] AS sort_key
    FROM (${buildLatestLinesQuery('photo_key', HAS_EXAMPLE, ENTRY_COUNT)}) AS lines
    UNION ALL
    SELECT photo_key, ARRAY[2, -sequence_number] FROM (${buildLatestPurchasesQuery(HAS_EXAMPLE, ENTRY_COUNT)}) AS purchases
    UNION ALL (
      SELECT photo.key, ARRAY[3, -rental_number, -position, photo.number::integer] AS sort_key
      FROM (${buildLatestLinesQuery('id', 'true', ENTRY_COUNT)}) AS lines
      JOIN return_lines ON sale_line_id = lines.id,
        unnest(photo_key || additional_photo_keys) WITH ORDINALITY AS photo (key, number)
      WHERE ${buildExampleCondition('photo.key')}
      ORDER BY sort_key
      LIMIT ${ENTRY_COUNT}
    )
  ) AS photos
  GROUP BY photo_key
  ORDER BY min(sort_key)`;

const PRICES_QUERY = `
  SELECT ${buildPriceObject('unit_price', 'rental_number')}::jsonb || jsonb_build_object('saleId', sale_id)
  FROM (${buildLatestLinesQuery('sale_id, unit_price', HAS_REUSABLE_PRICE, ENTRY_COUNT)}) AS lines
  GROUP BY rental_number, sale_id, unit_price
  ORDER BY rental_number DESC, max(position) DESC`;

const LOSSES_QUERY = `
  SELECT json_build_object(
    'saleId', sales.id, 'saleNumber', sale_number, 'firmName', (SELECT name FROM firms WHERE firms.id = firm_id),
    'projectName', project_name, 'deliveryDate', delivery_date, 'saleLineId', sale_line_id,
    'damagedQty', damaged_qty, 'missingQty', missing_qty, 'note', note, 'photoKey', photo_key
  )
  FROM (SELECT sale_line_id FROM losses ORDER BY rental_number DESC, sale_line_id LIMIT ${ENTRY_COUNT}) AS latest_losses
  JOIN return_lines USING (sale_line_id)
  JOIN sales ON sales.id = sale_id
  ORDER BY sale_number DESC, sale_line_id`;

type ItemHistory = Pick<
  ItemDetail,
  'photoKeys' | 'prices' | 'losses' | 'damagedQuantity' | 'missingQuantity'
>;

export async function getItemHistory(
  database: Database,
  itemId: string,
): Promise<ItemHistory> {
  const { rows } = await database.query<ItemHistory>({
    name: 'getItemHistory',
    text: `WITH losses AS (SELECT item_losses.* FROM item_names JOIN item_losses USING (folded_name) WHERE item_id = $1)
           SELECT ARRAY(${PHOTO_KEYS_QUERY}) AS "photoKeys",
             to_json(ARRAY(${PRICES_QUERY})) AS prices,
             to_json(ARRAY(${LOSSES_QUERY})) AS losses,
             (SELECT coalesce(sum(damaged_qty), 0)::integer FROM losses) AS "damagedQuantity",
             (SELECT coalesce(sum(missing_qty), 0)::integer FROM losses) AS "missingQuantity"
           FROM items
           WHERE id = $1`,
    values: [itemId],
  });
  return rows[0];
}
