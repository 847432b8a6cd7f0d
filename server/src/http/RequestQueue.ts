import { RequestError } from '@kulis/domain';

/** Below the app's 15-second timeout, so that a phone is told server_busy instead of going offline. */
const WAIT_TIMEOUT_MS = 12_000;

export interface QueueOptions {
  /** Appears in the message of server_busy. */
  name: string;
  concurrency: number;
  maxWaitingCount: number;
}

/**
 * Limits how many requests do one kind of work at a time. The others wait in order of arrival, and leave the
 * queue when their signal aborts. A full queue or a wait of WAIT_TIMEOUT_MS rejects with server_busy.
 */
export class RequestQueue {
  private runningCount = 0;
  private readonly waiters = new Set<() => void>();

  constructor(private readonly options: QueueOptions) {}

  /** Running and waiting requests together. */
  get size(): number {
    return this.runningCount + this.waiters.size;
  }

  /** A task that has started keeps its slot until it ends, even if signal aborts: it still uses the resource. */
  async runTask<Result>(
    signal: AbortSignal,
    task: () => Promise<Result>,
  ): Promise<Result> {
    await this.acquireSlot(signal);
    try {
      return await task();
    } finally {
      this.releaseSlot();
    }
  }

  /** The caller must call releaseSlot once, unless this rejects. */
  async acquireSlot(signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    if (this.runningCount < this.options.concurrency) {
      this.runningCount += 1;
    } else if (this.waiters.size < this.options.maxWaitingCount) {
      await this.waitForSlot(signal);
    } else {
      throw this.createBusyError('is full');
    }
  }

  releaseSlot(): void {
    const [grantSlot] = this.waiters;
    if (grantSlot) {
      grantSlot();
    } else {
      this.runningCount -= 1;
    }
  }

  private waitForSlot(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const endWait = (error?: Error): void => {
        this.waiters.delete(grantSlot);
        clearTimeout(timer);
        signal.removeEventListener('abort', abortWait);
        return error ? reject(error) : resolve();
      };
      const grantSlot = (): void => endWait();
      const abortWait = (): void => endWait(signal.reason);
      const timer = setTimeout(
        () => endWait(this.createBusyError('timed out')),
        WAIT_TIMEOUT_MS,
      );
      signal.addEventListener('abort', abortWait);
      this.waiters.add(grantSlot);
    });
  }

  private createBusyError(reason: string): RequestError {
    return new RequestError(
      'server_busy',
      `The ${this.options.name} queue ${reason}; retry later`,
    );
  }
}

/** One RequestQueue for each key that is in use. */
export class KeyedRequestQueue {
  private readonly queues = new Map<string, RequestQueue>();

  constructor(private readonly options: QueueOptions) {}

  getSize(key: string): number {
    return this.queues.get(key)?.size ?? 0;
  }

  async runTask<Result>(
    key: string,
    signal: AbortSignal,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queues.get(key) ?? new RequestQueue(this.options);
    this.queues.set(key, queue);
    try {
      return await queue.runTask(signal, task);
    } finally {
      if (this.getSize(key) === 0) {
        this.queues.delete(key);
      }
    }
  }
}
