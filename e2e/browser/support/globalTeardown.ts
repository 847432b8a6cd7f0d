import { rm } from 'node:fs/promises';

import dropTemplateDatabase from '@kulis/dev/testing/globalTeardown';

export default async function cleanUpBrowserTests(): Promise<void> {
  await dropTemplateDatabase();
  await rm(process.env.PREVIEW_BUILD_DIRECTORY!, { recursive: true });
}
