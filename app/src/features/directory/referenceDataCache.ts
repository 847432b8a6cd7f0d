import type { QueryClient } from '@tanstack/react-query';

import type {
  CompanyProfile,
  NamedReference,
  ReferenceData,
} from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

import { applyReferenceMerge } from './mergedFirms';
import { applyReferenceChanges } from './pendingReferenceData';

/** A record that is null (deleted) or archived leaves the pickers. */
export function storeReference(
  queryClient: QueryClient,
  listName: 'firms' | 'warehouses',
  recordId: string,
  record: (NamedReference & { isArchived?: boolean }) | null,
): void {
  queryClient.setQueryData<ReferenceData>(
    [QUERY_ROOTS.referenceData],
    referenceData =>
      referenceData &&
      applyReferenceChanges(
        referenceData,
        listName,
        recordId,
        record ?? { isArchived: true },
      ),
  );
}

export function storeReferenceMerge(
  queryClient: QueryClient,
  sourceFirm: NamedReference,
  targetFirmId: string,
): void {
  queryClient.setQueryData<ReferenceData>(
    [QUERY_ROOTS.referenceData],
    referenceData =>
      referenceData &&
      applyReferenceMerge(referenceData, sourceFirm, targetFirmId),
  );
}

export function storeProfileReferences(
  queryClient: QueryClient,
  { vatRate, terms }: CompanyProfile,
): void {
  queryClient.setQueryData<ReferenceData>(
    [QUERY_ROOTS.referenceData],
    referenceData => referenceData && { ...referenceData, vatRate, terms },
  );
}
