import type { Client, Pool } from 'pg';

const TABLES_FILLED_BY_MIGRATIONS = [
  'migrations',
  'company_profile',
  'installation',
];

/** Returns a table that has a row, in any schema. A database that was only migrated has none. */
export async function findTableWithData(
  database: Pool | Client,
): Promise<string | undefined> {
  const { rows: tables } = await database.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
       AND NOT (schemaname = 'public' AND tablename = ANY($1))
     ORDER BY name`,
    [TABLES_FILLED_BY_MIGRATIONS],
  );
  for (const { name } of tables) {
    const { rowCount } = await database.query(`SELECT FROM ${name} LIMIT 1`);
    if (rowCount === 1) {
      return name;
    }
  }
  return undefined;
}
