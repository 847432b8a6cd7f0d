import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Text } from '@kulis/app/src/components';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

interface PickedCountProps {
  itemName: string;
  quantity: number;
  onRemove(): void;
}

/** How many units of an item the sale has, with a button that takes one away. */
export function PickedCount({
  itemName,
  quantity,
  onRemove,
}: PickedCountProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text
        aria-live="polite"
        aria-label={`${quantity} × ${itemName}`}
        variant="headline"
        color="onAccent"
        style={styles.quantity}
      >
        {quantity}
      </Text>
      <IconButton
        icon="minus-circle-outline"
        label={t('decrease', { label: itemName })}
        color={colors.onAccent}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    // A tap beside the button reaches the tile below.
    pointerEvents: 'box-none',
    borderRadius: RADIUS.pill,
  },
  quantity: { pointerEvents: 'none' },
});
