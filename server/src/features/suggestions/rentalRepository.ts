import type { Pool } from 'pg';

import type { ReturnMatchRequest } from '@kulis/domain';

/** Bounds the embeddings that one match reads. */
const MAX_CANDIDATE_COUNT = 5000;

/** The SQL form of isRental. */
export const IS_RENTAL =
  "(follow_up_kind IS NULL OR follow_up_kind NOT IN ('DamageCharge', 'Extension'))";

export interface PhotographedLine {
  id: string;
  photoKey: string;
  /** False while any unit is outstanding or missing, since a missing unit can still be returned. */
  isCheckedIn: boolean;
}

/** Returns the outstanding lines first, then in the order of the request's sales, which also breaks a tie between equal photos. */
export async function selectPhotographedLines(
  pool: Pool,
  {
    saleId,
    additionalSaleIds = [],
    checkedSaleLineIds = [],
  }: ReturnMatchRequest,
): Promise<PhotographedLine[]> {
  const { rows } = await pool.query<PhotographedLine>(
    `SELECT id, sale_lines.photo_key AS "photoKey",
       coalesce(returned_qty, 0) = get_dispatched_quantity(sale_lines) OR id = ANY($2) AS "isCheckedIn"
     FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (sale_id, number)
     JOIN sale_lines USING (sale_id)
     LEFT JOIN return_lines ON sale_line_id = id
     WHERE sale_lines.photo_key IS NOT NULL AND get_dispatched_quantity(sale_lines) > 0
     ORDER BY "isCheckedIn", requested.number, position
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [[...new Set([saleId, ...additionalSaleIds])], checkedSaleLineIds],
  );
  return rows;
}
