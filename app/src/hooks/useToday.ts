import {
  DEFAULT_BUSINESS_TIME_ZONE,
  getBusinessDate,
  type IsoDate,
} from '@kulis/domain';

import { useScreenQuery } from '../api/queryHooks';
import { createReferenceDataQuery } from '../api/referenceDataQuery';
import { useUserServices } from '../services/contexts';

export function useBusinessTimeZone(): string {
  const { data } = useScreenQuery(
    createReferenceDataQuery(useUserServices().api),
  );
  return data?.businessTimeZone ?? DEFAULT_BUSINESS_TIME_ZONE;
}

export function useToday(): IsoDate {
  return getBusinessDate(new Date(), useBusinessTimeZone());
}
