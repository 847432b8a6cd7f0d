import type { PhotoSearchResult } from '@kulis/domain';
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
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['photoSearch', photoKey],
    async queryFn() {
      await waitUntilSent(services, photoKey);
      return services.api.sendJson({
        method: 'POST',
        path: '/suggest/sales-by-photo',
        body: { photoKey },
      });
    },
  };
}
