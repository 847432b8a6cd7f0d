import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MATCH_KINDS } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import {
  Button,
  EmptyState,
  GroupedList,
  QueryFallback,
} from '@kulis/app/src/components';
import { useUploadFailure } from '@kulis/app/src/features/suggestions/hooks/useUploadFailure';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';

import { createPhotoSearchQuery } from '../queries';
import { RentalMatchRow } from './RentalMatchRow';

export function RentalMatches({
  photoKey,
}: {
  photoKey: string;
}): ReactElement {
  const { t } = useTranslation(['photoSearch', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const today = useToday();
  const query = useScreenQuery(
    createPhotoSearchQuery(useUserServices(), photoKey),
  );
  const uploadFailure = useUploadFailure(photoKey);
  const matches = (query.data?.matches ?? []).map(match => ({
    ...match,
    id: match.line.id,
  }));

  function renderEmptyState(): ReactElement {
    if (query.data) {
      return (
        <EmptyState
          icon="image-search-outline"
          tone="neutral"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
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
    if (query.isError) {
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

  return (
    <GroupedList
      groups={MATCH_KINDS.map(matchKind => ({
        key: matchKind,
        title: t(`matchKind.${matchKind}`),
        detail: matchKind === 'bestMatch' ? undefined : t('uncertainMatch'),
        items: matches.filter(match => match.matchKind === matchKind),
      }))}
      renderItem={match => <RentalMatchRow match={match} today={today} />}
      emptyState={renderEmptyState()}
    />
  );
}
