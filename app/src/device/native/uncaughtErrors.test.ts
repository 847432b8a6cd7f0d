import { FakeKeyValueStorage } from '@kulis/dev/testing/device/FakeStorage';

import { createLogger } from '../../logging/Logger';
import { logUncaughtErrors } from './uncaughtErrors';

const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  global.__DEV__ = true;
  delete global.HermesInternal;
});

test('a fatal error is stored before the default handler ends the app', async () => {
  const storage = new FakeKeyValueStorage();
  const storedLogAtExit = new Promise(resolve =>
    ErrorUtils.setGlobalHandler(() => resolve(storage.entries.get('log.v1'))),
  );
  logUncaughtErrors(createLogger(storage));

  ErrorUtils.reportFatalError(new TypeError('onPress is not a function'));

  expect(await storedLogAtExit).toContain(
    'TypeError: onPress is not a function',
  );
});

test('a release build logs an unhandled rejection', async () => {
  const enablePromiseRejectionTracker = jest.fn();
  global.__DEV__ = false;
  global.HermesInternal = { enablePromiseRejectionTracker };
  const logger = createLogger(new FakeKeyValueStorage());
  logUncaughtErrors(logger);
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new RangeError('Invalid time value'));

  expect(await logger.readText()).toContain(
    'Unhandled promise rejection\nRangeError: Invalid time value',
  );
});
