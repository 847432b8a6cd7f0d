import type { Pool, PoolClient } from 'pg';

type TransactionBody<Result> = (client: PoolClient) => Promise<Result>;

export function runTransaction<Result>(
  pool: Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runBetweenBeginAndCommit(pool, 'BEGIN', body);
}

/** Runs several reads against one snapshot of the database. */
export function readSnapshot<Result>(
  pool: Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runBetweenBeginAndCommit(
    pool,
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
    body,
  );
}

async function runBetweenBeginAndCommit<Result>(
  pool: Pool,
  beginStatement: string,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await client.query(beginStatement);
    const result = await body(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause: Error) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error makes the pool discard the connection.
    client.release(rollbackError);
  }
}
