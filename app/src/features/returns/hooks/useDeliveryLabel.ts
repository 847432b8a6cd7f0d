import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import { needsDeliveryLabel, type ReturnScope } from '../returnScope';

/** Returns a function that names a sale of `scope`, such as "#12 · 8 Jan 2027", where it needs a name. */
export function useDeliveryLabel(
  scope: ReturnScope,
): (saleId: string) => string | undefined {
  const { formatDate } = useFormatters();
  return saleId => {
    const sale = scope.sales.find(({ id }) => id === saleId);
    if (!sale || !needsDeliveryLabel(scope, saleId)) {
      return undefined;
    }
    const dateText = formatDate(sale.deliveryDate);
    return sale.saleNumber ? `#${sale.saleNumber} · ${dateText}` : dateText;
  };
}
