import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  NoResults,
  Notice,
  VirtualList,
} from '@kulis/app/src/components';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { SPACING } from '@kulis/app/src/theme';

import type { ItemListState } from '../hooks/useItemList';

/** At the default text size. A phone of 320 points has two columns. */
const MIN_TILE_WIDTH = 130;
const TILE_GAP = SPACING.md;

interface ItemGridProps {
  list: ItemListState;
  /** Whether a search or a filter can be why the list is empty. */
  isFiltered: boolean;
  header: ReactNode;
  renderTile(item: LocalItem, width: number): ReactElement;
  /** Receives the index of the first visible tile. */
  onScrollToIndex?(index: number): void;
}

export function ItemGrid({
  list,
  isFiltered,
  header,
  renderTile,
  onScrollToIndex,
}: ItemGridProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { width, fontScale } = useWindowDimensions();
  const isOffline = !useIsOnline() && list.isLocal;
  const gridWidth = width - 2 * SPACING.lg + TILE_GAP;
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP)),
  );
  const columnWidth = gridWidth / columnCount;
  // The list divides its whole width into equal cells, so each tile is shifted to leave the margins free.
  const getTileOffset = (index: number): number =>
    SPACING.lg - (index % columnCount) * (width / columnCount - columnWidth);

  return (
    <VirtualList
      data={list.items}
      numColumns={columnCount}
      keyExtractor={item => item.itemName}
      query={isOffline ? undefined : list.query}
      header={
        <>
          {header}
          {isOffline && (
            <Notice
              tone="neutral"
              icon="cloud-off-outline"
              message={t('localItemsOnly')}
            />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <View style={[styles.cell, { marginLeft: getTileOffset(index) }]}>
          {renderTile(item, columnWidth - TILE_GAP)}
        </View>
      )}
      onViewableItemsChanged={
        onScrollToIndex &&
        (({ viewableItems }) =>
          onScrollToIndex(viewableItems.at(0)?.index ?? 0))
      }
      emptyState={
        isFiltered ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="view-grid-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingTop: TILE_GAP },
});
