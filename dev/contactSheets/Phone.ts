import type { InitialState } from '@react-navigation/routers';
import type { Browser, Page } from 'playwright-core';

import type { Language } from '@kulis/domain';

import { openApp, signIn } from '../preview/driver/appPage';
import type { PreviewSettings } from '../preview/settings';
import { TEST_PASSWORD } from '../testing/accounts/testUsers';
import { waitUntil } from '../testing/waitUntil';
import type { Tile } from './sheet';

interface Display {
  width: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

export interface PhoneOptions {
  previewUrl: string;
  apiFault: PreviewSettings['apiFault'];
}

/** Covers every pair of values among language, width, colorScheme and fontScale. */
const DISPLAYS: Record<Language, Display[]> = {
  en: [
    { width: 320, colorScheme: 'light', fontScale: 1 },
    { width: 430, colorScheme: 'dark', fontScale: 2 },
  ],
  tr: [
    { width: 320, colorScheme: 'dark', fontScale: 1 },
    { width: 430, colorScheme: 'light', fontScale: 1 },
    { width: 320, colorScheme: 'light', fontScale: 2 },
  ],
};

const IDLE_TIME_MS = 400;

/** One installation of the app in one language. */
export class Phone {
  private pendingRequestCount = 0;
  private lastActivityTime = 0;

  private constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    page.on('request', () => this.recordActivity(1));
    page.on('requestfinished', () => this.recordActivity(-1));
    page.on('requestfailed', () => this.recordActivity(-1));
  }

  static async open(
    browser: Browser,
    language: Language,
    { previewUrl, apiFault }: PhoneOptions,
  ): Promise<Phone> {
    const page = await openApp(browser, previewUrl, {
      language,
      settings: { apiFault },
      onPageError: console.error,
    });
    return new Phone(page, language);
  }

  async signIn(username: string): Promise<void> {
    await signIn(this.page, username, TEST_PASSWORD);
    await this.page.getByRole('tablist').waitFor();
    await this.waitUntilIdle();
  }

  async resetNavigation(state: InitialState): Promise<void> {
    await this.page.evaluate(
      json => window.previewControls.resetNavigation(JSON.parse(json)),
      JSON.stringify(state),
    );
  }

  async captureTiles(label: string, height: number): Promise<Tile[]> {
    const { page, language } = this;
    const tiles: Tile[] = [];
    for (const { width, colorScheme, fontScale } of DISPLAYS[language]) {
      await page.evaluate(
        scale => window.previewControls.setFontScale(scale),
        fontScale,
      );
      // The height differs by font scale, because only a resize publishes a new one.
      await page.setViewportSize({ width, height: height + fontScale });
      await page.emulateMedia({ colorScheme });
      await this.waitUntilIdle();
      tiles.push({
        label: `${label} · ${language} · ${width} pt · ${fontScale * 100}%`,
        image: await page.screenshot({ type: 'jpeg', quality: 90 }),
      });
    }
    return tiles;
  }

  async waitUntilIdle(): Promise<void> {
    this.recordActivity(0);
    await waitUntil(
      () =>
        this.pendingRequestCount <= 0 &&
        performance.now() - this.lastActivityTime > IDLE_TIME_MS,
    );
  }

  private recordActivity(requestCountChange: number): void {
    this.pendingRequestCount += requestCountChange;
    this.lastActivityTime = performance.now();
  }
}
