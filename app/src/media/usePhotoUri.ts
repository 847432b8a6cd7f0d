import { skipToken, useQuery } from '@tanstack/react-query';

import type { MediaSize } from '@kulis/domain';

import { TRANSIENT_QUERY_OPTIONS } from '../api/queryClient';
import { useUserServices } from '../services/contexts';
import { PHOTO_URI_QUERY_ROOT } from './mediaFiles';

export function usePhotoUri(
  photoKey: string | null | undefined,
  size: MediaSize,
): { uri: string | undefined; hasFailed: boolean } {
  const { photoLoader } = useUserServices();
  const { data, isError } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [PHOTO_URI_QUERY_ROOT, photoKey, size],
    queryFn: photoKey
      ? () => photoLoader.loadPhotoUri(photoKey, size)
      : skipToken,
    staleTime: Infinity,
  });
  return { uri: data, hasFailed: isError };
}
