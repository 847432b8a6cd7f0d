import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { QueryStatus } from '../api/queryHooks';
import { useColors } from '../theme';

/** The spinner shows only after a pull, not during a background refetch. */
export function useRefreshControl(
  query: QueryStatus | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const colors = useColors();

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    await query?.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
