import { once } from 'node:events';

import { pino } from 'pino';

import { readServerConfig } from './config';
import { systemClock } from './context';
import { migrateDatabase } from './db/migrate';
import { startDispatchJob } from './jobs/dispatchJob';
import { startItemRefreshJob } from './jobs/itemRefreshJob';
import { startPurgeJob } from './jobs/purgeJob';
import { startRestoreCheckJob } from './jobs/restoreCheckJob';
import { type ServerDependencies, startServer } from './startServer';

/** Reads the configuration, migrates the database, then serves and runs the jobs until SIGINT, SIGTERM or a restore. */
export async function runServerProcess(
  createSuggestionService: ServerDependencies['createSuggestionService'],
): Promise<void> {
  try {
    const config = readServerConfig(process.env);
    const logger = pino({ level: config.LOG_LEVEL });
    await migrateDatabase(config.DATABASE_URL, logger);
    const server = await startServer(config, {
      clock: systemClock,
      logger,
      createSuggestionService,
    });
    const shutdown = new AbortController();
    const shutdownRequest = once(shutdown.signal, 'abort');
    const requestShutdown = (reason: string): void => shutdown.abort(reason);
    const jobs = [
      startDispatchJob(server.context),
      startItemRefreshJob(server.context),
      startPurgeJob(server.context),
      startRestoreCheckJob(server.context, () => {
        process.exitCode = 1;
        requestShutdown('database restored');
      }),
    ];
    // The listeners stay registered: npm forwards a signal that the process group has already received.
    process.on('SIGINT', requestShutdown).on('SIGTERM', requestShutdown);
    logger.info({ host: config.HOST, port: server.port }, 'Server listening');

    await shutdownRequest;
    logger.info({ reason: shutdown.signal.reason }, 'Server stopping');
    await Promise.all(jobs.map(job => job.stop()));
    await server.close();
    logger.info('Server stopped');
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
