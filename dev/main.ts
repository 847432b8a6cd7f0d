import { once } from 'node:events';
import { parseArgs } from 'node:util';

import {
  assertPortIsFree,
  type DevelopmentConfig,
  getDevelopmentStorage,
  readDevelopmentConfig,
} from './launcher/config';
import { startMetro } from './launcher/metro';
import { waitForShutdownRequest } from './launcher/shutdown';
import { PREVIEW_HOST } from './preview/server/previewServer';
import { startViteServer } from './preview/server/viteServer';
import { SEED_LOGINS } from './seed/accounts';
import {
  type DevelopmentStorage,
  prepareDatabase,
} from './seed/prepareDatabase';
import { loadEnvironmentFile } from './server/databases';
import { startServerProcess } from './server/serverProcess';
import { TEST_PASSWORD } from './testing/accounts/testUsers';

const INFO_LOG_PREFIX = '{"level":30,';

function printApiProblem(logLine: string): void {
  if (!logLine.startsWith(INFO_LOG_PREFIX)) {
    console.error(logLine);
  }
}

function printInstructions(
  config: DevelopmentConfig,
  previewUrl: string,
): void {
  const logins = Object.entries(SEED_LOGINS).map(
    ([username, description]) => `  ${username.padEnd(10)}${description}`,
  );
  console.log(`
Kulis is running. Ctrl-C stops it.

  Preview   ${previewUrl}
  API       http://localhost:${config.PORT} (suggestions: ${config.SUGGESTIONS})
  Metro     http://localhost:${config.METRO_PORT}

Test logins, all with the password ${TEST_PASSWORD}

${logins.join('\n')}
`);
}

async function runServices(
  config: DevelopmentConfig,
  storage: DevelopmentStorage,
): Promise<void> {
  const shutdownRequest = waitForShutdownRequest();
  const stopFunctions: (() => Promise<void>)[] = [];
  try {
    stopFunctions.push(startMetro(config.HOST, config.METRO_PORT).stop);

    const api = await startServerProcess({
      ...storage,
      suggestions: config.SUGGESTIONS === 'real' ? 'real' : 'stub',
      environment: { HOST: config.HOST, PORT: String(config.PORT) },
      onLogLine: printApiProblem,
    });
    stopFunctions.push(api.stop);
    const apiExit = once(api.childProcess, 'exit');

    const preview = await startViteServer(config.PREVIEW_PORT, api.url);
    stopFunctions.push(preview.close);

    printInstructions(config, preview.url);
    await Promise.race([
      shutdownRequest,
      apiExit.then(([exitCode, signal]) => {
        throw new Error(`The API exited unexpectedly: ${signal ?? exitCode}`);
      }),
    ]);
  } finally {
    await Promise.all(stopFunctions.map(stopService => stopService()));
  }
}

async function runDevelopmentEnvironment(): Promise<void> {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  loadEnvironmentFile();
  const config = readDevelopmentConfig(process.env);
  const storage = getDevelopmentStorage();

  await assertPortIsFree('PORT', config.PORT, config.HOST);
  await assertPortIsFree('METRO_PORT', config.METRO_PORT, config.HOST);
  await assertPortIsFree('PREVIEW_PORT', config.PREVIEW_PORT, PREVIEW_HOST);
  await prepareDatabase(storage, { shouldReset: values.reset });
  await runServices(config, storage);
}

runDevelopmentEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
