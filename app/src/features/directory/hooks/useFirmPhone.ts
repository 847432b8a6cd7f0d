import { useQuery } from '@tanstack/react-query';

import { createReferenceDataQuery } from '@kulis/app/src/api/referenceDataQuery';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

/** Reads the prefetched reference data, because staff cannot read a firm and Sale detail must not sort every firm. */
export function useFirmPhone(firmId: string | null): string | null {
  const { data } = useQuery({
    ...createReferenceDataQuery(useUserServices().api),
    refetchOnMount: false,
  });
  const firms = [...(data?.firms ?? []), ...(data?.archivedFirms ?? [])];
  let phone = firms.find(firm => firm.id === firmId)?.phone;
  for (const { operation, entityId, failure } of usePendingWrites()) {
    const isFirmForm =
      operation.type === 'createFirm' || operation.type === 'updateFirm';
    if (
      isFirmForm &&
      entityId === firmId &&
      !failure &&
      'phone' in operation.body
    ) {
      phone = operation.body.phone;
    }
  }
  return phone ?? null;
}
