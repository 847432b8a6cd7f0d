import { Client, Pool, type PoolClient, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';

/**
 * A pool for a single statement, or the client of a transaction. A frequent statement that takes longer to
 * plan than to run passes a unique `name` to query(), so that each connection prepares it once.
 */
export type Database = Pool | PoolClient;

export const POOL_SIZE = 24;
/** pg closes connections beyond this count after 10 idle seconds, and a new connection must prepare every statement again. */
const WARM_CONNECTION_COUNT = 4;
const CONNECTION_TIMEOUT_MS = 10_000;
/** The app's request timeout: no phone waits for a later result. Includes the time spent waiting for locks. */
const STATEMENT_TIMEOUT_MS = 15_000;
/** Enforced by pg: a frozen PostgreSQL never reports its statement timeout. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2000;
/** Releases the locks of a server that lost power or its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createTypeParsers(): TypeOverrides {
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  // pg parses a date as local midnight by default, which shifts the day in other time zones.
  parsers.setTypeParser(types.builtins.DATE, text => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    min: WARM_CONNECTION_COUNT,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Without TCP keep-alive, a query to a host that lost power would hold its connection forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A dropped connection emits "error" on the pool while idle and on its client while checked out.
  // Either event would end the process without a listener.
  const logDisconnect = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logDisconnect);
  pool.on('connect', client => client.on('error', logDisconnect));
  return pool;
}

/** Opens a single connection. The caller ends it. */
export async function connectDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, a dropped connection would end the process. The next query rejects instead.
  client.on('error', () => {});
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
      { cause: error },
    );
  }
}
