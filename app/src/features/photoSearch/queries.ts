import type { ItemNameResponse, PhotoSearchResult } from '@kulis/domain';
import {
  type RecordQuery,
  TRANSIENT_QUERY_OPTIONS,
} from '@kulis/app/src/api/queryClient';
import type { UserServices } from '@kulis/app/src/services/userServices';
import { waitUntilSent } from '@kulis/app/src/sync/writeOutcome';

export function createPhotoSearchQuery(
  services: UserServices,
  photoKey: string,
): RecordQuery<PhotoSearchResult> {
  return createPhotoQuery(services, '/suggest/sales-by-photo', photoKey);
}

export function createItemSearchQuery(
  services: UserServices,
  photoKey: string,
): RecordQuery<ItemNameResponse> {
  return createPhotoQuery(services, '/suggest/item-name', photoKey);
}

function createPhotoQuery<Data>(
  services: UserServices,
  path: string,
  photoKey: string,
): RecordQuery<Data> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['photoSearch', photoKey, path],
    async queryFn() {
      await waitUntilSent(services, photoKey);
      return services.api.sendJson({
        method: 'POST',
        path,
        body: { photoKey },
      });
    },
  };
}
