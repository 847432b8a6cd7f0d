import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreview } from '@kulis/dev/preview/server/previewServer';
import createTemplateDatabases from '@kulis/dev/testing/server/globalSetup';

export default async function prepareBrowserTests(): Promise<void> {
  const buildDirectory = path.join(tmpdir(), `kulis-preview-${randomUUID()}`);
  process.env.PREVIEW_BUILD_DIRECTORY = buildDirectory;
  await buildPreview(buildDirectory);
  await createTemplateDatabases();
}
