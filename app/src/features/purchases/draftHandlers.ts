import type { Purchase } from '@kulis/domain';
import {
  type DraftHandlers,
  getDraftFields,
  parseRecordId,
} from '@kulis/app/src/storage/draftHandler';

import { getCachedPurchases } from './queries';

export const purchaseDraftHandlers: DraftHandlers = {
  /** keyPart is the edited purchase, or the sale of a new one. */
  purchaseForm([keyPart], draft, queryClient) {
    const isEdit =
      draft.baseRecord ||
      getCachedPurchases(queryClient).some(({ id }) => id === keyPart);
    const recordId = parseRecordId(keyPart);
    return {
      labelKey: isEdit ? 'purchases:editPurchase' : 'purchases:newPurchase',
      route: {
        name: 'PurchaseForm',
        params: isEdit ? { purchaseId: recordId } : { saleId: recordId },
      },
      partitionKey: recordId,
      subject: getDraftFields<Purchase>(draft).itemName,
    };
  },
};
