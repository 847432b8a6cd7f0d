import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';

import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';

export const DOUBLE_TAP_INTERVAL_MS = 500;

export const DoubleTapIntervalContext = createContext(DOUBLE_TAP_INTERVAL_MS);

const TapGuardContext = createContext(false);

/**
 * While isActive, every Touchable inside ignores presses and keeps its look. Put it around controls whose
 * content a tap replaces, so that the second half of a double tap does not act on the replacement.
 */
export function TapGuard({
  isActive,
  children,
}: {
  isActive: boolean;
  children: ReactNode;
}): ReactElement {
  const isOuterGuardActive = useIsTapGuarded();
  return (
    <TapGuardContext value={isActive || isOuterGuardActive}>
      {children}
    </TapGuardContext>
  );
}

export function useIsTapGuarded(): boolean {
  return useContext(TapGuardContext);
}

/** Returns true for the double-tap interval after contentKey changes. */
export function useHasJustChanged(contentKey: string | undefined): boolean {
  const intervalMs = useContext(DoubleTapIntervalContext);
  // A new object for each change, so that a quick return to an earlier key counts too.
  const content = useMemo(() => ({ contentKey }), [contentKey]);
  return useDebouncedValue(content, intervalMs) !== content;
}
