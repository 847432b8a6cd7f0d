import { useState } from 'react';

import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import { findLinkedSale } from '../linkedSale';
import type { ProjectChoice } from '../purchaseForm';

/** Returns the project of the sale that the screen was opened from, which is therefore on this phone. */
export function useSaleProject(
  saleId: string | undefined,
): ProjectChoice | null {
  const services = useUserServices();
  const user = useCurrentUser();
  const [sale] = useState(
    () => saleId && findLinkedSale(services, user, saleId),
  );
  return sale ? { ...sale, saleId: sale.id } : null;
}
