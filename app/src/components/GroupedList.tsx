import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { GroupHeading } from './GroupHeading';
import { Separator } from './ListSection';
import { type ListContentProps, VirtualList } from './VirtualList';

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

interface GroupedListProps<Item> extends ListContentProps {
  /** Groups without items are left out. */
  groups: ItemGroup<Item>[];
  /** Rows are recycled, so the element must keep no state of its own. */
  renderItem(item: Item): ReactElement;
}

/** A virtualised list that looks like a series of ListSections. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  ...contentProps
}: GroupedListProps<Item>): ReactElement {
  const colors = useColors();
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

  return (
    <VirtualList
      data={cells}
      renderItem={renderCell}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      {...contentProps}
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
});
