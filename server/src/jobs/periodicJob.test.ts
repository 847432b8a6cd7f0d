import { startPeriodicJob } from './periodicJob';

const logger = { error: jest.fn() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startJob(run) {
  return startPeriodicJob({ name: 'test', intervalMs: 1000, logger, run });
}

function runFiveSeconds() {
  return new Promise(resolve => setTimeout(resolve, 5000));
}

test('a job runs at start and after every interval', async () => {
  const run = jest.fn();

  startJob(run);
  await jest.advanceTimersByTimeAsync(2000);

  expect(run).toHaveBeenCalledTimes(3);
});

test('a failed run is logged and the job continues', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error('Connection lost'));

  startJob(run);
  await jest.advanceTimersByTimeAsync(1000);

  expect(logger.error).toHaveBeenCalledWith(
    { job: 'test', stack: expect.stringContaining('Connection lost') },
    'Job failed',
  );
  expect(run).toHaveBeenCalledTimes(2);
});

test('a run longer than the interval does not overlap the next', async () => {
  const run = jest.fn(runFiveSeconds);

  startJob(run);
  await jest.advanceTimersByTimeAsync(5500);

  expect(run).toHaveBeenCalledTimes(1);
});

test('stop waits for the run in progress', async () => {
  const startTime = Date.now();

  const stopTime = startJob(runFiveSeconds).stop().then(Date.now);
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await stopTime) - startTime).toBe(5000);
});

test('a stopped job does not run again', async () => {
  const run = jest.fn();

  await startJob(run).stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(run).toHaveBeenCalledTimes(1);
});
