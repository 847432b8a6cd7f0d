import type { Browser, Page } from '@playwright/test';

import {
  type AppPageOptions,
  openApp,
  signIn,
} from '@kulis/dev/preview/driver/appPage';
import { launchChromium } from '@kulis/dev/preview/driver/chromium';
import {
  type PreviewServer,
  servePreviewBuild,
} from '@kulis/dev/preview/server/previewServer';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import {
  setUpTestServer,
  type TestServer,
} from '@kulis/dev/testing/server/testServer';

/** For a test that passes through many screens, on a loaded machine. */
export const FLOW_TIMEOUT_MS = 240_000;

export interface BrowserTest {
  server: TestServer;
  /** Each call opens another phone, with empty storage. */
  openApp(options?: AppPageOptions): Promise<Page>;
  openSignedInApp(username: string, options?: AppPageOptions): Promise<Page>;
}

/** Registers jest hooks that serve the preview against a new server. An uncaught error in a page fails the test. */
export function setUpBrowserTest(): BrowserTest {
  let browser: Browser | undefined;
  let preview: PreviewServer;
  let pageErrors: Error[];

  // afterEach hooks run in the order of registration, and pages must close before their server.
  afterEach(async () => {
    await Promise.all(
      browser?.contexts().map(context => context.close()) ?? [],
    );
    await preview.close();
    expect(pageErrors).toEqual([]);
  });
  afterAll(() => browser?.close());

  const server = setUpTestServer();
  beforeEach(async () => {
    pageErrors = [];
    preview = await servePreviewBuild(
      process.env.PREVIEW_BUILD_DIRECTORY!,
      server.url,
    );
  });

  async function openTestApp(options?: AppPageOptions): Promise<Page> {
    browser ??= await launchChromium();
    return openApp(browser, preview.url, {
      onPageError: error => pageErrors.push(error),
      ...options,
    });
  }

  return {
    server,
    openApp: openTestApp,
    async openSignedInApp(username, options) {
      const page = await openTestApp(options);
      await signIn(page, username, TEST_PASSWORD);
      await page.getByRole('tablist').waitFor();
      return page;
    },
  };
}
