import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { QueryStatus } from '../api/queryHooks';
import { useBottomInset } from '../hooks/useBottomInset';
import { RADIUS, SPACING, useColors } from '../theme';
import { GroupHeading } from './GroupHeading';
import { Separator } from './ListSection';
import { QueryFallback, RefreshFailureNotice } from './QueryFallback';
import { useRefreshControl } from './useRefreshControl';

export interface ItemGroup<Item> {
  key: string;
  title?: string;
  detail?: string;
  items: Item[];
  /** A collapsed group shows its heading alone, even if it has no items. */
  isCollapsed?: boolean;
  /** Makes the heading a button. */
  onToggle?(): void;
}

type Cell<Item> =
  | { type: 'heading'; key: string; group: ItemGroup<Item> }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

interface GroupedListProps<Item> {
  /** Groups without items are left out. */
  groups: ItemGroup<Item>[];
  /** Rows are recycled, so the element must keep no state of its own. */
  renderItem(item: Item): ReactElement;
  /** Adds paging, pull to refresh, and the loading, failed and not-cached states. */
  query?: QueryStatus;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualised list that looks like a series of ListSections. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  query,
  header,
  footer,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const colors = useColors();
  // Neither platform resizes the window for the keyboard, which would cover the last search results.
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + SPACING.xl;
  const refreshControl = useRefreshControl(query);
  const cells = useMemo(() => groups.flatMap(createCells), [groups]);

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Item> }) =>
      cell.type === 'heading' ? (
        <GroupHeading group={cell.group} />
      ) : (
        <View
          style={[
            styles.cell,
            cell.isFirst && styles.firstCell,
            cell.isLast && styles.lastCell,
            { backgroundColor: colors.card },
          ]}
        >
          {!cell.isFirst && <Separator />}
          {renderItem(cell.item)}
        </View>
      ),
    [colors, renderItem],
  );

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      ListHeaderComponent={
        <>
          {header}
          {query && cells.length > 0 && <RefreshFailureNotice query={query} />}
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

function createCells<Item extends { id: string }>(
  group: ItemGroup<Item>,
): Cell<Item>[] {
  const heading: Cell<Item> = { type: 'heading', key: group.key, group };
  if (group.isCollapsed) {
    return [heading];
  }
  const itemCells = group.items.map((item, index): Cell<Item> => ({
    type: 'item',
    key: `${group.key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === group.items.length - 1,
  }));
  return itemCells.length > 0 ? [heading, ...itemCells] : [];
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: SPACING.lg, overflow: 'hidden' },
  firstCell: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  pageSpinner: { marginTop: SPACING.lg },
});
