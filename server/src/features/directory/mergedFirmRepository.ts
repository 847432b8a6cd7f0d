import { foldName, type MergedFirm, type NamedReference } from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { WriteContext } from '../../http/write';

/** Returns the id of the firm that firmId was merged into, or else firmId. A write must hold lockFirmsShared or lockSale. */
export async function resolveFirmId(
  database: Database,
  firmId: string,
): Promise<string> {
  const { rows } = await database.query<{ id: string }>({
    name: 'resolveFirmId',
    text: 'SELECT target_firm_id AS id FROM merged_firms WHERE id = $1',
    values: [firmId],
  });
  return rows[0]?.id ?? firmId;
}

/** Returns the id of the firm that a firm of this name was merged into, unless a firm has taken the name since. */
export async function findMergeTargetId(
  database: Database,
  name: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT target_firm_id AS id FROM merged_firms
     WHERE folded_name = $1 AND NOT EXISTS (SELECT FROM firms WHERE folded_name = $1)
     ORDER BY merged_at DESC
     LIMIT 1`,
    [foldName(name)],
  );
  return rows[0]?.id;
}

/** Returns the firms that were merged into targetFirmId or, without it, into any firm. The latest merge is last. */
export async function selectMergedFirms(
  database: Database,
  targetFirmId?: string,
): Promise<MergedFirm[]> {
  const { rows } = await database.query<MergedFirm>(
    `SELECT id, name, target_firm_id AS "targetFirmId" FROM merged_firms
     WHERE $1::uuid IS NULL OR target_firm_id = $1
     ORDER BY merged_at`,
    [targetFirmId],
  );
  return rows;
}

/** Points every reference to sourceFirm at targetFirm, adds an event to each moved sale and deletes sourceFirm. */
export async function replaceFirm(
  { client, user, now }: WriteContext,
  sourceFirm: NamedReference,
  targetFirm: NamedReference,
): Promise<void> {
  const changes = [
    { field: 'firmName', oldValue: sourceFirm.name, newValue: targetFirm.name },
  ];
  await client.query(
    `WITH moved_sales AS (
       UPDATE sales SET firm_id = $2, version = version + 1, updated_at = $3 WHERE firm_id = $1 RETURNING id
     )
     INSERT INTO sale_events (sale_id, type, actor_id, occurred_at, changes)
     SELECT id, 'SaleUpdated', $4, $3, $5 FROM moved_sales`,
    [sourceFirm.id, targetFirm.id, now, user.id, JSON.stringify(changes)],
  );
  await client.query(
    'UPDATE merged_firms SET target_firm_id = $2 WHERE target_firm_id = $1',
    [sourceFirm.id, targetFirm.id],
  );
  await client.query(
    'INSERT INTO merged_firms (id, name, folded_name, target_firm_id, merged_at) VALUES ($1, $2, $3, $4, $5)',
    [
      sourceFirm.id,
      sourceFirm.name,
      foldName(sourceFirm.name),
      targetFirm.id,
      now,
    ],
  );
  await client.query('DELETE FROM firms WHERE id = $1', [sourceFirm.id]);
}
