import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import supertest from 'supertest';

import { migrateDatabase } from '@kulis/server/src/db/migrate';

import { waitForShutdownRequest } from '../launcher/shutdown';
import { launchChromium } from '../preview/driver/chromium';
import {
  buildPreview,
  servePreviewBuild,
} from '../preview/server/previewServer';
import { seedAccounts } from '../seed/accounts';
import { seedServer } from '../seed/seedDatabase';
import { loadEnvironmentFile } from '../server/databases';
import {
  createTestClient,
  type TestClients,
} from '../testing/accounts/testUsers';
import {
  setServerTime,
  startServerOnStorage,
  type TestServer,
} from '../testing/server/testServer';
import { createTestStorage } from '../testing/server/testStorage';
import { assertProgramsExist } from './documentPages';
import { createDocumentCapturer, DOCUMENT_SHEET_NAMES } from './documentSheets';
import { fetchSeedRecords } from './records';
import { createScreenCapturer, SCREEN_SHEET_NAMES } from './screenSheets';
import { type Tile, writeSheet } from './sheet';

type Server = Omit<TestServer, keyof TestClients>;

const cleanupFunctions: (() => Promise<void>)[] = [];

async function startEmptyServer(): Promise<Server> {
  const storage = await createTestStorage();
  cleanupFunctions.push(storage.remove);
  await migrateDatabase(storage.databaseUrl, pino({ level: 'error' }));
  const server = await startServerOnStorage(storage);
  cleanupFunctions.push(server.close);
  return server;
}

async function startSeededServer(): Promise<TestServer> {
  const server = await startEmptyServer();
  const users = await seedServer(server, server.clock);
  server.clock.setNow(new Date().toISOString());
  return {
    ...server,
    ...users,
    anonymousClient: supertest.agent(server.url),
    staffClient: await createTestClient(server, users.staff),
    managerClient: await createTestClient(server, users.manager),
  };
}

async function servePreview(
  buildDirectory: string,
  server: Server,
): Promise<string> {
  const preview = await servePreviewBuild(buildDirectory, server.url);
  cleanupFunctions.push(preview.close);
  return preview.url;
}

async function writeContactSheets(
  outputDirectory?: string,
  nameFilter = '',
): Promise<void> {
  if (!outputDirectory) {
    throw new Error(
      'Usage: npm run contact-sheets -- <outputDirectory> [name filter]',
    );
  }
  const namePattern = new RegExp(nameFilter, 'i');
  const screenNames = SCREEN_SHEET_NAMES.filter(name =>
    namePattern.test(`screen-${name}`),
  );
  const documentNames = DOCUMENT_SHEET_NAMES.filter(name =>
    namePattern.test(`document-${name}`),
  );
  if (documentNames.length > 0) {
    await assertProgramsExist();
  } else if (screenNames.length === 0) {
    throw new Error(`The name filter "${nameFilter}" matches no sheet`);
  }

  loadEnvironmentFile();
  await mkdir(outputDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'kulis-sheets-'));
  cleanupFunctions.push(() => rm(workDirectory, { recursive: true }));
  const [server] = await Promise.all([
    startSeededServer(),
    screenNames.length > 0 && buildPreview(workDirectory),
  ]);
  const records = await fetchSeedRecords(server.managerClient);

  if (screenNames.length > 0) {
    const emptyServer = await startEmptyServer();
    await seedAccounts(emptyServer.context.pool);
    const seededPreviewUrl = await servePreview(workDirectory, server);
    const emptyPreviewUrl = await servePreview(workDirectory, emptyServer);
    const browser = await launchChromium();
    cleanupFunctions.push(() => browser.close());
    const captureRows = await createScreenCapturer({
      browser,
      seededPreviewUrl,
      emptyPreviewUrl,
      records,
    });
    await writeSheets(
      path.join(outputDirectory, 'screen'),
      screenNames,
      captureRows,
    );
  }
  // The documents come last, because their sales would appear on the screens.
  if (documentNames.length > 0) {
    await setServerTime(server, new Date().toISOString());
    const captureRows = await createDocumentCapturer(
      server,
      records.sales.signed,
      workDirectory,
    );
    await writeSheets(
      path.join(outputDirectory, 'document'),
      documentNames,
      captureRows,
    );
  }
}

async function writeSheets(
  pathPrefix: string,
  names: string[],
  captureRows: (name: string) => Promise<Tile[][]>,
): Promise<void> {
  for (const name of names) {
    const filePath = `${pathPrefix}-${name}.jpg`;
    await writeSheet(filePath, await captureRows(name));
    console.log(filePath);
  }
}

async function runCommand(): Promise<void> {
  try {
    await Promise.race([
      writeContactSheets(...process.argv.slice(2)),
      waitForShutdownRequest(),
    ]);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
  for (const cleanUp of cleanupFunctions.toReversed()) {
    await cleanUp();
  }
  process.exit();
}

void runCommand();
