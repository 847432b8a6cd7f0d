import type { Locator, Page } from 'playwright-core';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the document, so getByText alone would match their text too. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function pressAlertButton(page: Page, name: string): Promise<void> {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function pressBack(page: Page): Promise<void> {
  return page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .click();
}

export function fillField(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByTestId(`${name}Tab`).click();
}

/** Presses the button that opens the gallery or the PDF picker, and picks file. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  file: PickedFile,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
