import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

import type { Pool, PoolClient } from 'pg';
import type { Response, Test } from 'supertest';

import { runTransaction } from '@kulis/server/src/db/transaction';

import { waitUntil } from '../waitUntil';
import { SERVER_APPLICATION_NAME } from './testServerProcesses';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection and rejects new ones. */
  stop(): Promise<void>;
  restart(): Promise<void>;
  /** Keeps accepting connections, and forwards nothing more to PostgreSQL. */
  freeze(): void;
}

/** Starts a TCP proxy on loopback, so that a test can cause an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isFrozen = false;
  const proxy = createServer(socket => {
    sockets.add(socket);
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    const filter = new Transform({
      transform: (chunk, _encoding, callback) =>
        callback(null, isFrozen ? undefined : chunk),
    });
    pipeline(socket, filter, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyPort = (proxy.address() as AddressInfo).port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  return {
    databaseUrl: proxyUrl.toString(),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(proxy.close(), 'close');
    },
    async restart() {
      await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    freeze() {
      isFrozen = true;
    },
  };
}

/** Terminates the backends that the server processes hold in the database of this pool. */
export async function terminateServerConnections(pool: Pool): Promise<void> {
  await pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [SERVER_APPLICATION_NAME],
  );
}

/**
 * Sends a request that writes to the table, and calls interrupt while a lock holds that write inside its
 * transaction. Resolves with the response after the lock is released.
 */
export async function interruptRequest(
  pool: Pool,
  table: string,
  request: Test,
  interrupt: () => Promise<unknown>,
): Promise<Response> {
  await runTransaction(pool, async client => {
    await client.query(`LOCK TABLE ${table} IN SHARE MODE`);
    // Starts the request. Its failure is reported when it is awaited below.
    request.catch(() => undefined);
    await waitUntil(() => isBlockingAnotherBackend(client));
    await interrupt();
  });
  return request;
}

async function isBlockingAnotherBackend(client: PoolClient): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rowCount !== 0;
}

/** Holds firstRequest at its write to the table until secondRequest waits for a lock too. */
export async function overlapRequests(
  pool: Pool,
  table: string,
  firstRequest: Test,
  secondRequest: Test,
): Promise<Response[]> {
  await interruptRequest(pool, table, firstRequest, () => {
    secondRequest.catch(() => undefined);
    return waitUntil(async () => (await countBlockedBackends(pool)) === 2);
  });
  return Promise.all([firstRequest, secondRequest]);
}

export async function countBlockedBackends(pool: Pool): Promise<number | null> {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
