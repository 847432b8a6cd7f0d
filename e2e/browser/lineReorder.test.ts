import { getVisibleText, pressButton } from '@kulis/dev/preview/driver/actions';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';

import { setUpBrowserTest } from './support/browserTest';
import { expect } from './support/expect';
import { chooseMenuAction } from './support/saleSteps';

const { server, openSignedInApp } = setUpBrowserTest();

/** The grid ignores a press until it has measured its rows, so the press is repeated until the row is lifted. */
async function liftFirstLine(page) {
  const handle = page.getByTestId('dragHandle').first();
  const { width: restingWidth } = await handle.boundingBox();
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(restingWidth + 1);
  }).toPass();
}

async function dropBelowLine(page, itemName) {
  const targetLine = getVisibleText(page, itemName);
  const { x, y, height } = await targetLine.boundingBox();
  await page.mouse.move(x, y + height, { steps: 10 });
  await expect
    .poll(async () => (await targetLine.boundingBox()).y)
    .toBeLessThan(y - height);
  await page.mouse.up();
}

test('dragging a line by its handle saves the new order', async () => {
  const sale = await createTestSale(server, {
    lines: ['Velvet cape', 'Oil lamp', 'Tea glass'].map(itemName => ({
      itemName,
      quantity: 1,
      unitPrice: '10.00',
    })),
  });
  const page = await openSignedInApp('staff');
  await getVisibleText(page, 'Winter Tale').click();
  await pressButton(page, 'More actions');
  await chooseMenuAction(page, 'Edit lines');
  await pressButton(page, 'Reorder');

  await liftFirstLine(page);
  await dropBelowLine(page, 'Tea glass');

  await expect
    .poll(async () =>
      (await fetchSale(server, sale.id)).lines.map(line => line.itemName),
    )
    .toEqual(['Oil lamp', 'Tea glass', 'Velvet cape']);
});
