import type { Logger } from 'pino';
import { Piscina } from 'piscina';

/** Includes the thread's start and the loading of the model. A thread that exceeds it is replaced. */
const CALL_TIMEOUT_MS = 60_000;

/** One long-lived thread that runs the exports of a TypeScript module. Piscina replaces it after a crash. */
export class WorkerThread {
  readonly pool: Piscina;

  /** exportName is any function that the module exports; Piscina needs one to load the module at start. */
  constructor(filename: string, exportName: string, logger: Logger) {
    this.pool = new Piscina({
      filename,
      name: exportName,
      minThreads: 1,
      maxThreads: 1,
      execArgv: ['--require', require.resolve('tsx/cjs')],
    });
    // A crash between calls is emitted as "error", which would end the process without a listener.
    this.pool.on('error', (error: Error) =>
      logger.warn({ filename, reason: error.message }, 'Worker thread failed'),
    );
  }

  callExport<Result>(name: string, input?: unknown): Promise<Result> {
    return this.pool.run(input, {
      name,
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
