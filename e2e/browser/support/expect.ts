import { expect as playwrightExpect } from '@playwright/test';

/** Playwright's expect, whose matchers retry. The timeout allows for a loaded machine. */
export const expect = playwrightExpect.configure({ timeout: 20_000 });
