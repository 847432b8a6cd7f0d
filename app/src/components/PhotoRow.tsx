import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING, useColors, useIsCompactLayout } from '../theme';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { ViewablePhoto } from './ViewablePhoto';

interface PhotoRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'leading'
> {
  photoKey: string | null;
  /** Shown on the photo's corner, where it takes no width from the text. */
  lineNumber?: number;
  /** A control of its own at the end of the row. */
  control?: ReactNode;
}

/** A ListRow for an item. The photo, the text and the control are separate touch targets. */
export function PhotoRow({
  photoKey,
  lineNumber,
  control,
  ...rowProps
}: PhotoRowProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const photo = (
    <View style={styles.photo}>
      <ViewablePhoto photoKey={photoKey} size={56} caption={rowProps.title} />
      {lineNumber !== undefined && (
        <View
          style={[
            styles.number,
            { backgroundColor: colors.text, borderColor: colors.card },
          ]}
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={1.5}
            style={{ color: colors.card }}
          >
            {lineNumber}
          </Text>
        </View>
      )}
    </View>
  );

  if (isCompact) {
    return (
      <View>
        <View style={[styles.row, styles.compactHeader]}>
          {photo}
          {control}
        </View>
        <ListRow {...rowProps} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {photo}
      <View style={styles.text}>
        <ListRow {...rowProps} />
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  compactHeader: {
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  photo: {
    marginLeft: SPACING.md,
    marginRight: -SPACING.xs,
    marginVertical: SPACING.sm,
  },
  number: {
    position: 'absolute',
    top: -6,
    left: -8,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
