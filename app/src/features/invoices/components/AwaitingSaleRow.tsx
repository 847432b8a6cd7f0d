import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, SyncBadge } from '@kulis/app/src/components';
import {
  FollowUpBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

/** Turkish tax law allows seven days to issue an invoice. */
const WARNING_DAY_COUNT = 7;

interface AwaitingSaleRowProps {
  sale: SaleListItem;
  waitingDayCount: number;
}

export function AwaitingSaleRow({
  sale,
  waitingDayCount,
}: AwaitingSaleRowProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  return (
    <ListRow
      isEmphasized
      title={sale.projectName}
      value={sale.approvedAmount && formatMoney(sale.approvedAmount)}
      subtitle={formatSaleCaption(sale)}
      onPress={() =>
        navigation.navigate(isManager ? 'InvoiceForm' : 'SaleDetail', {
          saleId: sale.id,
        })
      }
    >
      <StatusBadge status={sale.status} />
      <Badge
        tone={waitingDayCount >= WARNING_DAY_COUNT ? 'amber' : 'neutral'}
        icon="clock-outline"
        label={
          waitingDayCount === 0
            ? t('list.waitingSinceToday')
            : t('list.waitingDays', { count: waitingDayCount })
        }
      />
      <UndispatchedBadge unitCount={sale.undispatchedUnitCount} />
      <FollowUpBadge kind={sale.followUpKind} />
      <SyncBadge syncState={sale.syncState} />
    </ListRow>
  );
}
