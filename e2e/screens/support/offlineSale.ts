import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import {
  createTestSale,
  type TestSaleOptions,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressText, typeText } from './actions';
import { launchSignedIn, setAirplaneMode } from './app';
import { saveForm } from './forms';
import { openSale } from './sales';

/** Opens Sale detail and then cuts the connection. */
export async function launchOfflineSale(
  server: TestServer,
  options: TestSaleOptions = {},
  username = 'staff',
) {
  const sale = await createTestSale(server, options);
  const device = await launchSignedIn(server, username);
  await openSale(sale.projectName);
  await setAirplaneMode(device, true);
  return { sale, device };
}

export async function saveLineQuantity(itemName: string, quantity: string) {
  await pressText(itemName);
  await typeText('Quantity', quantity);
  await saveForm();
}

/** Opens Pending changes from the banner once it reports a failure. */
export async function reconnectAndOpenFailures(device: FakeDevice) {
  await setAirplaneMode(device, false);
  await pressText(/^\d+ changes? not saved$/);
  // A rejection makes the phone fetch the record, which decides what the offered actions do.
  await device.network.waitUntilIdle();
}
