import type { Pool } from 'pg';

import type { ItemSuggestion, LastPrice } from '@kulis/domain';

const MAX_KNOWN_ITEM_COUNT = 2000;
/** A phone stores the lists of up to 20 firms. */
const MAX_FIRM_ITEM_COUNT = 1000;
// These bound the work of selectFirmItems, whatever the size of the firm's history.
const RECENT_SALE_COUNT = 500;
const RECENT_LINE_COUNT = 5000;

/** A name that was retired as an item can live on as a service. */
export const IS_KNOWN = '(is_service OR (is_listed AND NOT is_retired))';

const KNOWN_ITEM_COLUMNS = `
  item_name AS "itemName", cover_photo_key AS "examplePhotoKey", is_service AS "isService",
  replacement_value AS "replacementValue", last_sale_number AS "lastSaleNumber",
  CASE WHEN is_listed THEN id END AS "itemId", nullif(aliases, '{}') AS aliases,
  owned_quantity AS "ownedQuantity", list_price AS "listPrice"`;
const LAST_PRICE_COLUMNS =
  'last_unit_price AS "unitPrice", last_price_sale_number AS "priceSaleNumber"';

interface KnownItemRow {
  itemName: string;
  examplePhotoKey: string | null;
  isService: boolean;
  replacementValue: string | null;
  lastSaleNumber: number | null;
  itemId: string | null;
  aliases: string[] | null;
  ownedQuantity: number | null;
  listPrice: string | null;
  unitPrice: string | null;
  priceSaleNumber: number | null;
}

type PriceSource = Omit<LastPrice, 'unitPrice'>;

export async function findKnownItem(
  pool: Pool,
  foldedName: string,
): Promise<ItemSuggestion | undefined> {
  const { rows } = await pool.query<KnownItemRow>(
    `SELECT ${KNOWN_ITEM_COLUMNS}, ${LAST_PRICE_COLUMNS} FROM items
     WHERE id = (SELECT item_id FROM item_names WHERE folded_name = $1)`,
    [foldedName],
  );
  return (await completeRows(pool, rows))[0];
}

/** Returns the most recently entered names. Those that were only imported come last. */
export async function selectRecentItems(pool: Pool): Promise<ItemSuggestion[]> {
  const { rows } = await pool.query<KnownItemRow>(
    `SELECT ${KNOWN_ITEM_COLUMNS}, ${LAST_PRICE_COLUMNS} FROM items
     WHERE ${IS_KNOWN}
     ORDER BY recency_rank, last_sale_number DESC, last_position DESC
     LIMIT $1`,
    [MAX_KNOWN_ITEM_COUNT],
  );
  return completeRows(pool, rows);
}

/** Returns the names that the firm rented most recently, with its own prices. */
export async function selectFirmItems(
  pool: Pool,
  firmId: string,
): Promise<ItemSuggestion[]> {
  const { rows } = await pool.query<KnownItemRow>(
    `WITH recent_lines AS (
       SELECT folded_item_name, rental_number, position, unit_price, status
       FROM (SELECT id, sale_number, status FROM sales WHERE firm_id = $1 ORDER BY sale_number DESC LIMIT $2) AS sale
       JOIN sale_lines ON sale_id = sale.id
       WHERE rental_number IS NOT NULL
       ORDER BY sale_number DESC
       LIMIT $3
     ), firm_names AS (
       SELECT folded_item_name, max((rental_number::bigint << 32) + position) AS last_line,
         max(ARRAY[rental_number, position, unit_price]) FILTER (WHERE unit_price > 0 AND status <> 'Cancelled') AS priced_line
       FROM recent_lines
       GROUP BY folded_item_name
       ORDER BY last_line DESC
       LIMIT $4
     ), firm_items AS (
       SELECT (SELECT item_id FROM item_names WHERE folded_name = folded_item_name),
         max(last_line) AS last_line, max(priced_line) AS priced_line
       FROM firm_names
       GROUP BY item_id
     )
     SELECT item.*
     FROM firm_items, LATERAL (
       SELECT ${KNOWN_ITEM_COLUMNS}, priced_line[3] AS "unitPrice",
         CASE WHEN priced_line[1] > list_price_sale_number THEN priced_line[1]::integer END AS "priceSaleNumber"
       FROM items
       WHERE id = item_id AND ${IS_KNOWN}
       LIMIT 1
     ) AS item
     ORDER BY last_line DESC`,
    [firmId, RECENT_SALE_COUNT, RECENT_LINE_COUNT, MAX_FIRM_ITEM_COUNT],
  );
  return completeRows(pool, rows);
}

/** The list is long, so the fields that few items have are left out when empty. */
async function completeRows(
  pool: Pool,
  rows: KnownItemRow[],
): Promise<ItemSuggestion[]> {
  const sources = await selectPriceSources(pool, rows);
  return rows.map(row => {
    const { unitPrice } = row;
    const source = sources.get(row.priceSaleNumber);
    return {
      itemName: row.itemName,
      examplePhotoKey: row.examplePhotoKey,
      lastPrice: unitPrice && source ? { unitPrice, ...source } : null,
      isService: row.isService,
      replacementValue: row.replacementValue,
      lastSaleNumber: row.lastSaleNumber ?? undefined,
      itemId: row.itemId ?? undefined,
      aliases: row.aliases ?? undefined,
      ownedQuantity: row.ownedQuantity ?? undefined,
      listPrice: row.listPrice ?? undefined,
    };
  });
}

/** Thousands of prices come from a few hundred sales, so each sale is read once instead of being joined. */
async function selectPriceSources(
  pool: Pool,
  itemRows: KnownItemRow[],
): Promise<Map<number | null, PriceSource>> {
  const { rows } = await pool.query<PriceSource>(
    `SELECT firm_id AS "firmId", (SELECT name FROM firms WHERE firms.id = firm_id) AS "firmName",
       sale_number AS "saleNumber", delivery_date AS "deliveryDate", return_due_date AS "returnDueDate"
     FROM sales
     WHERE sale_number = ANY ($1)`,
    [[...new Set(itemRows.map(row => row.priceSaleNumber))]],
  );
  return new Map(rows.map(source => [source.saleNumber, source]));
}
