import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { canEditLines } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { listLineFormIds } from '@kulis/app/src/features/sales/saleDrafts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { parseRecordId } from '@kulis/app/src/storage/draftHandler';
import { useAppSelector } from '@kulis/app/src/store/hooks';

/** Leads to a line form that was left unsaved or, once the lines are locked, to Pending changes. */
export function LineDraftNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('saleLines');
  const navigation = useAppNavigation();
  const lineIds = useAppSelector(
    state => listLineFormIds(state.drafts, sale.id),
    shallowEqual,
  );
  if (lineIds.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="pencil-outline"
      message={t('unsavedLines', { count: lineIds.length })}
      actionLabel={t('openUnsavedLine')}
      onPress={() =>
        canEditLines(sale.status)
          ? navigation.navigate('SaleLineForm', {
              saleId: sale.id,
              saleLineId: parseRecordId(lineIds[0]),
            })
          : navigation.navigate('PendingChanges')
      }
    />
  );
}
