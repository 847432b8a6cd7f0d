import { PriorityTaskQueue } from './PriorityTaskQueue';

/** The first task starts at once, so the others are queued behind it. */
async function getRunOrder(tasks) {
  const startedKeys = [];
  const queue = new PriorityTaskQueue(async key => startedKeys.push(key));
  await Promise.all(
    tasks.map(([key, priority]) => queue.enqueueTask(key, priority)),
  );
  return startedKeys;
}

test('queued tasks run by priority, then by arrival', async () => {
  const order = await getRunOrder([
    ['a', 'backlog'],
    ['b', 'backlog'],
    ['c', 'upload'],
    ['d', 'upload'],
    ['e', 'request'],
  ]);

  expect(order).toEqual(['a', 'e', 'c', 'd', 'b']);
});

test('a request for a queued key moves its single run to the front', async () => {
  const order = await getRunOrder([
    ['a', 'upload'],
    ['b', 'upload'],
    ['c', 'upload'],
    ['c', 'request'],
  ]);

  expect(order).toEqual(['a', 'c', 'b']);
});

test('a request for the running key receives the result of that run', async () => {
  let runCount = 0;
  const queue = new PriorityTaskQueue(async () => ++runCount);

  const results = await Promise.all([
    queue.enqueueTask('a', 'upload'),
    queue.enqueueTask('a', 'request'),
  ]);

  expect(results).toEqual([1, 1]);
});

test('a key whose task failed can run again', async () => {
  const runTask = jest
    .fn()
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValue('done');
  const queue = new PriorityTaskQueue(runTask);
  await expect(queue.enqueueTask('a', 'upload')).rejects.toThrow('failed');

  expect(await queue.enqueueTask('a', 'request')).toBe('done');
});

test.each([
  ['upload', 'rejected'],
  ['request', 'fulfilled'],
] as const)(
  'behind 1,000 tasks, one of priority %s is %s',
  async (priority, status) => {
    const queue = new PriorityTaskQueue(async key => key);
    for (let index = 0; index < 1000; index++) {
      void queue.enqueueTask(String(index), 'upload');
    }

    const [outcome] = await Promise.allSettled([
      queue.enqueueTask('a', priority),
    ]);

    expect(outcome.status).toBe(status);
  },
);
