import { pino } from 'pino';

import { readServerConfig } from './config';
import { systemClock } from './context';
import { migrateDatabase } from './db/migrate';
import { startDispatchJob } from './jobs/dispatchJob';
import { startPurgeJob } from './jobs/purgeJob';
import { type ServerDependencies, startServer } from './startServer';

/** Reads the configuration, migrates the database, then serves and runs the jobs until SIGINT or SIGTERM. */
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
    const jobs = [
      startDispatchJob(server.context),
      startPurgeJob(server.context),
    ];
    // The listeners stay registered: npm forwards a signal that the process group has already received.
    const shutdownSignal = new Promise(resolve =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    logger.info({ host: config.HOST, port: server.port }, 'Server listening');

    logger.info({ signal: await shutdownSignal }, 'Server stopping');
    await Promise.all(jobs.map(job => job.stop()));
    await server.close();
    logger.info('Server stopped');
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
