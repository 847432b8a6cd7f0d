import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Photo, Text, Touchable } from '@kulis/app/src/components';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

interface ItemTileProps {
  item: LocalItem;
  width: number;
  caption: string;
  badge?: ReactNode;
  /** Lies on the photo, as a touch target of its own. */
  control?: ReactNode;
  onPress(): void;
}

export function ItemTile({
  item,
  width,
  caption,
  badge,
  control,
  onPress,
}: ItemTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { width, backgroundColor: colors.card }]}>
      <Touchable style={styles.button} onPress={() => onPress()}>
        <Photo photoKey={item.coverPhotoKey} size={width - 2 * SPACING.xs} />
        <View style={styles.texts}>
          <Text variant="detailStrong" numberOfLines={3}>
            {item.itemName}
          </Text>
          <Text variant="detail" color="secondaryText">
            {caption}
          </Text>
          {badge}
        </View>
      </Touchable>
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  button: { flexGrow: 1, padding: SPACING.xs },
  texts: { gap: SPACING.xs, padding: 6 },
  control: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
