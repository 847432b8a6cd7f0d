import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { createApp } from './app';
import type { ServerConfig } from './config';
import type { Clock, ServerContext } from './context';
import { createPool } from './db/pool';
import { findLastRestore } from './features/backups/repository';
import { createDocumentRenderer } from './features/documents/documentRenderer';
import { openMediaStore } from './features/media/mediaDirectory';
import type {
  SuggestionContext,
  SuggestionService,
} from './features/suggestions/suggestionService';
import { MINIMUM_APP_VERSION } from './http/appVersion';
import { createRequestQueues } from './http/requestQueues';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 50;

export interface ServerDependencies {
  clock: Clock;
  logger: Logger;
  createSuggestionService(context: SuggestionContext): SuggestionService;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes the requests in progress, then releases every resource. */
  close(): Promise<void>;
}

/** Starts the API on a database that is already migrated. */
export async function startServer(
  config: ServerConfig,
  { clock, logger, createSuggestionService }: ServerDependencies,
): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, logger);
  const mediaStore = await openMediaStore(pool, config.MEDIA_DIRECTORY);
  const context: ServerContext = {
    pool,
    mediaStore,
    suggestionService: createSuggestionService({ pool, mediaStore, logger }),
    documentRenderer: createDocumentRenderer(logger),
    queues: createRequestQueues(),
    clock,
    logger,
    businessTimeZone: config.BUSINESS_TIME_ZONE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    minimumAppVersion: MINIMUM_APP_VERSION,
    lastRestore: await findLastRestore(pool),
  };

  const httpServer = createApp(context).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await closeHttpServer(httpServer);
      await context.suggestionService.close();
      await context.documentRenderer.close();
      await pool.end();
    },
  };
}

/** Waits up to SHUTDOWN_TIMEOUT_MS for the requests in progress. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle now. A busy keep-alive connection would go on serving.
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idlePoll = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_POLL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idlePoll);
  clearTimeout(timeout);
}
