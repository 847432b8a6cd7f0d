import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding } from '@kulis/domain';
import { Chip, ChipRow } from '@kulis/app/src/components';
import { useAddedSales } from '@kulis/app/src/features/returns/hooks/useAddedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { CallChip, ReminderChip } from './ContactChips';

/** Leads from Sale detail to the sale's project and to its customer. */
export function SaleShortcuts({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  return (
    <ChipRow>
      <Chip
        label={t('openProject')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Project', { saleId: sale.id })}
      />
      <CallChip sale={sale} />
      {isOutstanding(sale) && <SaleReminderChip sale={sale} />}
    </ChipRow>
  );
}

/** To the customer, the added items are part of the same delivery. */
function SaleReminderChip({ sale }: { sale: LocalSale }): ReactElement {
  const addedSales = useAddedSales(sale).filter(isOutstanding);
  return <ReminderChip openSales={[sale, ...addedSales]} />;
}
