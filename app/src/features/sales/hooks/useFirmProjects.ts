import { useMemo } from 'react';

import { type FirmReference, isSameFirm } from '@kulis/domain';
import {
  hasCurrentData,
  type QueryStatus,
  useListQuery,
} from '@kulis/app/src/api/queryHooks';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { resolveFirmId } from '@kulis/app/src/features/directory/mergedFirms';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import {
  listLocalRentals,
  listProjects,
  type LocalProject,
} from '../localProjects';
import { createFirmProjectsQuery } from '../projectQueries';
import { selectListedSales } from '../saleWrites';

/** Returns the firm's projects, the latest first. Until the server answers, they are those on this phone. */
export function useFirmProjects({ firmId, firmName }: FirmReference): {
  projects: LocalProject[];
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { referenceData } = useReferenceData();
  const { items, query } = useListQuery(createFirmProjectsQuery(api, firmId));
  const isListCurrent = hasCurrentData(query);

  const projects = useMemo(() => {
    const firm = { firmId: resolveFirmId(referenceData, firmId), firmName };
    // A cached rental keeps its old firm while a merge is pending.
    const rentals = listLocalRentals(writes, queryClient, user)
      .filter(rental =>
        isSameFirm(firm, {
          firmId: resolveFirmId(referenceData, rental.firmId),
          firmName: rental.firmName,
        }),
      )
      .map(rental => ({ ...rental, firmName }));
    return listProjects(
      isListCurrent ? selectListedSales(rentals, items, writes) : rentals,
    );
  }, [
    firmId,
    firmName,
    items,
    isListCurrent,
    writes,
    queryClient,
    user,
    referenceData,
  ]);
  return { projects, query };
}
