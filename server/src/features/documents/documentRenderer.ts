import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import type { RenderTask } from './rendering/documentData';

/** The second thread keeps a short quote from waiting behind a long one. */
const MAX_THREAD_COUNT = 2;

export interface DocumentRenderer {
  render(task: RenderTask): Promise<Buffer>;
  close(): Promise<void>;
}

/** A thread starts with the first document that needs it and then stays loaded. */
export function createDocumentRenderer(logger: Logger): DocumentRenderer {
  const workerPool = new Piscina<RenderTask, Uint8Array>({
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: Infinity,
  });
  // A crash between tasks is emitted as "error", which would end the process without a listener.
  workerPool.on('error', (error: Error) =>
    logger.error({ reason: error.message }, 'Document worker failed'),
  );
  // Named per task, a module that fails to load rejects the task. Named per pool, it leaves the task queued forever.
  const filename = require.resolve('./rendering/worker');
  return {
    render: async task => Buffer.from(await workerPool.run(task, { filename })),
    close: () => workerPool.destroy(),
  };
}
