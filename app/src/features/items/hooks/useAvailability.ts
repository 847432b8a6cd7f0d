import { useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  canDispatch,
  canEditLines,
  isRental,
  type SaleLine,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';
import { useToday } from '@kulis/app/src/hooks/useToday';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline, usePendingWrites } from '@kulis/app/src/store/hooks';

import {
  type AvailabilityLookup,
  createAvailabilityLookup,
} from '../localAvailability';
import { createItemStocksQuery } from '../queries';
import { useAvailabilityLabel } from './useAvailabilityLabel';

/** No stored name contains it. */
const NAME_SEPARATOR = '\n';

export interface AvailabilityWarning {
  label: string;
  isOverbooked: boolean;
}

/**
 * Returns a function that says what other sales hold of an item during this sale; undefined when there is nothing to
 * say. addedQuantity counts on top of the sale's lines. It answers at once from this phone's sales, for any name, and
 * for itemNames the server is asked too.
 */
export function useAvailability(
  sale: LocalSale | undefined,
  itemNames: string[],
): (
  itemName: string,
  addedQuantity?: number,
) => AvailabilityWarning | undefined {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const today = useToday();
  const isOnline = useIsOnline();
  const getLabel = useAvailabilityLabel(today);
  const isRelevant =
    sale !== undefined &&
    isRental(sale) &&
    (canEditLines(sale.status) || canDispatch(sale));
  const joinedNames = useDebouncedValue(itemNames.join(NAME_SEPARATOR));
  const { data: stocks } = useQuery({
    ...createItemStocksQuery(api, joinedNames.split(NAME_SEPARATOR)),
    enabled: isRelevant && isOnline && joinedNames !== '',
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  // Built at the first call, so a screen that shows no item does no work.
  let lookUpAvailability: AvailabilityLookup | undefined;
  return (itemName, addedQuantity = 0) => {
    if (!isRelevant) {
      return undefined;
    }
    lookUpAvailability ??= createAvailabilityLookup(sale, {
      stocks,
      queryClient,
      writes,
      user,
      today,
    });
    const availability = lookUpAvailability(itemName, addedQuantity);
    const isOverbooked = availability.overbookedQuantity > 0;
    return isOverbooked || availability.bookedQuantity > 0
      ? { label: getLabel(availability), isOverbooked }
      : undefined;
  };
}

/** useAvailability for the sale's own lines. */
export function useLineAvailability(
  sale: LocalSale,
): (line: SaleLine) => AvailabilityWarning | undefined {
  const itemNames = useMemo(
    () => [...new Set(sale.lines.map(line => line.itemName))],
    [sale.lines],
  );
  const getWarning = useAvailability(sale, itemNames);
  return line => (line.isService ? undefined : getWarning(line.itemName));
}
