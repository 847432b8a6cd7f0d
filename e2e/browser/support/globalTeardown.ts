import { rm } from 'node:fs/promises';

import dropTemplateDatabases from '@kulis/dev/testing/server/globalTeardown';

export default async function cleanUpBrowserTests(): Promise<void> {
  await dropTemplateDatabases();
  await rm(process.env.PREVIEW_BUILD_DIRECTORY!, { recursive: true });
}
