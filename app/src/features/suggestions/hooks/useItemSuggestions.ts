import { useEffect, useState } from 'react';
import { useQuery } from '@tanstack/react-query';

import type { ItemSuggestion } from '@kulis/domain';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';

import { createItemSuggestionsQuery } from '../queries';
import { useIsUploaded } from './useIsUploaded';

/** Covers compression, upload and inference. Suggestions that arrive later are still returned. */
const SUGGESTION_TIMEOUT_MS = 5000;

interface ItemSuggestionOptions {
  photoKey: string;
  /** The photo that is shown next. Its suggestions are prefetched. */
  nextPhotoKey: string | undefined;
  firmId: string | undefined;
}

interface ItemSuggestions {
  /** Empty while loading, offline and after a failure. */
  suggestions: ItemSuggestion[];
  isLoading: boolean;
}

/** Uploads the photo ahead of the others and then requests its suggestions. */
export function useItemSuggestions({
  photoKey,
  nextPhotoKey,
  firmId,
}: ItemSuggestionOptions): ItemSuggestions {
  const { api, queryClient, queueProcessor } = useUserServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isNextPhotoUploaded = useIsUploaded(nextPhotoKey);
  const [timedOutPhotoKey, setTimedOutPhotoKey] = useState<string>();
  const { data, isPending } = useQuery({
    ...createItemSuggestionsQuery(api, { photoKey, firmId, language }),
    enabled: useIsUploaded(photoKey) && isOnline,
  });

  useEffect(() => {
    queueProcessor.prioritizePartition(photoKey);
    const timer = setTimeout(
      () => setTimedOutPhotoKey(photoKey),
      SUGGESTION_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [queueProcessor, photoKey]);

  const canPrefetch = isOnline && isNextPhotoUploaded && !isPending;
  useEffect(() => {
    if (nextPhotoKey && canPrefetch) {
      void queryClient.prefetchQuery(
        createItemSuggestionsQuery(api, {
          photoKey: nextPhotoKey,
          firmId,
          language,
        }),
      );
    }
  }, [queryClient, api, nextPhotoKey, canPrefetch, firmId, language]);

  return {
    suggestions: data?.suggestions ?? [],
    isLoading: isPending && isOnline && timedOutPhotoKey !== photoKey,
  };
}
