import { StyleSheet } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import { Photo, Touchable } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { useDeliveryLabel } from '../hooks/useDeliveryLabel';
import type { LineState } from '../lineStates';
import { formatLineDetails } from '../returnLines';
import type { ReturnScope } from '../returnScope';
import { LineLabel } from './LineLabel';

interface LineOptionProps extends ComponentProps<typeof LineLabel> {
  scope: ReturnScope;
  onSelect(lineState: LineState): void;
}

/** A line that a return photo can be linked to. */
export function LineOption({
  scope,
  onSelect,
  ...labelProps
}: LineOptionProps): ReactElement {
  const { lineState } = labelProps;
  const { saleLine } = lineState;
  const deliveryLabel = useDeliveryLabel(scope)(saleLine.saleId);
  return (
    <Touchable onPress={() => onSelect(lineState)} style={styles.option}>
      <Photo photoKey={saleLine.photoKey} size={56} />
      <LineLabel
        {...labelProps}
        detailText={formatLineDetails(saleLine, deliveryLabel)}
      />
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
