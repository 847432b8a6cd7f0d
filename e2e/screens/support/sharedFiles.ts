import { waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';

/** Waits until the share sheet has opened fileCount times, and returns its files. */
export async function findSharedFiles(device: FakeDevice, fileCount = 1) {
  await waitFor(() => expect(device.sharedFiles.length).toBe(fileCount));
  return device.sharedFiles;
}
