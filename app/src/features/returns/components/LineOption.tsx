import { StyleSheet } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import { Photo, Touchable } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import type { LineState } from '../returnDrafts';
import { LineLabel } from './LineLabel';

interface LineOptionProps extends ComponentProps<typeof LineLabel> {
  onSelect(lineState: LineState): void;
}

/** A line that a return photo can be linked to. */
export function LineOption({
  onSelect,
  ...labelProps
}: LineOptionProps): ReactElement {
  const { lineState } = labelProps;
  return (
    <Touchable onPress={() => onSelect(lineState)} style={styles.option}>
      <Photo photoKey={lineState.saleLine.photoKey} size={56} />
      <LineLabel {...labelProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.sm,
  },
});
