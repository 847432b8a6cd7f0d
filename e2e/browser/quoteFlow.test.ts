import {
  fillField,
  getButton,
  getVisibleText,
  pressBack,
  pressButton,
} from '@kulis/dev/preview/driver/actions';
import { signIn } from '@kulis/dev/preview/driver/appPage';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import {
  listRowValues,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setSuggestionsFailing } from '@kulis/dev/testing/server/testServer';

import { FLOW_TIMEOUT_MS, setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';
import {
  addPhotoLine,
  fillNewSale,
  photographItem,
  shareQuote,
} from './support/saleSteps';

const { server, openApp } = setUpBrowserTest();

test(
  'checks 1–6: staff sign in, photograph a sale and share its quote',
  async () => {
    await createTestWarehouse(server);
    const page = await openApp();

    await submitWrongPassword(page);
    await signInToEmptyList(page);
    await createDraft(page);
    await addSuggestedLine(page);
    await addTypedLineWithoutSuggestions(page);
    await reviewLines(page);
    await addLineWithoutPhoto(page);
    await pressBack(page);
    await sharePdfQuote(page);
    await shareExcelQuote(page);

    await expect(getVisibleText(page, 'Quote sent')).toBeVisible();
  },
  FLOW_TIMEOUT_MS,
);

async function submitWrongPassword(page) {
  await signIn(page, 'staff', 'wrong-password');
  await expect(
    getVisibleText(page, 'Wrong username or password'),
  ).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

async function signInToEmptyList(page) {
  await expect(page.getByText(/sign up|register|create.*account/i)).toHaveCount(
    0,
  );
  await signIn(page, 'staff', TEST_PASSWORD);
  await expect(
    getVisibleText(page, 'No sales yet – add your first rental'),
  ).toBeVisible();
}

async function createDraft(page) {
  await fillNewSale(page, 'Işık Film', 'Gece Treni');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'No items yet')).toBeVisible();
}

async function addSuggestedLine(page) {
  await pressButton(page, 'Photo sale');
  await photographItem(page, 'Brass candlestick');
  await addPhotoLine(page, '2', '150.50');
}

async function addTypedLineWithoutSuggestions(page) {
  setSuggestionsFailing(server, true);
  await pressButton(page, 'Take photo');
  await expect(
    getVisibleText(page, 'No suggestion – type a name'),
  ).toBeVisible();
  await fillField(page, 'Item name', 'Oil lamp');
  await addPhotoLine(page, '1', '99.99');
}

async function reviewLines(page) {
  await pressButton(page, 'Done');
  await expect(page.getByTestId('runningTotal')).toHaveText('₺400.99');
  await expect(
    getButton(page, 'Photo of Brass candlestick').getByTestId('photo'),
  ).toBeVisible();
}

async function addLineWithoutPhoto(page) {
  await pressButton(page, 'Add line');
  await fillField(page, 'Item name', 'Şamdan');
  await fillField(page, 'Quantity', '3');
  await fillField(page, 'Unit price', '19,99');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('runningTotal')).toHaveText('₺460.96');
}

async function sharePdfQuote(page) {
  const file = await shareQuote(page, 'PDF');
  expect(await readPdfText(file.content)).toMatch(
    /Brass candlestick.*₺301\.00.*Oil lamp.*₺99\.99.*Şamdan.*₺59\.97.*Total ₺460\.96/,
  );
}

async function shareExcelQuote(page) {
  const file = await shareQuote(page, 'Excel');
  const [sheet] = (await readWorkbook(file.content)).worksheets;
  expect(listRowValues(sheet)).toEqual(
    expect.arrayContaining([
      [1, 'Brass candlestick', 2, 150.5, 301],
      [2, 'Oil lamp', 1, 99.99, 99.99],
      [3, 'Şamdan', 3, 19.99, 59.97],
      ['Total', 460.96],
    ]),
  );
}
