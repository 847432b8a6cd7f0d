import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutstanding } from '@kulis/domain';
import { ListRow, SyncBadge } from '@kulis/app/src/components';
import {
  FollowUpBadge,
  OutstandingBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { formatDeliveryName } from '@kulis/app/src/features/sales/saleCaption';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function FirmSaleRow({ sale }: { sale: SaleListItem }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const details = [formatDeliveryName(sale, useLanguage())];
  if (sale.returnDueDate && isOutstanding(sale)) {
    details.push(t('dueOn', { date: formatDate(sale.returnDueDate) }));
  }
  return (
    <ListRow
      isEmphasized
      title={sale.projectName}
      subtitle={details.join('\n')}
      value={sale.approvedAmount && formatMoney(sale.approvedAmount)}
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    >
      <StatusBadge status={sale.status} />
      <OutstandingBadge sale={sale} today={today} />
      <FollowUpBadge kind={sale.followUpKind} />
      <SyncBadge syncState={sale.syncState} />
    </ListRow>
  );
}
