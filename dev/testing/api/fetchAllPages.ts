import type { TestClient } from '../accounts/testUsers';

/** Follows nextCursor to the end of a list and returns the items of each page. */
export async function fetchAllPages<Item>(
  client: TestClient,
  listUrl: string,
): Promise<Item[][]> {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const response = await client.get(listUrl).query({ cursor }).expect(200);
    pages.push(response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return pages;
}
