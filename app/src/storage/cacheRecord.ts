import type { Query, QueryKey } from '@tanstack/react-query';

import type { PagedList } from '../api/pagedLists';
import { countJsonBytes } from '../utils/jsonSize';

/** Android cannot read a stored value above 2 MB. */
const MAX_RECORD_BYTES = 1_900_000;
/** A list refetches every page that it has, one after another. */
const MAX_PAGE_COUNT = 10;

export interface CacheRecord {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  byteCount: number;
}

/** Keeps the leading pages of a long list. Returns null when the data is too large to store. */
export function createCacheRecord({
  queryKey,
  state,
}: Query): CacheRecord | null {
  for (const data of listStorableVersions(state.data)) {
    const byteCount = countJsonBytes(data);
    if (byteCount <= MAX_RECORD_BYTES) {
      return { queryKey, data, updatedAt: state.dataUpdatedAt, byteCount };
    }
  }
  return null;
}

/** Longest first. */
function listStorableVersions(data: unknown): unknown[] {
  if (!isPagedList(data)) {
    return [data];
  }
  const pageCount = Math.min(data.pages.length, MAX_PAGE_COUNT);
  return Array.from({ length: pageCount }, (_, droppedCount) => ({
    pages: data.pages.slice(0, pageCount - droppedCount),
    pageParams: data.pageParams.slice(0, pageCount - droppedCount),
  }));
}

function isPagedList(data: unknown): data is PagedList<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
