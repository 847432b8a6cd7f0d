import { MAX_PAGE_SIZE, type Page } from '@kulis/domain';

import type { ApiClient } from './ApiClient';
import { createListQuery, type ListQuery } from './pagedLists';

/** A list that is searched or totalled on the phone: every page is fetched, and cached as a single one. */
export function createCompleteListQuery<Item>(
  api: ApiClient,
  root: string,
  path: string,
  parameters: Record<string, string> = {},
): ListQuery<Item> {
  return {
    ...createListQuery<Item>(api, root, path, parameters),
    queryFn: async () => ({
      items: await fetchAllItems<Item>(api, path, parameters),
      nextCursor: null,
    }),
  };
}

async function fetchAllItems<Item>(
  api: ApiClient,
  path: string,
  parameters: Record<string, string>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.getJson(path, {
      ...parameters,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
