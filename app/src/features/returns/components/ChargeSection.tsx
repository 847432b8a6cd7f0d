import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { LinkedSaleRow } from '@kulis/app/src/features/sales/components/SaleLinks';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';

interface ChargeSectionProps {
  charges: LocalLinkedSale[];
  /** Absent when a correction has left nothing to charge. */
  onCharge?(): void;
}

export function ChargeSection({
  charges,
  onCharge,
}: ChargeSectionProps): ReactElement {
  const { t } = useTranslation('returns');
  if (charges.length === 0) {
    return (
      <ListSection>
        <ListRow
          leading={<IconTile name="cash-clock" tone="amber" />}
          title={t('list.notCharged')}
          onPress={onCharge}
        />
      </ListSection>
    );
  }
  return (
    <ListSection title={t('list.charged')}>
      {charges.map(charge => (
        <LinkedSaleRow
          key={charge.id}
          sale={charge}
          label={t('list.chargeSale')}
        />
      ))}
      {onCharge && (
        <ListRow
          titleColor="accent"
          title={t('list.chargeAgain')}
          onPress={onCharge}
        />
      )}
    </ListSection>
  );
}
