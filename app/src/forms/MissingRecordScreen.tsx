import type { ReactElement } from 'react';

import type { QueryStatus } from '../api/queryHooks';
import { QueryFallback, ScreenLayout } from '../components';

/** Replaces a form whose record is not in the list of listQuery. A loaded list means that it was deleted. */
export function MissingRecordScreen({
  title,
  listQuery,
}: {
  title: string;
  listQuery: QueryStatus;
}): ReactElement {
  const isDeleted = listQuery.data !== undefined && !listQuery.isFetching;
  return (
    <ScreenLayout title={title}>
      <QueryFallback
        query={isDeleted ? { ...listQuery, data: null } : listQuery}
      />
    </ScreenLayout>
  );
}
