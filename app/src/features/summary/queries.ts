import type { IsoMonth, Summary, YearSummary } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createSummaryQuery(
  api: ApiClient,
  month: IsoMonth,
): RecordQuery<Summary> {
  return {
    queryKey: [QUERY_ROOTS.summary, { month }],
    queryFn: () => api.getJson('/summary', { month }),
  };
}

/** Queries the calendar year of `month`. */
export function createYearSummaryQuery(
  api: ApiClient,
  month: IsoMonth,
): RecordQuery<YearSummary> {
  const year = month.slice(0, 4);
  return {
    queryKey: [QUERY_ROOTS.summary, { year }],
    queryFn: () => api.getJson('/summary/year', { year }),
  };
}
