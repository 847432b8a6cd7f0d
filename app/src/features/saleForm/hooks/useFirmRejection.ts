import { useEffect } from 'react';
import type { UseFormSetError } from 'react-hook-form';

import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';

import type { SaleFormValues } from '../saleForm';

/** Shows the server's error for firmId under the form's firm field, whose name differs. */
export function useFirmRejection(
  setError: UseFormSetError<SaleFormValues>,
  saveError: unknown,
): void {
  useEffect(() => {
    const message = (saveError as WriteFailure | null)?.fieldErrors?.firmId;
    if (message) {
      setError('firm', { message });
    }
  }, [setError, saveError]);
}
