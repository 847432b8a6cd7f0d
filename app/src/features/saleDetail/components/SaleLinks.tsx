import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines, canHaveDeposit, isActiveSale } from '@kulis/domain';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import {
  AddNoteRow,
  NotesLink,
} from '@kulis/app/src/features/saleNotes/components/NoteLinks';
import { LinkedSaleRow } from '@kulis/app/src/features/sales/components/LinkedSaleRow';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { ReturnProgressRow } from './ReturnProgressRow';

/** The sale's return check, notes, parent and follow-ups. */
export function SaleLinks({ sale }: { sale: LocalSale }): ReactElement | null {
  const { t } = useTranslation(['saleDetail', 'sales']);
  const { parentSale, followUpSales } = useLinkedSales(sale);
  const hasNotes = Boolean(sale.notes?.length);
  if (
    !hasNotes &&
    !sale.returnCheck &&
    !parentSale &&
    followUpSales.length === 0
  ) {
    return null;
  }
  return (
    <ListSection>
      {sale.returnCheck && <ReturnProgressRow sale={sale} />}
      {hasNotes && <NotesLink sale={sale} />}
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

export function FooterLinks({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['sales', 'salePricing']);
  const navigation = useAppNavigation();
  const saleId = sale.id;
  // Before approval, PricingRows offers the deposit.
  const canAddDeposit =
    !canEditLines(sale.status) &&
    isActiveSale(sale) &&
    canHaveDeposit(sale) &&
    !sale.depositAmount;
  return (
    <ListSection>
      <AddNoteRow saleId={saleId} />
      {canAddDeposit && (
        <ListRow
          leading={<IconTile name="cash" tone="green" />}
          title={t('salePricing:addDeposit')}
          onPress={() => navigation.navigate('PricingForm', { saleId })}
        />
      )}
      <ListRow
        leading={<IconTile name="package-variant-closed" tone="amber" />}
        title={t('projectPurchases')}
        onPress={() => navigation.push('PurchaseList', { saleId })}
      />
    </ListSection>
  );
}
