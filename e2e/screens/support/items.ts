import { screen } from '@testing-library/react-native';

import type { ItemChanges } from '@kulis/domain';
import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { fetchItem, patchItem } from '@kulis/dev/testing/items/itemRequests';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from './actions';
import { launchSignedIn, restartApp, setAirplaneMode } from './app';
import { waitUntilCached } from './cache';
import { chooseMenuAction } from './menus';

export async function updateItem(
  server: TestServer,
  itemName: string,
  changes: ItemChanges,
) {
  await patchItem(server, await fetchItem(server, itemName), changes).expect(
    200,
  );
}

/** Starts the app offline, with only what it has prefetched. */
export async function launchPrefetchedOffline(
  server: TestServer,
  username = 'staff',
): Promise<FakeDevice> {
  const device = await launchSignedIn(server, username);
  await waitUntilCached(device, 'knownItems');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  return device;
}

/** Opens an item's screen from the sales list. */
export async function openItem(itemName: string) {
  await pressButton('Items');
  await pressText(itemName);
  await screen.findByText('Out now');
}

export async function chooseItemAction(label: string) {
  await pressButton('More actions');
  await chooseMenuAction(label);
}
