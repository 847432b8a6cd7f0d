import { useCallback } from 'react';

import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';
import {
  type DraftChanges,
  draftsChanged,
} from '@kulis/app/src/storage/draftsSlice';

/**
 * Returns a function that shows draft changes at once and resolves to whether they were stored.
 * Changes that were not are reverted and reported, so a tick on screen always survives an app kill.
 */
export function useDraftEdit(): (changes: DraftChanges) => Promise<boolean> {
  const { store, draftStore } = useUserServices();
  const { showError } = useAlerts();
  return useCallback(
    async changes => {
      const { drafts } = store.getState();
      try {
        await draftStore.changeDrafts(changes);
        return true;
      } catch (error) {
        const previousEntries = Object.keys(changes).map(draftKey => [
          draftKey,
          drafts[draftKey] ?? null,
        ]);
        store.dispatch(draftsChanged(Object.fromEntries(previousEntries)));
        showError(error);
        return false;
      }
    },
    [store, draftStore, showError],
  );
}
