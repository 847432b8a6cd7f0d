import type { QueryClient } from '@tanstack/react-query';

import type { NamedReference, ReferenceData } from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { removeById, upsertById } from '@kulis/app/src/utils/collections';

/** A record that is null (deleted) or archived leaves the pickers. */
export function storeReference(
  queryClient: QueryClient,
  listName: 'firms' | 'warehouses',
  recordId: string,
  record: (NamedReference & { isArchived?: boolean }) | null,
): void {
  queryClient.setQueryData<ReferenceData>(
    [QUERY_ROOTS.referenceData],
    referenceData => {
      if (!referenceData) {
        return undefined;
      }
      const references = referenceData[listName];
      return {
        ...referenceData,
        [listName]:
          record && !record.isArchived
            ? upsertById(references, { id: record.id, name: record.name })
            : removeById(references, recordId),
      };
    },
  );
}

export function storeVatRate(
  queryClient: QueryClient,
  vatRate: string | null,
): void {
  queryClient.setQueryData<ReferenceData>(
    [QUERY_ROOTS.referenceData],
    referenceData => referenceData && { ...referenceData, vatRate },
  );
}
