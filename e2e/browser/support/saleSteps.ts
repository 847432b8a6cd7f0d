import type { Page } from '@playwright/test';

import {
  fillField,
  getButton,
  pressButton,
} from '@kulis/dev/preview/driver/actions';
import {
  receiveSharedFile,
  type SharedFile,
} from '@kulis/dev/preview/driver/appPage';

import { expect } from './expect';

/** The menu ignores presses until its opening animation ends, so the press is repeated until the menu closes. */
export async function chooseMenuAction(
  page: Page,
  label: string,
): Promise<void> {
  const option = getButton(page, label);
  await expect(option).toBeVisible();
  await expect(async () => {
    await option.evaluateAll((elements: HTMLElement[]) => elements[0]?.click());
    await expect(option).toBeHidden({ timeout: 500 });
  }).toPass();
}

/** Opens the sale form from the sales list and fills in a new firm and the project. */
export async function fillNewSale(
  page: Page,
  firmName: string,
  projectName: string,
): Promise<void> {
  await pressButton(page, 'New sale');
  await pressButton(page, 'Firm');
  await fillField(page, 'Search or type a new firm', firmName);
  await pressButton(page, `Add “${firmName}” as a new firm`);
  await fillField(page, 'Project name', projectName);
}

/** Takes a photo and picks the name or the line that is suggested for it. */
export async function photographItem(
  page: Page,
  suggestedName: string,
): Promise<void> {
  await pressButton(page, 'Take photo');
  await pressButton(page, new RegExp(`^${suggestedName}`));
}

/** Adds the named photo of Photo sale as a line. */
export async function addPhotoLine(
  page: Page,
  quantity: string,
  unitPrice: string,
): Promise<void> {
  await fillField(page, 'Quantity', quantity);
  await fillField(page, 'Unit price', unitPrice);
  await pressButton(page, 'Add line');
  await expect(getButton(page, 'Add line')).toBeHidden();
}

/** Shares the quote from Sale detail. */
export async function shareQuote(
  page: Page,
  format: 'PDF' | 'Excel',
): Promise<SharedFile> {
  await pressButton(page, 'Export quote');
  await chooseMenuAction(page, `Quote as ${format}`);
  return receiveSharedFile(page);
}
