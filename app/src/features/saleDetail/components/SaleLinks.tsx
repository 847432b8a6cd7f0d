import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canDispatch, isOutstanding } from '@kulis/domain';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { LoadingListLink } from '@kulis/app/src/features/loadingList/components/LoadingListLink';
import { AddNoteRow } from '@kulis/app/src/features/saleNotes/components/NoteLinks';
import { LinkedSaleRow } from '@kulis/app/src/features/sales/components/LinkedSaleRow';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { ReturnProgressRow } from './ReturnProgressRow';

/** The sale's loading list, return check, parent and follow-ups. */
export function SaleLinks({ sale }: { sale: LocalSale }): ReactElement | null {
  const { t } = useTranslation(['saleDetail', 'sales']);
  const { parentSale, followUpSales } = useLinkedSales(sale);
  const hasLoadingList =
    canDispatch(sale) ||
    isOutstanding(sale) ||
    Boolean(sale.dispatchedAt && sale.undispatchedUnitCount);
  if (
    !hasLoadingList &&
    !sale.returnCheck &&
    !parentSale &&
    followUpSales.length === 0
  ) {
    return null;
  }
  return (
    <ListSection>
      {hasLoadingList && <LoadingListLink sale={sale} />}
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

export function FooterLinks({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  return (
    <ListSection>
      <AddNoteRow saleId={saleId} />
      <ListRow
        leading={<IconTile name="package-variant-closed" tone="amber" />}
        title={t('projectPurchases')}
        onPress={() => navigation.push('PurchaseList', { saleId })}
      />
    </ListSection>
  );
}
