import { useSelector } from 'react-redux';

import type { PendingWrite } from '../sync/pendingWrite';
import type { RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(state => state.connection.isOnline);
}

/** Returns the signed-in user's unsent writes, failed ones included, oldest first. */
export function usePendingWrites(): PendingWrite[] {
  return useAppSelector(state => state.writeQueue.writes);
}

export function useDraftValue<Value>(draftKey: string): Value | undefined {
  return useAppSelector(
    state => state.drafts[draftKey]?.value as Value | undefined,
  );
}
