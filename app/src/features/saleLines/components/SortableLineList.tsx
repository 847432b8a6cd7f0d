import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
} from 'react-native-sortables';

import type { SaleLine } from '@kulis/domain';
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

import { QuoteSentNotice } from './LineNotices';

/** Sortable.Grid mounts every row, so a long sale is reordered a page at a time. */
const PAGE_SIZE = 100;

interface SortableLineListProps {
  sale: LocalSale;
  /** Lines that saleLineIds omits keep their order at the end. */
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
  const [offset, setOffset] = useState(0);
  const pageLines = useMemo(
    () => lines.slice(offset, offset + PAGE_SIZE),
    [lines, offset],
  );
  const pageOffsets = Array.from(
    { length: Math.ceil(lines.length / PAGE_SIZE) },
    (_, pageIndex) => pageIndex * PAGE_SIZE,
  );

  function handleDragEnd({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<SaleLine>): void {
    if (fromIndex !== toIndex) {
      onReorder([...lines.slice(0, offset), ...data].map(line => line.id));
    }
  }

  return (
    <>
      {pageOffsets.length > 1 && (
        <ChipRow>
          {pageOffsets.map(pageOffset => (
            <Chip
              key={pageOffset}
              label={`${pageOffset + 1}–${Math.min(pageOffset + PAGE_SIZE, lines.length)}`}
              isSelected={pageOffset === offset}
              onPress={() => setOffset(pageOffset)}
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
            key={offset}
            customHandle
            data={pageLines}
            renderItem={renderRow}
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

function renderRow({ item }: { item: SaleLine }): ReactElement {
  return <SortableRow line={item} />;
}

function SortableRow({ line }: { line: SaleLine }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <Photo photoKey={line.photoKey} size={44} />
      <Text numberOfLines={2} style={styles.name}>
        {line.itemName}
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
