import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOverdue, isRental, type SaleState } from '@kulis/domain';
import { ListSection, Text, type TextColor } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING } from '@kulis/app/src/theme';

export function DeliverySection({ sale }: { sale: SaleState }): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <ListSection>
      <View style={styles.grid}>
        <Fact
          label={t(
            isRental(sale) ? 'fields.deliveryDate' : 'fields.chargeDate',
          )}
          value={formatDate(sale.deliveryDate)}
        />
        <Fact
          label={t('fields.returnDueDate')}
          value={sale.returnDueDate && formatDate(sale.returnDueDate)}
          color={isOverdue(sale, today) ? 'danger' : 'text'}
        />
        <Fact label={t('common:warehouse.label')} value={sale.warehouseName} />
        <Fact label={t('fields.contactName')} value={sale.contactName} />
        <Fact
          label={t('fields.deliveryAddress')}
          value={sale.deliveryAddress}
        />
      </View>
    </ListSection>
  );
}

interface FactProps {
  label: string;
  value: string | null;
  color?: TextColor;
}

function Fact({ label, value, color }: FactProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable variant="detail" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // Two columns, unless the text needs more than half of the width.
  fact: {
    minWidth: '50%',
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
});
