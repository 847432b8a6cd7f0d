import type { TestServer } from '@kulis/dev/testing/server/testServer';

import type { TestPhone } from '../../sync/support/TestPhone';
import { launchApp } from './app';

/** Kills the headless app that filled the phone's queue and cache, and launches the real one on that phone. */
export function launchOnPreparedPhone(server: TestServer, phone: TestPhone) {
  phone.app.process.kill();
  return launchApp(server, phone.device);
}
