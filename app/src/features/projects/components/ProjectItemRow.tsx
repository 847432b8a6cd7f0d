import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAgreedAmount, hasGoods, isActiveSale } from '@kulis/domain';
import { ListRow, PhotoRow, SyncBadge } from '@kulis/app/src/components';
import { PurchaseRow } from '@kulis/app/src/features/purchases/components/PurchaseRow';
import {
  FollowUpBadge,
  OutstandingBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { formatDeliveryName } from '@kulis/app/src/features/sales/saleCaption';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import type { Delivery, ProjectItem } from '../hooks/useProjectLists';

export function ProjectItemRow({ item }: { item: ProjectItem }): ReactElement {
  if ('line' in item) {
    const { photoKey, itemName, groupName, note } = item.line;
    return (
      <PhotoRow
        photoKey={photoKey}
        title={itemName}
        subtitle={[groupName, note].filter(Boolean).join(' · ')}
        value={`× ${item.outstandingQty}`}
      />
    );
  }
  return 'status' in item ? (
    <DeliveryRow sale={item} />
  ) : (
    <PurchaseRow purchase={item} />
  );
}

function DeliveryRow({ sale }: { sale: Delivery }): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const { returnDueDate, outstandingUnitCount } = sale;
  return (
    <ListRow
      isEmphasized={outstandingUnitCount !== undefined}
      title={formatDeliveryName(sale, language)}
      subtitle={
        returnDueDate && hasGoods(sale) && isActiveSale(sale)
          ? t('dueOn', { date: formatDate(returnDueDate) })
          : null
      }
      value={
        outstandingUnitCount === undefined
          ? formatMoney(getAgreedAmount(sale))
          : t('common:unitCount', { count: outstandingUnitCount })
      }
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    >
      <StatusBadge status={sale.status} />
      <OutstandingBadge sale={sale} today={today} />
      <FollowUpBadge kind={sale.followUpKind} />
      <SyncBadge syncState={sale.syncState} />
    </ListRow>
  );
}
