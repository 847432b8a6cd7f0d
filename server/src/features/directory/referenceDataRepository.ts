import type { ReferenceData } from '@kulis/domain';

import type { Database } from '../../db/pool';

type StoredReferenceData = Omit<ReferenceData, 'businessTimeZone'>;

const LISTED_FIRM = `json_strip_nulls(json_build_object('id', id, 'name', name, 'phone', phone))`;

export async function selectReferenceData(
  database: Database,
): Promise<StoredReferenceData> {
  const { rows } = await database.query<StoredReferenceData>(
    `SELECT
       (SELECT coalesce(json_agg(${LISTED_FIRM} ORDER BY name), '[]')
        FROM firms WHERE NOT is_archived) AS firms,
       (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY name), '[]')
        FROM warehouses WHERE NOT is_archived) AS warehouses,
       (SELECT coalesce(json_agg(${LISTED_FIRM} ORDER BY name), '[]')
        FROM firms WHERE is_archived) AS "archivedFirms",
       (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY name), '[]')
        FROM warehouses WHERE is_archived) AS "archivedWarehouses",
       (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'targetFirmId', target_firm_id)), '[]')
        FROM merged_firms) AS "mergedFirms",
       (SELECT terms FROM company_profile) AS terms,
       (SELECT vat_rate FROM company_profile) AS "vatRate"`,
  );
  return rows[0];
}
