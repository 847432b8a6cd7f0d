import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAddedSale } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { LinkedSaleRow } from '@kulis/app/src/features/sales/components/LinkedSaleRow';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

/** Links to the rental's added items, whose results and charges are stored on their own sales. */
export function AddedSaleSection({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('sales');
  const addedSales = useLinkedSales(sale).followUpSales.filter(isAddedSale);
  if (addedSales.length === 0) {
    return null;
  }
  return (
    <ListSection>
      {addedSales.map(addedSale => (
        <LinkedSaleRow
          key={addedSale.id}
          sale={addedSale}
          label={t('followUpKind.AddItems')}
        />
      ))}
    </ListSection>
  );
}
