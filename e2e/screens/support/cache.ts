import { waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';

export async function readStoredText({ keyValueStorage }: FakeDevice) {
  const entries = await keyValueStorage.getMany(
    await keyValueStorage.getAllKeys(),
  );
  return Object.values(entries).join();
}

/** Waits until the phone's storage contains text, for data that no screen shows yet. */
export async function waitUntilCached(device: FakeDevice, text: string) {
  await waitFor(async () =>
    expect(await readStoredText(device)).toContain(text),
  );
}
