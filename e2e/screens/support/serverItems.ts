import { waitFor } from '@testing-library/react-native';

import type { TestServer } from '@kulis/dev/testing/server/testServer';

/** Waits until the server's list at path matches expectedItems, since a form can close before its write is sent. */
export async function expectServerItems(
  server: TestServer,
  path: string,
  expectedItems: object[],
) {
  await waitFor(async () => {
    const response = await server.managerClient.get(path);
    expect(response.body.items).toMatchObject(expectedItems);
  });
}
