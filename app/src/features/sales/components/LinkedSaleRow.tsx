import type { ReactElement } from 'react';

import { getAgreedAmount } from '@kulis/domain';
import { IconTile, ListRow, SyncBadge } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import type { LocalLinkedSale } from '../linkedSales';
import { StatusBadge } from './StatusBadge';

export function LinkedSaleRow({
  sale,
  label,
}: {
  sale: LocalLinkedSale;
  label: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      leading={<IconTile name="link-variant" tone="blue" />}
      title={sale.saleNumber ? `${label} #${sale.saleNumber}` : label}
      value={formatMoney(getAgreedAmount(sale))}
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    >
      <StatusBadge status={sale.status} />
      {sale.saleNumber === null && <SyncBadge syncState="pending" />}
    </ListRow>
  );
}
