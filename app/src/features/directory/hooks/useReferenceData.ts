import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import {
  DEFAULT_BUSINESS_TIME_ZONE,
  getBusinessDate,
  type IsoDate,
  type ReferenceData,
} from '@kulis/domain';
import {
  type QueryStatus,
  useScreenQuery,
} from '@kulis/app/src/api/queryHooks';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import {
  applyReferenceWrites,
  isReferenceWrite,
} from '../pendingReferenceData';
import { createReferenceDataQuery } from '../queries';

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

export function useBusinessTimeZone(): string {
  const { data } = useScreenQuery(
    createReferenceDataQuery(useUserServices().api),
  );
  return data?.businessTimeZone ?? DEFAULT_BUSINESS_TIME_ZONE;
}

export function useToday(): IsoDate {
  return getBusinessDate(new Date(), useBusinessTimeZone());
}
