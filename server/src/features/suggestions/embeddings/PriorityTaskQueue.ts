/** In descending order: a user is waiting, a photo was just uploaded, an older photo lacks its embedding. */
const PRIORITIES = ['request', 'upload', 'backlog'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Limits only uploads: requests have their own queue, and the backlog job adds one task at a time. */
const MAX_TASK_COUNT = 1000;

interface Task<Result> {
  key: string;
  priorities: Set<Priority>;
  waiters: { resolve(result: Result): void; reject(error: unknown): void }[];
}

/** Runs one task at a time, by priority and then by arrival. Callers with the same key share one run. */
export class PriorityTaskQueue<Result> {
  private readonly tasks = new Map<string, Task<Result>>();
  private activeRun?: Promise<void>;

  constructor(private readonly runTask: (key: string) => Promise<Result>) {}

  enqueueTask(key: string, priority: Priority): Promise<Result> {
    if (priority === 'upload' && this.tasks.size >= MAX_TASK_COUNT) {
      return Promise.reject(
        new Error(`The task queue is full at ${MAX_TASK_COUNT} tasks`),
      );
    }
    return new Promise((resolve, reject) => {
      const task: Task<Result> = this.tasks.get(key) ?? {
        key,
        priorities: new Set(),
        waiters: [],
      };
      task.priorities.add(priority);
      task.waiters.push({ resolve, reject });
      this.tasks.set(key, task);
      this.activeRun ??= this.runTasks();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async runTasks(): Promise<void> {
    for (let task = this.findNextTask(); task; task = this.findNextTask()) {
      try {
        const result = await this.runTask(task.key);
        task.waiters.forEach(waiter => waiter.resolve(result));
      } catch (error) {
        task.waiters.forEach(waiter => waiter.reject(error));
      }
      this.tasks.delete(task.key);
    }
    this.activeRun = undefined;
  }

  private findNextTask(): Task<Result> | undefined {
    const tasks = [...this.tasks.values()];
    for (const priority of PRIORITIES) {
      const nextTask = tasks.find(task => task.priorities.has(priority));
      if (nextTask) {
        return nextTask;
      }
    }
    return undefined;
  }
}
