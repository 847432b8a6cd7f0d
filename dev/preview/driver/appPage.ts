import { readFile } from 'node:fs/promises';

import type { Browser, Page } from 'playwright-core';

import type { Language } from '@kulis/domain';

import { type PreviewSettings, SETTINGS_STORAGE_KEY } from '../settings';

export interface AppPageOptions {
  width?: number;
  height?: number;
  pixelRatio?: number;
  colorScheme?: 'light' | 'dark';
  language?: Language;
  settings?: Partial<PreviewSettings>;
  /** The phone's clock starts at this timestamp and keeps running. */
  systemTime?: string;
  onPageError?(error: Error): void;
}

export interface SharedFile {
  fileName: string;
  content: Buffer;
}

/** Opens a fresh installation of the app. Closing the page discards its storage. */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  {
    width = 390,
    height = 844,
    pixelRatio = 1,
    colorScheme = 'light',
    language = 'en',
    settings = {},
    systemTime,
    onPageError,
  }: AppPageOptions = {},
): Promise<Page> {
  const localStorage = [
    { name: SETTINGS_STORAGE_KEY, value: JSON.stringify(settings) },
  ];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    colorScheme,
    locale: language,
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage }],
    },
  });
  if (systemTime) {
    await page.clock.setSystemTime(systemTime);
  }
  page.on('pageerror', error => onPageError?.(error));
  const startupError = new Promise((_, reject) =>
    page.once('pageerror', reject),
  );
  await Promise.race([
    page.goto(previewUrl).then(() => waitForControls(page)),
    startupError,
  ]);
  return page;
}

async function waitForControls(page: Page): Promise<void> {
  await page.waitForFunction(() => 'previewControls' in window);
}

/** Submits the Sign in form in either language. Does not wait for the response. */
export async function signIn(
  page: Page,
  username: string,
  password: string,
): Promise<void> {
  await page
    .getByRole('textbox', { name: /^(Username|Kullanıcı adı)$/ })
    .fill(username);
  await page
    .getByRole('textbox', { name: /^(Password|Şifre)$/ })
    .fill(password);
  await page.getByRole('button', { name: /^(Sign in|Giriş yap)$/ }).click();
}

/** images holds file paths or the bytes of raster images. The camera shows the next one after each photo. */
export async function setCameraImages(
  page: Page,
  images: (string | Buffer)[],
): Promise<void> {
  const contents = await Promise.all(
    images.map(image => (typeof image === 'string' ? readFile(image) : image)),
  );
  await waitForControls(page);
  await page.evaluate(
    byteArrays =>
      window.previewControls.setCameraImages(
        byteArrays.map(bytes => new Blob([bytes])),
      ),
    contents.map(content => new Uint8Array(content)),
  );
}

export async function setAirplaneMode(
  page: Page,
  isAirplaneModeOn: boolean,
): Promise<void> {
  await waitForControls(page);
  await page.evaluate(
    changes => window.previewControls.updateSettings(changes),
    { isAirplaneModeOn },
  );
}

/** Waits for the share sheet, downloads its file and closes it. */
export async function receiveSharedFile(page: Page): Promise<SharedFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page
      .getByRole('dialog', { name: 'Share sheet' })
      .getByRole('button', { name: 'Download' })
      .click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
