import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { DeliveryItem } from '../checklistGroups';
import { useBulkCheckIn } from '../hooks/useBulkCheckIn';
import { useDeliveryLabel } from '../hooks/useDeliveryLabel';
import type { ReturnScope } from '../returnScope';

interface DeliveryRowProps {
  item: DeliveryItem;
  scope: ReturnScope;
  search: string;
}

export function DeliveryRow({
  item: { sale, shownLines },
  scope,
  search,
}: DeliveryRowProps): ReactElement {
  const { t } = useTranslation(['returns', 'sales']);
  const { formatDate } = useFormatters();
  const title = useDeliveryLabel(scope)(sale.id) ?? '';
  const { isAvailable, confirmAndCheckIn } = useBulkCheckIn({
    scope,
    lines: shownLines,
    search,
  });
  if (!scope.params.isProjectWide) {
    const subtitle = scope.listedSales.includes(sale)
      ? t('sales:followUpKind.AddItems')
      : t('check.otherDelivery');
    return <ListRow isEmphasized title={title} subtitle={subtitle} />;
  }
  return (
    <ListRow
      isEmphasized
      title={title}
      subtitle={
        sale.returnDueDate &&
        t('check.dueDate', { date: formatDate(sale.returnDueDate) })
      }
      trailing={
        <IconButton
          icon="check-all"
          label={`${title}: ${t('bulk.label')}`}
          disabled={!isAvailable}
          style={styles.button}
          onPress={confirmAndCheckIn}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Centres the button above the lines' checkboxes.
  button: { marginRight: -6 },
});
