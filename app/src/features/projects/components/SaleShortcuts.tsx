import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding } from '@kulis/domain';
import { Chip, ChipRow } from '@kulis/app/src/components';
import { getLinkedSales } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { groupSaleWrites } from '@kulis/app/src/features/sales/saleWrites';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import { CallChip, ReminderChip } from './ContactChips';

/** Leads from Sale detail to the sale's project and to its customer. */
export function SaleShortcuts({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const { queryClient, writeQueue } = useUserServices();
  const user = useCurrentUser();

  /** To the customer, the added items are part of the same delivery. */
  function listOpenSales(): LocalSale[] {
    const writes = writeQueue.getWrites();
    const writesBySaleId = groupSaleWrites(writes);
    const addedSales = getLinkedSales(sale, writes, queryClient, user)
      .followUpSales.filter(({ followUpKind }) => followUpKind === 'AddItems')
      .flatMap(
        ({ id }) =>
          applySaleWrites(
            getCachedSale(queryClient, id),
            writesBySaleId.get(id) ?? [],
            user,
          ) ?? [],
      );
    return [sale, ...addedSales.filter(isOutstanding)];
  }

  return (
    <ChipRow>
      <Chip
        label={t('openProject')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Project', { saleId: sale.id })}
      />
      <CallChip sale={sale} />
      {isOutstanding(sale) && <ReminderChip listOpenSales={listOpenSales} />}
    </ChipRow>
  );
}
