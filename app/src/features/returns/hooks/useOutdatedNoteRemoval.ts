import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ReturnLine, SaleLine } from '@kulis/domain';

import { type ReturnLineValues, toReturnLine } from '../returnLineForm';
import { isNoteOutdated } from '../returnLines';

/** Empties the unedited note of initialLine while the form no longer has the damage or loss that it is about. */
export function useOutdatedNoteRemoval(
  {
    subscribe,
    getValues,
    setValue,
  }: UseFormReturn<ReturnLineValues, unknown, ReturnLine>,
  saleLine: SaleLine,
  initialLine: ReturnLine | null,
): void {
  useEffect(() => {
    const initialNote = initialLine?.note;
    if (!initialNote) {
      return;
    }
    const getDefaultNote = (): string =>
      isNoteOutdated(initialLine, toReturnLine(getValues(), saleLine))
        ? ''
        : initialNote;
    let defaultNote = getDefaultNote();
    return subscribe({
      formState: { values: true },
      callback() {
        const previousNote = defaultNote;
        defaultNote = getDefaultNote();
        if (
          defaultNote !== previousNote &&
          getValues('note') === previousNote
        ) {
          setValue('note', defaultNote);
        }
      },
    });
  }, [subscribe, getValues, setValue, saleLine, initialLine]);
}
