import { useMemo } from 'react';

import type { Firm, Warehouse } from '@kulis/domain';
import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import type { LocalRecord } from '@kulis/app/src/sync/pendingRecords';

import { applyFirmWrites, applyWarehouseWrites } from '../pendingDirectory';
import { createFirmListQuery, createWarehouseListQuery } from '../queries';

/** For managers only. Includes the archived warehouses. */
export function useWarehouses(): {
  warehouses: LocalRecord<Warehouse>[];
  query: QueryStatus;
} {
  const { items, query } = useListQuery(
    createWarehouseListQuery(useUserServices().api),
  );
  const writes = usePendingWrites();
  const warehouses = useMemo(
    () => applyWarehouseWrites(items, writes),
    [items, writes],
  );
  return { warehouses, query };
}

/** For managers only. Includes the archived firms. */
export function useFirms(): { firms: LocalRecord<Firm>[]; query: QueryStatus } {
  const { items, query } = useListQuery(
    createFirmListQuery(useUserServices().api),
  );
  const writes = usePendingWrites();
  const firms = useMemo(() => applyFirmWrites(items, writes), [items, writes]);
  return { firms, query };
}
