import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { createApp } from './app';
import type { ServerConfig } from './config';
import { type Clock, type ServerContext } from './context';
import { createPool } from './db/pool';
import { createMediaStore } from './features/media/mediaStore';
import type { SuggestionService } from './features/suggestions/suggestionService';

export interface ServerDependencies {
  clock: Clock;
  logger: Logger;
  createSuggestionService(
    context: Pick<ServerContext, 'pool' | 'mediaStore' | 'logger'>,
  ): SuggestionService;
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
  const mediaStore = await createMediaStore(config.MEDIA_DIRECTORY);
  const pool = createPool(config.DATABASE_URL, logger);
  const context: ServerContext = {
    pool,
    mediaStore,
    suggestionService: createSuggestionService({ pool, mediaStore, logger }),
    clock,
    logger,
    businessTimeZone: config.BUSINESS_TIME_ZONE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };

  const httpServer = createApp(context).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await once(httpServer.close(), 'close');
      await context.suggestionService.close();
      await pool.end();
    },
  };
}
