import { useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useUserServices } from '../services/contexts';
import { type DescribedDraft, describeDrafts } from '../storage/draftHandler';
import { useAppSelector } from '../store/hooks';

/** Follows the drafts only while the screen is focused, so that typing in a form above it does not render it. */
export function useDescribedDrafts(): DescribedDraft[] {
  const services = useUserServices();
  const isFocused = useIsFocused();
  const drafts = useAppSelector(
    state => state.drafts,
    (oldDrafts, newDrafts) => !isFocused || oldDrafts === newDrafts,
  );
  return useMemo(() => describeDrafts(services, drafts), [services, drafts]);
}
