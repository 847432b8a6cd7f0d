import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { SPACING } from '../theme';
import { ListRow } from './ListRow';
import { ViewablePhoto } from './ViewablePhoto';

interface PhotoRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'leading'
> {
  photoKey: string | null;
  /** A control of its own at the end of the row. */
  control?: ReactNode;
}

/** A ListRow for an item. The photo, the text and the control are separate touch targets. */
export function PhotoRow({
  photoKey,
  control,
  ...rowProps
}: PhotoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.photo}>
        <ViewablePhoto photoKey={photoKey} size={56} caption={rowProps.title} />
      </View>
      <View style={styles.text}>
        <ListRow {...rowProps} />
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: {
    marginLeft: SPACING.md,
    marginRight: -SPACING.xs,
    marginVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
