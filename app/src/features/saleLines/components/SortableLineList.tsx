import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
} from 'react-native-sortables';

import { applyLineOrder } from '@kulis/domain';
import {
  Chip,
  ChipRow,
  Icon,
  Photo,
  SectionHeading,
  Text,
} from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useDevice } from '@kulis/app/src/services/contexts';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import { useMoveActions } from '../hooks/useMoveActions';
import { type LineMove, moveLine } from '../lineOrder';
import { listReorderPages, type ReorderRow } from '../reorderPages';
import { QuoteSentNotice } from './LineNotices';

interface SortableLineListProps {
  sale: LocalSale;
  /** saleLineIds are the lines of one page. */
  onReorder(saleLineIds: string[]): void;
}

export function SortableLineList({
  sale,
  onReorder,
}: SortableLineListProps): ReactElement {
  const { lines } = sale;
  const { t } = useTranslation('saleLines');
  const { haptics } = useDevice();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const pages = useMemo(
    () =>
      listReorderPages(lines, {
        other: t('groups.other'),
        groups: t('groups.title'),
      }),
    [lines, t],
  );
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A colleague's change can remove the requested page.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const rows = pages.at(pageIndex)?.rows ?? [];

  function saveRows(orderedRows: ReorderRow[]): void {
    onReorder(orderedRows.flatMap(row => row.saleLineIds));
  }

  function moveRow(rowId: string, move: LineMove): void {
    const rowIds = moveLine(
      rows.map(row => row.id),
      rowId,
      move,
    );
    if (rowIds) {
      saveRows(applyLineOrder(rows, rowIds));
    }
  }

  function handleDragEnd({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<ReorderRow>): void {
    if (fromIndex !== toIndex) {
      saveRows(data);
    }
  }

  return (
    <>
      {pages.length > 1 && (
        <ChipRow>
          {pages.map((page, index) => (
            <Chip
              key={index}
              label={page.label}
              isSelected={index === pageIndex}
              onPress={() => setRequestedIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <Animated.ScrollView
        ref={scrollViewRef}
        contentInsetAdjustmentBehavior="automatic"
      >
        <QuoteSentNotice sale={sale} />
        <SectionHeading title={t('reorderHint')} />
        <View style={styles.grid}>
          <Sortable.Grid
            key={pageIndex}
            customHandle
            data={rows}
            renderItem={({ item }) => (
              <SortableRow row={item} onMove={move => moveRow(item.id, move)} />
            )}
            rowGap={SPACING.xs}
            scrollableRef={scrollViewRef}
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1.02}
            enableActiveItemSnap={false}
            onDragStart={() => haptics.triggerFeedback('selection')}
            onDragEnd={handleDragEnd}
          />
        </View>
      </Animated.ScrollView>
    </>
  );
}

function SortableRow({
  row,
  onMove,
}: {
  row: ReorderRow;
  onMove(move: LineMove): void;
}): ReactElement {
  const moveActions = useMoveActions(onMove);
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={row.title}
      {...moveActions}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <Photo photoKey={row.photoKey} size={44} />
      <Text numberOfLines={2} style={styles.name}>
        {row.title}
      </Text>
      <Sortable.Handle>
        <View testID="dragHandle" style={styles.handle}>
          <Icon name="drag-horizontal-variant" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  name: { flex: 1, marginLeft: SPACING.md },
  handle: { padding: SPACING.lg },
});
