import type { QueryClient } from '@tanstack/react-query';

import { isActiveSale } from '@kulis/domain';
import { getCachedSaleDetails } from '@kulis/app/src/features/sales/saleCache';

export function listActiveNotePhotoKeys(queryClient: QueryClient): string[] {
  return getCachedSaleDetails(queryClient)
    .filter(isActiveSale)
    .flatMap(sale => sale.notes ?? [])
    .flatMap(note => note.photoKeys);
}
