import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import { Button, EmptyState, QueryFallback } from '@kulis/app/src/components';
import { useUploadFailure } from '@kulis/app/src/features/suggestions/hooks/useUploadFailure';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useIsOnline } from '@kulis/app/src/store/hooks';

interface SearchFallbackProps {
  photoKey: string;
  query: QueryStatus;
  /** For a search that has found nothing. */
  title: string;
  message: string;
}

/** Says why a search by photo has no results. */
export function SearchFallback({
  photoKey,
  query,
  title,
  message,
}: SearchFallbackProps): ReactElement {
  const { t } = useTranslation(['photoSearch', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const uploadFailure = useUploadFailure(photoKey);
  if (query.data) {
    return (
      <EmptyState
        icon="image-search-outline"
        tone="neutral"
        title={title}
        message={message}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('failedTitle')}
        message={getErrorMessage(uploadFailure ?? query.error)}
      >
        {!uploadFailure && (
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={query.refetch}
          />
        )}
      </EmptyState>
    );
  }
  return <QueryFallback query={query} />;
}
