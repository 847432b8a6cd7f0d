import { useQuery } from '@tanstack/react-query';

import { createReferenceDataQuery } from '@kulis/app/src/api/referenceDataQuery';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { applyReferenceWrite, findFirmPhone } from '../pendingReferenceData';

/** Reads the prefetched reference data, because staff cannot read a firm and Sale detail must not sort every firm. */
export function useFirmPhone(firmId: string | null): string | null {
  const { data } = useQuery({
    ...createReferenceDataQuery(useUserServices().api),
    refetchOnMount: false,
  });
  const writes = usePendingWrites().filter(write => !write.failure);
  return (
    (data && findFirmPhone(writes.reduce(applyReferenceWrite, data), firmId)) ??
    null
  );
}
