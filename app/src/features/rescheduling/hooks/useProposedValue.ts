import { useEffect, useRef } from 'react';
import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

/** Gives the field each new proposedValue, for as long as it holds the previous one. An empty one is ignored. */
export function useProposedValue<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
>(
  { getValues, setValue }: UseFormReturn<Values, unknown, Output>,
  name: Name,
  proposedValue: PathValue<Values, Name>,
): void {
  const previousValue = useRef(proposedValue);
  useEffect(() => {
    if (!proposedValue) {
      return;
    }
    if (
      proposedValue !== previousValue.current &&
      getValues(name) === previousValue.current
    ) {
      setValue(name, proposedValue, { shouldValidate: true });
    }
    previousValue.current = proposedValue;
  }, [getValues, setValue, name, proposedValue]);
}
