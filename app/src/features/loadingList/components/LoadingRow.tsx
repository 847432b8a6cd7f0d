import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getDispatchedQuantity, type NumberedLine } from '@kulis/domain';
import {
  Badge,
  PhotoRow,
  QuantityStepper,
  Text,
} from '@kulis/app/src/components';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import { SPACING } from '@kulis/app/src/theme';

interface LoadingRowProps extends NumberedLine {
  /** Null when the line's return result locks its count. */
  count: number | null;
  /** A colleague's count that the next Save overrides. */
  conflictingCount: number | undefined;
  onChange(saleLineId: string, count: number): void;
}

function Row({
  line,
  lineNumber,
  count,
  conflictingCount,
  onChange,
}: LoadingRowProps): ReactElement {
  const { t } = useTranslation('loadingList');
  const { itemName, quantity } = line;
  const dispatchedQuantity = count ?? getDispatchedQuantity(line);
  return (
    <PhotoRow
      photoKey={line.photoKey}
      lineNumber={lineNumber}
      title={itemName}
      subtitle={line.note}
    >
      <View style={styles.counts}>
        {count === null ? (
          <Text>{dispatchedQuantity}</Text>
        ) : (
          <QuantityStepper
            // The row is recycled, and the stepper keeps the typed text.
            key={line.id}
            label={t('countLabel', { itemName })}
            value={count}
            min={0}
            max={quantity}
            onChange={newCount => onChange(line.id, newCount)}
          />
        )}
        <Text color="secondaryText">/ {quantity}</Text>
      </View>
      <UndispatchedBadge unitCount={quantity - dispatchedQuantity} />
      {count === null && (
        <Badge tone="teal" icon="lock-outline" label={t('checkedIn')} />
      )}
      {conflictingCount !== undefined && (
        <Badge
          tone="red"
          label={t('storedCount', { count: conflictingCount })}
        />
      )}
    </PhotoRow>
  );
}

const styles = StyleSheet.create({
  counts: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export const LoadingRow = memo(Row);
