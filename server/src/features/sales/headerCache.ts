import type { Database } from '../../db/pool';
import { SALE_HEADER_JSON } from './repository';

/** About 5 MB. */
const MAX_HEADER_COUNT = 5000;

/**
 * xmin is the transaction that wrote a row, so the key changes with every write, also by another server.
 * It must have the xmin of every row that SALE_HEADER_JSON reads.
 */
const CACHE_KEY = `concat_ws(' ', sales.id, sales.xmin,
  (SELECT xmin FROM firms WHERE firms.id = sales.firm_id),
  (SELECT xmin FROM warehouses WHERE warehouses.id = sales.warehouse_id))`;

export interface HeaderQuery {
  /** Everything after "FROM sales". */
  clauses: string;
  values: unknown[];
}

const headersByKey = new Map<string, Buffer>();

/** Returns the JSON of each selected SaleHeader. */
export async function selectHeaders(
  database: Database,
  { clauses, values }: HeaderQuery,
): Promise<Buffer[]> {
  const { rows } = await database.query<{ key: string; json: string }>(
    `SELECT ${CACHE_KEY} AS key, ${SALE_HEADER_JSON}::text AS json FROM sales ${clauses}`,
    values,
  );
  if (headersByKey.size > MAX_HEADER_COUNT) {
    headersByKey.clear();
  }
  return rows.map(({ key, json }) => {
    const header = Buffer.from(json);
    headersByKey.set(key, header);
    return header;
  });
}

/** Like selectHeaders, but reads only the keys if no selected sale has changed since it was last listed. */
export async function selectCachedHeaders(
  database: Database,
  query: HeaderQuery,
  statementName?: string,
): Promise<Buffer[]> {
  const { rows } = await database.query<{ key: string }>({
    name: statementName,
    text: `SELECT ${CACHE_KEY} AS key FROM sales ${query.clauses}`,
    values: query.values,
  });
  const headers = rows.map(row => headersByKey.get(row.key));
  return headers.every(header => header !== undefined)
    ? headers
    : selectHeaders(database, query);
}
