import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  type TestSaleOptions,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from './actions';
import { launchSignedIn } from './app';
import { saveForm } from './forms';
import { openSaleAction } from './sales';

/** Creates a sale without lines and opens its Photo sale as a staff member. */
export async function launchPhotoSale(
  server: TestServer,
  options: TestSaleOptions = {},
  existingDevice?: FakeDevice,
) {
  const sale = await createTestSale(server, { lines: [], ...options });
  const device = await launchSignedIn(server, 'staff', existingDevice);
  await openSaleAction(sale.projectName, 'Photo sale');
  return { sale, device };
}

/** Creates a sale and opens its Edit lines as a staff member. */
export async function launchEditLines(
  server: TestServer,
  options?: TestSaleOptions,
) {
  const sale = await createTestSale(server, options);
  const device = await launchSignedIn(server);
  await openSaleAction(sale.projectName, 'Edit lines');
  await screen.findByTestId('runningTotal');
  return { sale, device };
}

/** Photographs a scene of one CSS colour. */
export async function takePhoto(device: FakeDevice, color = 'red') {
  device.camera.scene = await createPhotoBytes({ color });
  await pressButton('Take photo');
}

/** Takes one photo per colour, and waits until each is a draft. */
export async function takePhotoDrafts(device: FakeDevice, colors: string[]) {
  for (const [index, color] of colors.entries()) {
    await takePhoto(device, color);
    await screen.findByLabelText(new RegExp(`^${index + 1} photos? to name$`));
  }
}

/** Adds the shown photo of Photo sale as a line. */
export async function namePhoto(itemName: string) {
  await typeText('Item name', itemName);
  await pressButton('Add line');
  await screen.findByLabelText(new RegExp(`^Added ${itemName}`));
}

/** Adds a line from Edit lines through the line form. */
export async function addLine(
  itemName: string,
  quantity: string,
  unitPrice: string,
) {
  await pressButton('Add line');
  await typeText('Item name', itemName);
  await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
  await saveForm();
}
