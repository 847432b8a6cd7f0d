import type { Pool } from 'pg';

import {
  foldName,
  type ItemDetails,
  type ItemSuggestion,
  type LastPrice,
} from '@kulis/domain';

import { IS_RENTAL } from './rentalRepository';

const MAX_RENTED_ITEM_COUNT = 2000;
/** Bounds the work of selectRentedItems, whatever the size of sale_lines. */
const RECENT_LINE_COUNT = 20_000;

/** The customer of a cancelled sale may have rejected its prices. */
const HAS_REUSABLE_PRICE = "unit_price > 0 AND status <> 'Cancelled'";

const LAST_PRICE_OBJECT = `json_build_object(
  'unitPrice', unit_price::text, 'firmId', firm_id, 'firmName', (SELECT name FROM firms WHERE firms.id = firm_id),
  'saleNumber', sale_number, 'deliveryDate', delivery_date, 'returnDueDate', return_due_date
)`;

/** Prefers the last price of firmId, and falls back to the last price of any firm. */
export async function findLastPrice(
  pool: Pool,
  itemName: string,
  firmId?: string,
): Promise<LastPrice | null> {
  const { rows } = await pool.query<{ lastPrice: LastPrice }>(
    `SELECT ${LAST_PRICE_OBJECT} AS "lastPrice"
     FROM sale_lines
     JOIN sales ON sales.id = sale_id
     WHERE folded_item_name = $1 AND ${HAS_REUSABLE_PRICE} AND ${IS_RENTAL} AND ($2::uuid IS NULL OR firm_id = $2)
     ORDER BY sale_number DESC, position DESC
     LIMIT 1`,
    [foldName(itemName), firmId],
  );
  if (rows.length === 0 && firmId) {
    return findLastPrice(pool, itemName);
  }
  return rows[0]?.lastPrice ?? null;
}

export async function findItemDetails(
  pool: Pool,
  itemName: string,
): Promise<ItemDetails> {
  const rentalLines = `sale_lines JOIN sales ON sales.id = sale_id WHERE folded_item_name = $1 AND ${IS_RENTAL}`;
  const lastLine = 'ORDER BY sale_number DESC, position DESC LIMIT 1';
  // EXISTS uses a partial index, so the lines of a name that was never a service are not read.
  const { rows } = await pool.query<ItemDetails>(
    `SELECT EXISTS (SELECT FROM ${rentalLines} AND is_service) AND (SELECT is_service FROM ${rentalLines} ${lastLine}) AS "isService",
       (SELECT replacement_value FROM ${rentalLines} AND replacement_value IS NOT NULL ${lastLine}) AS "replacementValue"`,
    [foldName(itemName)],
  );
  return rows[0];
}

/** Returns the most recently used names. With firmId, names and prices come from that firm's sales only. */
export async function selectRentedItems(
  pool: Pool,
  firmId?: string,
): Promise<ItemSuggestion[]> {
  const { rows } = await pool.query<ItemSuggestion>(
    `WITH recent_lines AS (
       SELECT line.*, sale_number, status
       FROM (
         SELECT id, sale_number, status FROM sales
         WHERE ${IS_RENTAL} AND ($1::uuid IS NULL OR firm_id = $1)
         ORDER BY sale_number DESC
       ) AS sale
       JOIN sale_lines AS line ON line.sale_id = sale.id
       ORDER BY sale_number DESC
       LIMIT $2
     ), items AS (
       SELECT max(ARRAY[sale_number, position]) AS last_use,
         (array_agg(item_name ORDER BY sale_number DESC, position DESC))[1] AS item_name,
         (array_agg(photo_key ORDER BY sale_number DESC, position DESC) FILTER (WHERE photo_key IS NOT NULL))[1] AS photo_key,
         max(ARRAY[sale_number, position]) FILTER (WHERE is_service) AS last_service_use,
         (array_agg(replacement_value ORDER BY sale_number DESC, position DESC) FILTER (WHERE replacement_value IS NOT NULL))[1] AS replacement_value,
         (array_agg(id ORDER BY sale_number DESC, position DESC) FILTER (WHERE ${HAS_REUSABLE_PRICE}))[1] AS priced_line_id
       FROM recent_lines
       GROUP BY folded_item_name COLLATE "C"
       ORDER BY last_use DESC
       LIMIT $3
     )
     SELECT item_name AS "itemName", photo_key AS "examplePhotoKey",
       last_service_use IS NOT DISTINCT FROM last_use AS "isService",
       replacement_value AS "replacementValue", last_use[1] AS "lastSaleNumber", (
         SELECT ${LAST_PRICE_OBJECT} FROM sale_lines JOIN sales ON sales.id = sale_id
         WHERE sale_lines.id = priced_line_id
       ) AS "lastPrice"
     FROM items
     ORDER BY last_use DESC`,
    [firmId, RECENT_LINE_COUNT, MAX_RENTED_ITEM_COUNT],
  );
  return rows;
}
