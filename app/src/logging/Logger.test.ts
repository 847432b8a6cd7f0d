import { FakeKeyValueStorage } from '@kulis/dev/testing/device/FakeStorage';

import { NetworkError } from '../api/errors';
import { createLogger } from './Logger';

let storage;
let logger;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
  storage = new FakeKeyValueStorage();
  logger = createLogger(storage);
});

afterEach(() => jest.useRealTimers());

test('an entry has its time, level, message and error', async () => {
  logger.warn('Prefetch failed', new NetworkError('GET /sales timed out'));

  expect(await logger.readText()).toBe(
    '2027-03-01T09:00:00.000Z WARN : Prefetch failed\nNetworkError: GET /sales timed out',
  );
});

test('entries of an earlier run come before those of this run', async () => {
  logger.info('First run');
  await logger.flush();
  const restartedLogger = createLogger(storage);

  restartedLogger.info('Second run');

  expect(await restartedLogger.readText()).toMatch(/First run\n\n.*Second run/);
});

test('only the latest 200 entries are stored', async () => {
  for (let index = 0; index < 250; index += 1) {
    logger.info(`Entry ${index}`);
  }
  await logger.flush();

  const entries = JSON.parse(storage.entries.get('log.v1'));
  expect(entries).toHaveLength(200);
  expect(entries[0].text).toBe('INFO : Entry 50');
});

test('an entry is truncated to 3,000 characters', async () => {
  logger.info('long '.repeat(10_000));
  await logger.flush();

  expect(JSON.parse(storage.entries.get('log.v1'))[0].text).toHaveLength(3000);
});

test('entries that differ only in their ids are counted as one', async () => {
  logger.info('Photo 0b6f8f0e-3c1d-4a57-9d55-000000000001 failed');
  jest.advanceTimersByTime(60_000);

  logger.info('Photo 0b6f8f0e-3c1d-4a57-9d55-000000000002 failed');

  expect(await logger.readText()).toBe(
    '2027-03-01T09:01:00.000Z (2 times since 2027-03-01T09:00:00.000Z) INFO : Photo 0b6f8f0e-3c1d-4a57-9d55-000000000002 failed',
  );
});

test('entries are readable while storage is full', async () => {
  storage.isFull = true;

  logger.info('Started');

  expect(await logger.readText()).toContain('Started');
});

test('a corrupt stored log is replaced', async () => {
  storage.entries.set('log.v1', '[{"text":');
  const restartedLogger = createLogger(storage);

  restartedLogger.info('Started');
  await restartedLogger.flush();

  expect(await createLogger(storage).readText()).toBe(
    '2027-03-01T09:00:00.000Z INFO : Started',
  );
});
