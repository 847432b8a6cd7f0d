import type { Logger } from 'pino';

export interface PeriodicJobOptions {
  name: string;
  /** The delay between the end of one run and the start of the next, so runs never overlap. */
  intervalMs: number;
  logger: Logger;
  run(): Promise<unknown>;
}

export interface PeriodicJob {
  /** Cancels the next run and waits for the one in progress. */
  stop(): Promise<void>;
}

/** Calls options.run now and then at every interval. A failed run is logged and does not end the job. */
export function startPeriodicJob(options: PeriodicJobOptions): PeriodicJob {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndScheduleNext();

  async function runAndScheduleNext(): Promise<void> {
    try {
      await options.run();
    } catch (error) {
      // The detail property of a pg error holds row values, so the error object is not logged.
      const { stack } = error as Error;
      options.logger.error({ job: options.name, stack }, 'Job failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndScheduleNext();
    }, options.intervalMs);
  }

  return {
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}
