import type { QueryClient } from '@tanstack/react-query';

import { MAX_PHOTO_DETAILS_COUNT, type PhotoDetails } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { PrefetchRun } from '@kulis/app/src/sync/prefetch/PrefetchRun';

const PREFETCHED_DETAILS_KEY = ['prefetchedPhotoDetails'];
/** About 250 kB, which every start-up parses. */
const MAX_PREFETCHED_COUNT = 2000;

export async function fetchPhotoDetails(
  api: ApiClient,
  photoKeys: string[],
): Promise<PhotoDetails[]> {
  const details: PhotoDetails[] = [];
  const remainingKeys = [...photoKeys];
  while (remainingKeys.length > 0) {
    const { photos } = await api.getJson<{ photos: PhotoDetails[] }>(
      '/photo-details',
      { keys: remainingKeys.splice(0, MAX_PHOTO_DETAILS_COUNT).join(',') },
    );
    details.push(...photos);
  }
  return details;
}

export function getPrefetchedDetails(queryClient: QueryClient): PhotoDetails[] {
  return queryClient.getQueryData(PREFETCHED_DETAILS_KEY) ?? [];
}

/** Keeps the details of the first photoKeys in one query, and fetches only those that it lacks. */
export function prefetchPhotoDetails(
  run: PrefetchRun,
  photoKeys: string[],
): Promise<void> {
  const { api, queryClient } = run.services;
  const selectedKeys = new Set(photoKeys.slice(0, MAX_PREFETCHED_COUNT));
  const keptDetails = getPrefetchedDetails(queryClient).filter(({ key }) =>
    selectedKeys.has(key),
  );
  const keptKeys = new Set(keptDetails.map(({ key }) => key));
  const missingKeys = [...selectedKeys].filter(key => !keptKeys.has(key));
  return run.fetchUnlessCurrent(
    {
      queryKey: PREFETCHED_DETAILS_KEY,
      queryFn: async () =>
        keptDetails.concat(await fetchPhotoDetails(api, missingKeys)),
    },
    () => missingKeys.length === 0,
  );
}
