import type { Booking, ItemStock } from '@kulis/domain';

import type { Database } from '../../db/pool';
import { CAN_DISPATCH, IS_OUTSTANDING } from '../sales/filterConditions';

/**
 * The SQL form of countUnitsByItem: selects item_id, sale_id and quantity for the folded names $1 in the sales that meet
 * saleCondition. It starts from those sales, because a common name has far more lines than all open sales together.
 */
export function buildBookedUnitsQuery(saleCondition: string): string {
  return `
    WITH open_lines AS MATERIALIZED (
      SELECT id, sale_id, folded_item_name, get_dispatched_quantity(sale_lines) AS quantity
      FROM sale_lines
      WHERE sale_id = ANY (ARRAY(SELECT id FROM sales WHERE ${saleCondition}))
        AND folded_item_name = ANY ($1) AND rental_number IS NOT NULL
    )
    SELECT (SELECT item_id FROM item_names WHERE folded_name = folded_item_name), sale_id,
      sum(quantity - coalesce((SELECT returned_qty + missing_qty FROM return_lines WHERE sale_line_id = id), 0))::integer AS quantity
    FROM open_lines
    GROUP BY 1, 2`;
}

/** Returns the bookings under foldedNames by item id, in the order of ItemDetail. */
export async function selectBookings(
  database: Database,
  foldedNames: string[],
): Promise<Map<string, Booking[]>> {
  const { rows } = await database.query<Booking & { itemId: string }>(
    `SELECT item_id AS "itemId", sale_id AS "saleId", sale_number AS "saleNumber",
       (SELECT name FROM firms WHERE firms.id = firm_id) AS "firmName", project_name AS "projectName",
       delivery_date AS "deliveryDate", return_due_date AS "returnDueDate", dispatched_at IS NOT NULL AS "isOutstanding", quantity
     FROM (${buildBookedUnitsQuery(`(${IS_OUTSTANDING}) OR (${CAN_DISPATCH})`)}) AS units
     JOIN sales ON sales.id = sale_id
     WHERE quantity > 0
     ORDER BY "isOutstanding" DESC, CASE WHEN dispatched_at IS NULL THEN delivery_date ELSE return_due_date END, sale_number`,
    [foldedNames],
  );
  const bookingsByItemId = new Map<string, Booking[]>();
  for (const { itemId, ...booking } of rows) {
    const bookings = bookingsByItemId.get(itemId) ?? [];
    bookings.push(booking);
    bookingsByItemId.set(itemId, bookings);
  }
  return bookingsByItemId;
}

export async function selectItemsByName(
  database: Database,
  foldedNames: string[],
): Promise<Omit<ItemStock, 'bookings'>[]> {
  const { rows } = await database.query<Omit<ItemStock, 'bookings'>>(
    `SELECT id, item_name AS "itemName", aliases, owned_quantity AS "ownedQuantity", is_retired AS "isRetired"
     FROM items
     WHERE is_listed AND id IN (SELECT item_id FROM item_names WHERE folded_name = ANY ($1))
     ORDER BY item_name`,
    [foldedNames],
  );
  return rows;
}
