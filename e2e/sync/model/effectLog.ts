import type { Pool } from 'pg';

/** The tables and columns in which saves put their markers. A deleted row logs "deleted-<id>". */
const MARKER_COLUMNS = [
  ['sales', 'project_name'],
  ['sale_lines', 'item_name'],
  ['sale_notes', 'text'],
  ['signatures', 'signer_name'],
  ['return_lines', 'note'],
  ['invoices', 'invoice_no'],
  ['project_purchases', 'item_name'],
  ['expenses', 'category'],
];

/** Logs every committed change of a marker column, independently of the server's idempotency records. */
export async function installEffectLog(pool: Pool) {
  await pool.query(`
    CREATE TABLE IF NOT EXISTS effect_log (position serial, marker text, old_row jsonb);
    -- The arguments are the column and a prefix for its value.
    CREATE OR REPLACE FUNCTION log_effect() RETURNS trigger AS $$
    BEGIN
      IF to_jsonb(NEW) ->> TG_ARGV[0] IS DISTINCT FROM to_jsonb(OLD) ->> TG_ARGV[0] THEN
        INSERT INTO effect_log (marker, old_row)
        VALUES (
          coalesce(TG_ARGV[1] || (to_jsonb(NEW) ->> TG_ARGV[0]), 'deleted-' || (to_jsonb(OLD) ->> 'id')), to_jsonb(OLD)
        );
      END IF;
      RETURN NULL;
    END $$ LANGUAGE plpgsql`);
  for (const [table, column] of MARKER_COLUMNS) {
    await pool.query(`
      CREATE OR REPLACE TRIGGER log_${column} AFTER INSERT OR UPDATE OR DELETE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION log_effect('${column}', '')`);
  }
  await pool.query(`
    CREATE OR REPLACE TRIGGER log_status AFTER UPDATE ON sales
    FOR EACH ROW EXECUTE FUNCTION log_effect('status', '');
    CREATE OR REPLACE TRIGGER log_dispatched_quantity AFTER UPDATE ON sale_lines
    FOR EACH ROW EXECUTE FUNCTION log_effect('dispatched_quantity', 'marker-')`);
}

export interface Effect {
  marker: string;
  /** Null for an insertion. */
  oldRow: Record<string, unknown> | null;
}

/** Returns the effects in the order of their commits. */
export async function readEffectLog(pool: Pool): Promise<Effect[]> {
  const { rows } = await pool.query(
    'SELECT marker, old_row AS "oldRow" FROM effect_log ORDER BY position',
  );
  return rows;
}
