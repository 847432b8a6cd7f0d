import { waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';

/** Waits until the phone's storage contains text, for data that no screen shows yet. */
export async function waitUntilCached(
  { keyValueStorage }: FakeDevice,
  text: string,
) {
  await waitFor(async () => {
    const entries = await keyValueStorage.getMany(
      await keyValueStorage.getAllKeys(),
    );
    expect(Object.values(entries).join()).toContain(text);
  });
}
