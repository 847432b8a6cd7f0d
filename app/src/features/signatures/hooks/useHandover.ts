import { useMemo } from 'react';

import {
  buildHandover,
  getSignatureSaleId,
  type Handover,
  isAddedSale,
  type Signature,
} from '@kulis/domain';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import { useSaleDetails } from '@kulis/app/src/features/sales/hooks/useSaleDetails';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

interface LocalHandover extends Handover<Signature> {
  areLinkedSalesLoaded: boolean;
  /** False for added items whose parent, which holds their signatures, is not on this phone. */
  areSignaturesLoaded: boolean;
}

export function useHandover(sale: LocalSale): LocalHandover {
  const { parentSale, followUpSales } = useLinkedSales(sale);
  const needsParent = getSignatureSaleId(sale) !== sale.id;
  const linkedSales = useMemo(
    () => [
      ...(needsParent && parentSale ? [parentSale] : []),
      ...followUpSales.filter(isAddedSale),
    ],
    [needsParent, parentSale, followUpSales],
  );
  const { details, unloadedCount } = useSaleDetails(linkedSales);

  return useMemo(() => {
    const loadedSales = details.map(detail => detail.sale);
    const parent = loadedSales.find(({ id }) => id === sale.parentSaleId);
    return {
      ...buildHandover({
        sale,
        addedSales: loadedSales.filter(other => other !== parent),
        signatures: sale.signatures ?? [],
        parentSignatures: parent?.signatures ?? [],
      }),
      areLinkedSalesLoaded: unloadedCount === 0,
      areSignaturesLoaded: !needsParent || parent !== undefined,
    };
  }, [sale, details, unloadedCount, needsParent]);
}
