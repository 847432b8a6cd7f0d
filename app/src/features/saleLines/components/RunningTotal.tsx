import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING } from '@kulis/app/src/theme';

export function RunningTotal({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel(sale);
  return (
    <View accessible style={styles.total}>
      <Text
        variant="detail"
        maxFontSizeMultiplier={1.5}
        color="secondaryText"
        style={styles.label}
      >
        {addVatLabel(t('quoteTotal'))}
      </Text>
      <Text testID="runningTotal" variant="headline">
        {formatMoney(sale.quoteTotal)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  total: {
    alignItems: 'baseline',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
