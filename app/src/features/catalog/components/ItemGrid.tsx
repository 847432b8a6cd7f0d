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
  const tileWidth = gridWidth / columnCount - TILE_GAP;
  // With FlashList's numColumns, rows overlap after a tile is replaced by a lower one.
  const rows = Array.from(
    { length: Math.ceil(list.items.length / columnCount) },
    (_, index) =>
      list.items.slice(index * columnCount, (index + 1) * columnCount),
  );

  return (
    <VirtualList
      data={rows}
      keyExtractor={([firstItem]) => firstItem.itemName}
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
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <View key={columnIndex}>{renderTile(item, tileWidth)}</View>
          ))}
        </View>
      )}
      onViewableItemsChanged={
        onScrollToIndex &&
        (({ viewableItems }) =>
          onScrollToIndex((viewableItems.at(0)?.index ?? 0) * columnCount))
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
  row: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: SPACING.lg,
    paddingTop: TILE_GAP,
  },
});
