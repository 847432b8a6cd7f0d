import { formatDeliveryName } from '@kulis/app/src/features/sales/saleCaption';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { needsDeliveryLabel, type ReturnScope } from '../returnScope';

/** Returns a function that names a sale of `scope`, such as "#12 · 8 Jan 2027", where it needs a name. */
export function useDeliveryLabel(
  scope: ReturnScope,
): (saleId: string) => string | undefined {
  const language = useLanguage();
  return saleId => {
    const sale = scope.sales.find(({ id }) => id === saleId);
    return sale && needsDeliveryLabel(scope, saleId)
      ? formatDeliveryName(sale, language)
      : undefined;
  };
}
