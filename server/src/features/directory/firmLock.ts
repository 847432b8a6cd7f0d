import type { PoolClient } from 'pg';

// The lock is on the sales table, because lockSale then takes its shared mode too. A merge changes any number
// of sales, and row locks would deadlock with the writes that lock several sales in another order.

/** Keeps merges and imports out until the transaction ends. Call it before reading or locking a firm. */
export async function lockFirmsShared(client: PoolClient): Promise<void> {
  await client.query('LOCK TABLE sales IN ROW SHARE MODE');
}

/** Waits for the running writes to firms and sales, and blocks new ones. Reads continue. */
export async function lockFirmsExclusively(client: PoolClient): Promise<void> {
  await client.query('LOCK TABLE sales IN EXCLUSIVE MODE');
}
