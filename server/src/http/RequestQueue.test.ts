import { KeyedRequestQueue, RequestQueue } from './RequestQueue';

const OPTIONS = { name: 'test', concurrency: 1, maxWaitingCount: 2 };
const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createOccupiedQueue() {
  const queue = new RequestQueue(OPTIONS);
  await queue.acquireSlot(signal);
  return queue;
}

test('a task does not start while every slot is taken', async () => {
  const queue = await createOccupiedQueue();
  const task = jest.fn();

  void queue.runTask(signal, task);
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).not.toHaveBeenCalled();
});

test('waiting tasks run in order of arrival', async () => {
  const queue = await createOccupiedQueue();
  const startedNames = [];
  const tasks = ['a', 'b'].map(name =>
    queue.runTask(signal, async () => startedNames.push(name)),
  );

  queue.releaseSlot();
  await Promise.all(tasks);

  expect(startedNames).toEqual(['a', 'b']);
});

test('a full queue rejects at once with server_busy', async () => {
  const queue = await createOccupiedQueue();
  void queue.acquireSlot(signal);
  void queue.acquireSlot(signal);

  await expect(queue.acquireSlot(signal)).rejects.toMatchObject({
    body: {
      code: 'server_busy',
      message: 'The test queue is full; retry later',
    },
  });
});

test('a wait ends after 12 seconds with server_busy', async () => {
  const queue = await createOccupiedQueue();
  const outcome = queue.acquireSlot(signal).catch(error => error.body.code);

  jest.advanceTimersByTime(12_000);

  expect(await outcome).toBe('server_busy');
});

test('a waiting task leaves the queue when its signal aborts', async () => {
  const queue = await createOccupiedQueue();
  const controller = new AbortController();
  const outcome = queue.runTask(controller.signal, jest.fn());

  controller.abort();

  await expect(outcome).rejects.toMatchObject({ name: 'AbortError' });
  expect(queue.size).toBe(1);
});

test('a running task keeps its slot when its signal aborts', async () => {
  const queue = new RequestQueue(OPTIONS);
  const controller = new AbortController();
  void queue.runTask(controller.signal, () => new Promise(() => {}));

  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queue.size).toBe(1);
});

test('a failed task releases its slot', async () => {
  const queue = new RequestQueue(OPTIONS);

  await queue
    .runTask(signal, () => Promise.reject(new Error('failed')))
    .catch(() => {});

  expect(queue.size).toBe(0);
});

test('a keyed queue runs one key while another is occupied', async () => {
  const queue = new KeyedRequestQueue(OPTIONS);
  void queue.runTask('a', signal, () => new Promise(() => {}));

  expect(await queue.runTask('b', signal, async () => 'done')).toBe('done');
});
