import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, Photo, Text, Touchable } from '@kulis/app/src/components';
import type { AvailabilityWarning } from '@kulis/app/src/features/items/hooks/useAvailability';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { MIN_ROW_HEIGHT, SPACING, useColors } from '@kulis/app/src/theme';

import { usePriceSource } from '../hooks/usePriceSource';
import { getOptionPrice, type ItemOption } from '../knownItems';
import { MatchLabel } from './MatchLabel';

interface ItemOptionRowProps {
  option: ItemOption;
  warning: AvailabilityWarning | undefined;
  isSelected: boolean;
  onPress(): void;
}

/** Lower than a ListRow with a subtitle, so that three fit between the camera and the keyboard. */
export function ItemOptionRow({
  option,
  warning,
  isSelected,
  onPress,
}: ItemOptionRowProps): ReactElement {
  const { itemName, examplePhotoKey, lastPrice, isLikelyMatch } = option;
  const isLookAlike = isLikelyMatch === false;
  const unitPrice = getOptionPrice(option);
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const describeSource = usePriceSource();
  const priceSource = unitPrice && (
    <Text variant="caption" color="secondaryText" numberOfLines={1}>
      {describeSource(lastPrice)}
    </Text>
  );
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Photo photoKey={examplePhotoKey} size={44} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text numberOfLines={2} style={styles.name}>
            {itemName}
          </Text>
          {unitPrice && (
            <Text
              variant={isLookAlike ? 'body' : 'headline'}
              color={isLookAlike ? 'secondaryText' : 'accent'}
            >
              {formatMoney(unitPrice)}
            </Text>
          )}
        </View>
        <View style={styles.captionLine}>
          {isLikelyMatch !== undefined && (
            <MatchLabel confidence={isLikelyMatch ? 'likely' : 'similar'} />
          )}
          {/* In the source's line, so that a late warning does not move the rows below. */}
          {warning && (
            <Text
              variant="label"
              color={warning.isOverbooked ? 'danger' : 'warning'}
              numberOfLines={1}
              style={styles.warning}
            >
              {warning.label}
            </Text>
          )}
          {!isLikelyMatch && <View style={styles.texts}>{priceSource}</View>}
        </View>
        {/* One tap adds a likely match at this price, so its source gets the full width. */}
        {isLikelyMatch && priceSource}
      </View>
      {isSelected && <Icon name="check" color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { maxWidth: '100%' },
  warning: { flexShrink: 1 },
});
