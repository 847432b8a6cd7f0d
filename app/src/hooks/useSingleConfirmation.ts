import { useRef } from 'react';

import { type AlertFunctions, useAlerts } from './useAlerts';

/** Returns a confirmAction that resolves to false while its previous alert is open, so that a double tap asks once. */
export function useSingleConfirmation(): AlertFunctions['confirmAction'] {
  const { confirmAction } = useAlerts();
  const isConfirming = useRef(false);
  return async confirmation => {
    if (isConfirming.current) {
      return false;
    }
    isConfirming.current = true;
    const isConfirmed = await confirmAction(confirmation);
    isConfirming.current = false;
    return isConfirmed;
  };
}
