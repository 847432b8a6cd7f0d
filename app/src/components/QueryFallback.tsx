import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/errors';
import type { QueryStatus } from '../api/queryHooks';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useIsOnline } from '../store/hooks';
import { useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** A deleted record has null data, and a list of a deleted sale fails with sale_not_found. */
function isRecordDeleted({ data, error }: QueryStatus): boolean {
  return (
    data === null ||
    (error instanceof ApiError && error.body.code === 'sale_not_found')
  );
}

/** Says why a query has nothing to show: deleted, not cached while offline, failed, or loading. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const colors = useColors();
  const isOnline = useIsOnline();
  const retryButton = (
    <Button variant="secondary" label={t('retry')} onPress={query.refetch} />
  );

  if (isRecordDeleted(query)) {
    return (
      <EmptyState
        icon="delete-outline"
        tone="neutral"
        title={t('query.deletedTitle')}
        message={t('query.deletedMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('query.notCachedTitle')}
        message={t('query.notCachedMessage')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('query.failedTitle')}
        message={getErrorMessage(query.error)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.secondaryText}
      style={styles.spinner}
    />
  );
}

/** For a screen that shows rows although its query failed. A lost connection is left to the Offline banner. */
export function RefreshFailureNotice({
  query,
}: {
  query: QueryStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.error instanceof ApiError) {
    return (
      <Notice
        tone="amber"
        message={t('query.refreshFailed')}
        actionLabel={t('retry')}
        onPress={query.refetch}
      />
    );
  }
  return query.error && query.data === undefined ? (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={t('query.localRowsOnly')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  spinner: { marginVertical: 96 },
});
