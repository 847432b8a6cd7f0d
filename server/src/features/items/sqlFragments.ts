// The fragments that concern an item need a relation named items in an enclosing query.

/** The customer of a cancelled sale may have rejected its prices. */
export const HAS_REUSABLE_PRICE = `
  unit_price > 0 AND (SELECT status FROM sales WHERE sale_number = rental_number) <> 'Cancelled'`;

/**
 * Selects rental_number, position and `columns` of the item's latest rental lines that meet `condition`.
 * Each of its names is read in the order of an index, so the cost does not grow with the number of its lines.
 */
export function buildLatestLinesQuery(
  columns: string,
  condition: string,
  limit = 1,
): string {
  const order = `ORDER BY rental_number DESC, position DESC LIMIT ${limit}`;
  return `
    SELECT latest_lines.* FROM item_names, LATERAL (
      SELECT rental_number, position, ${columns} FROM sale_lines
      WHERE folded_item_name = item_names.folded_name AND rental_number IS NOT NULL AND ${condition}
      ${order}
    ) AS latest_lines
    WHERE item_names.item_id = items.id
    ${order}`;
}

/** Like buildLatestLinesQuery, for the item's purchases. */
export function buildLatestPurchasesQuery(
  condition: string,
  limit = 1,
): string {
  const order = `ORDER BY sequence_number DESC LIMIT ${limit}`;
  return `
    SELECT latest_purchases.* FROM item_names, LATERAL (
      SELECT sequence_number, item_name, photo_key, created_at FROM project_purchases
      WHERE folded_item_name = item_names.folded_name AND ${condition}
      ${order}
    ) AS latest_purchases
    WHERE item_names.item_id = items.id
    ${order}`;
}

/** Holds when the column has a photo that no manager removed from the item. */
export function buildExampleCondition(photoColumn: string): string {
  return `${photoColumn} IS NOT NULL
    AND ${photoColumn} <> ALL (ARRAY(SELECT photo_key FROM removed_item_photos WHERE item_id = items.id))`;
}

/** Gives a LastPrice as JSON, or null when saleNumberColumn is null. */
export function buildPriceObject(
  unitPriceColumn: string,
  saleNumberColumn: string,
): string {
  return `(
    SELECT json_build_object(
      'unitPrice', ${unitPriceColumn}::text, 'firmId', firm_id, 'firmName', (SELECT name FROM firms WHERE firms.id = firm_id),
      'saleNumber', sale_number, 'deliveryDate', delivery_date, 'returnDueDate', return_due_date
    )
    FROM sales WHERE sale_number = ${saleNumberColumn})`;
}
