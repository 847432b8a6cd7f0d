import { useState } from 'react';

/** Keeps the first value that is not null, so that a form stays mounted while its own write changes its record. */
export function useFirstLoadedValue<Value extends object>(
  value: Value | null,
): Value | null {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) {
    setFirstValue(value);
  }
  return firstValue;
}
