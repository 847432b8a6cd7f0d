import type { Pool } from 'pg';

import {
  foldName,
  type ItemSuggestion,
  type LastPrice,
  listItemNames,
} from '@kulis/domain';

import { buildPriceObject } from '../items/sqlFragments';
import { findKnownItem } from './knownItemRepository';

/** Returns what the last item refresh knew of a name. Prefers the last price of firmId, and falls back to the last price of any firm. */
export async function findItemDetails(
  pool: Pool,
  name: string,
  firmId?: string,
): Promise<Omit<ItemSuggestion, 'itemName' | 'examplePhotoKey'>> {
  const item = await findKnownItem(pool, foldName(name));
  if (!item) {
    return { lastPrice: null, isService: false, replacementValue: null };
  }

  const firmPrice = firmId
    ? await findFirmPrice(pool, listItemNames(item), firmId)
    : undefined;
  return {
    lastPrice: firmPrice ?? item.lastPrice,
    isService: item.isService,
    replacementValue: item.replacementValue,
    itemId: item.itemId,
    aliases: item.aliases,
    ownedQuantity: item.ownedQuantity,
    listPrice: item.listPrice,
  };
}

async function findFirmPrice(
  pool: Pool,
  foldedNames: string[],
  firmId: string,
): Promise<LastPrice | undefined> {
  const { rows } = await pool.query<{ lastPrice: LastPrice }>(
    `SELECT ${buildPriceObject('unit_price', 'rental_number')} AS "lastPrice"
     FROM (
       SELECT folded_item_name, unit_price, rental_number
       FROM sale_lines
       JOIN sales ON sale_number = rental_number
       WHERE folded_item_name = ANY ($1) AND rental_number IS NOT NULL AND unit_price > 0
         AND firm_id = $2 AND status <> 'Cancelled'
       ORDER BY sale_number DESC, position DESC
       LIMIT 1
     ) AS line
     JOIN item_names ON folded_name = folded_item_name
     JOIN items ON items.id = item_id
     WHERE rental_number > list_price_sale_number`,
    [foldedNames, firmId],
  );
  return rows[0]?.lastPrice;
}
