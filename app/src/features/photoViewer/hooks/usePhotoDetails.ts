import { useQuery } from '@tanstack/react-query';

import type { PhotoDetails } from '@kulis/domain';
import { TRANSIENT_QUERY_OPTIONS } from '@kulis/app/src/api/queryClient';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { fetchPhotoDetails, getPrefetchedDetails } from '../photoDetails';

/** Returns undefined while loading, and offline for a photo that was not prefetched. */
export function usePhotoDetails(photoKey: string): PhotoDetails | undefined {
  const { api, queryClient } = useUserServices();
  const { displayName } = useCurrentUser();
  const upload = useAppSelector(state =>
    state.writeQueue.writes.find(write => write.id === photoKey),
  );
  const { data = getPrefetchedDetails(queryClient) } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['photoDetails', photoKey],
    queryFn: () => fetchPhotoDetails(api, [photoKey]),
    enabled: !upload,
  });
  if (upload?.operation.type === 'uploadPhoto') {
    return {
      key: photoKey,
      authorName: displayName,
      takenAt: upload.createdAt,
      source: upload.operation.source ?? null,
    };
  }
  return data.find(({ key }) => key === photoKey);
}
