import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { ReferenceData } from '@kulis/domain';
import {
  type QueryStatus,
  useScreenQuery,
} from '@kulis/app/src/api/queryHooks';
import { createReferenceDataQuery } from '@kulis/app/src/api/referenceDataQuery';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import {
  applyReferenceWrites,
  isReferenceWrite,
} from '../pendingReferenceData';

export function useReferenceData(): {
  referenceData: ReferenceData | undefined;
  query: QueryStatus;
} {
  const query = useScreenQuery(createReferenceDataQuery(useUserServices().api));
  const writes = useAppSelector(
    state => state.writeQueue.writes.filter(isReferenceWrite),
    shallowEqual,
  );
  const referenceData = useMemo(
    () => query.data && applyReferenceWrites(query.data, writes),
    [query.data, writes],
  );
  return { referenceData, query };
}
