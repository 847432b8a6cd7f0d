import { useEffect, useState } from 'react';

/** Returns whether condition has held without a break for durationMs. */
export function useIsSustained(
  condition: boolean,
  durationMs: number,
): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);
  return condition && hasElapsed;
}
