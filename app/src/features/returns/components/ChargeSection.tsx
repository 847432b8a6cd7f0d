import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SaleLineInput, sumQuantities } from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import { LinkedSaleRow } from '@kulis/app/src/features/sales/components/LinkedSaleRow';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';

interface ChargeSectionProps {
  charges: LocalLinkedSale[];
  /** Null while the lines of a charge are not on this phone. */
  unchargedLines: SaleLineInput[] | null;
  onCharge(): void;
}

export function ChargeSection({
  charges,
  unchargedLines,
  onCharge,
}: ChargeSectionProps): ReactElement {
  const { t } = useTranslation('returns');
  const unchargedQty = unchargedLines && sumQuantities(unchargedLines);
  return (
    <ListSection
      title={t(unchargedQty === 0 ? 'list.charged' : 'list.charges')}
    >
      {charges.map(charge => (
        <LinkedSaleRow
          key={charge.id}
          sale={charge}
          label={t('list.chargeSale')}
        />
      ))}
      {unchargedQty ? (
        <ListRow
          title={t('list.unchargedUnits', { count: unchargedQty })}
          onPress={onCharge}
        />
      ) : null}
    </ListSection>
  );
}
