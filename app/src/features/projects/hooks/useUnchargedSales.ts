import { useMemo } from 'react';

import {
  addDays,
  buildChargeLines,
  hasDamageOrLoss,
  isDamageCharge,
  type SaleState,
} from '@kulis/domain';
import { readRentalCharges } from '@kulis/app/src/features/returns/rentalCharges';
import {
  type SaleWithWrites,
  useSaleDetails,
} from '@kulis/app/src/features/sales/hooks/useSaleDetails';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

/** A loss that is still uncharged this long after the return counts as waived. */
const MAX_RETURN_AGE_DAYS = 30;

/** Returns the open and recently returned deliveries that have uncharged damage or loss. */
export function useUnchargedSales(
  sales: SaleState[],
  openSales: SaleWithWrites[],
): LocalSale[] {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const language = useLanguage();
  const minReturnDate = addDays(useToday(), -MAX_RETURN_AGE_DAYS);
  // The charges are fetched too, because readRentalCharges reads their lines from the cache.
  const headers = useMemo(
    () =>
      sales.filter(
        sale =>
          isDamageCharge(sale) ||
          (sale.returnedAt !== null && sale.returnedAt >= minReturnDate),
      ),
    [sales, minReturnDate],
  );
  const { details } = useSaleDetails(headers);

  function hasUnchargedLoss(sale: LocalSale): boolean {
    const { chargedLines, isEveryChargeLoaded } = readRentalCharges(
      sale,
      writes,
      queryClient,
      user,
    );
    return (
      isEveryChargeLoaded &&
      buildChargeLines(sale, language, chargedLines).length > 0
    );
  }

  return [...openSales, ...details]
    .map(({ sale }) => sale)
    .filter(sale => hasDamageOrLoss(sale) && hasUnchargedLoss(sale));
}
