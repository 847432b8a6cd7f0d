import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import { EXPORT_CONCURRENCY } from '../../http/requestQueues';
import type { RenderTask } from './rendering/documentData';
import type { UnreadableImage } from './rendering/imageFiles';

export interface DocumentRenderer {
  /** Call it inside queues.exports. It cannot be aborted, because restarting a thread takes longer than any document. */
  render(task: RenderTask): Promise<Buffer>;
  close(): Promise<void>;
}

/** A thread starts with the first document that needs it and then stays loaded. */
export function createDocumentRenderer(logger: Logger): DocumentRenderer {
  const workerPool = new Piscina<RenderTask, Uint8Array>({
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: EXPORT_CONCURRENCY,
    idleTimeout: Infinity,
    // Requests and PostgreSQL get a busy processor first.
    niceIncrement: 10,
    // V8 sizes a heap by the machine's memory, and would let the threads keep another 400 MB of garbage.
    resourceLimits: {
      maxYoungGenerationSizeMb: 24,
      maxOldGenerationSizeMb: 1024,
    },
  });
  // A crash between tasks is emitted as "error", which would end the process without a listener.
  workerPool.on('error', (error: Error) =>
    logger.error({ reason: error.message }, 'Document worker failed'),
  );
  workerPool.on('message', (image: UnreadableImage) =>
    logger.error(image, 'Document rendered without an unreadable image'),
  );
  // Named per task, a module that fails to load rejects the task. Named per pool, it leaves the task queued forever.
  const filename = require.resolve('./rendering/worker');
  return {
    async render(task) {
      const { buffer, byteOffset, byteLength } = await workerPool.run(task, {
        filename,
      });
      return Buffer.from(buffer, byteOffset, byteLength);
    },
    close: () => workerPool.destroy(),
  };
}
