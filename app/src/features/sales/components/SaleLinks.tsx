import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListRow,
  ListSection,
  SyncBadge,
} from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useLinkedSales } from '../hooks/useLinkedSales';
import type { LocalLinkedSale } from '../linkedSales';
import type { LocalSale } from '../localSale';
import { ReturnProgressRow } from './ReturnProgressRow';
import { StatusBadge } from './StatusBadge';

/** The sale's return check, its parent and its follow-ups. */
export function SaleLinks({ sale }: { sale: LocalSale }): ReactElement | null {
  const { t } = useTranslation(['saleDetail', 'sales']);
  const { parentSale, followUpSales } = useLinkedSales(sale);
  if (!sale.returnCheck && !parentSale && followUpSales.length === 0) {
    return null;
  }
  return (
    <ListSection>
      {sale.returnCheck && <ReturnProgressRow sale={sale} />}
      {parentSale && (
        <LinkedSaleRow sale={parentSale} label={t('parentSale')} />
      )}
      {followUpSales.map(
        followUp =>
          followUp.followUpKind && (
            <LinkedSaleRow
              key={followUp.id}
              sale={followUp}
              label={t(`sales:followUpKind.${followUp.followUpKind}`)}
            />
          ),
      )}
    </ListSection>
  );
}

export function PurchasesLink({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  return (
    <ListSection>
      <ListRow
        leading={<IconTile name="package-variant-closed" tone="amber" />}
        title={t('projectPurchases')}
        onPress={() => navigation.push('PurchaseList', { saleId })}
      />
    </ListSection>
  );
}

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
      value={formatMoney(sale.quoteTotal)}
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    >
      <StatusBadge status={sale.status} />
      {sale.saleNumber === null && <SyncBadge syncState="pending" />}
    </ListRow>
  );
}
