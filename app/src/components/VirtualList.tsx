import { ActivityIndicator, StyleSheet } from 'react-native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { QueryStatus } from '../api/queryHooks';
import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING, useColors } from '../theme';
import { QueryFallback, RefreshFailureNotice } from './QueryFallback';
import { useRefreshControl } from './useRefreshControl';

export interface ListContentProps {
  /** Adds paging, pull to refresh, and the loading, failed and not-cached states. */
  query?: QueryStatus;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

interface VirtualListProps<Item>
  extends
    ListContentProps,
    Pick<
      FlashListProps<Item>,
      'renderItem' | 'keyExtractor' | 'getItemType' | 'onViewableItemsChanged'
    > {
  data: Item[];
}

/** The scrolling body of a screen with any number of rows or tiles. */
export function VirtualList<Item>({
  query,
  header,
  footer,
  emptyState,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const colors = useColors();
  // Neither platform resizes the window for the keyboard, which would cover the last search results.
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + SPACING.xl;
  const refreshControl = useRefreshControl(query);

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={
        <>
          {header}
          {query && listProps.data.length > 0 && (
            <RefreshFailureNotice query={query} />
          )}
        </>
      }
      ListEmptyComponent={
        query && !query.data ? <QueryFallback query={query} /> : emptyState
      }
      ListFooterComponent={
        <>
          {footer}
          {query?.isFetchingNextPage && (
            <ActivityIndicator
              color={colors.secondaryText}
              style={styles.pageSpinner}
            />
          )}
        </>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      // With the default, a row added at the top would appear outside the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  pageSpinner: { marginTop: SPACING.lg },
});
