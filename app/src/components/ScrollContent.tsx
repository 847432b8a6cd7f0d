import { ScrollView } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import type { QueryStatus } from '../api/queryHooks';
import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING } from '../theme';
import { RefreshFailureNotice } from './QueryFallback';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  /** Adds pull to refresh. */
  query?: QueryStatus;
  children: ReactNode;
}

/** The scrolling body of a screen with a bounded number of rows. */
export function ScrollContent({
  query,
  children,
}: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.xl;
  const refreshControl = useRefreshControl(query);
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      refreshControl={refreshControl}
    >
      {query && <RefreshFailureNotice query={query} />}
      {children}
    </ScrollView>
  );
}
