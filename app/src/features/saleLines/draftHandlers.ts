import type { LineFields } from '@kulis/app/src/features/sales/operations';
import {
  getPhotoFormDraftKey,
  type PhotoDraft,
} from '@kulis/app/src/features/sales/photoDrafts';
import {
  type DraftHandlers,
  getDraftFields,
  parseRecordId,
} from '@kulis/app/src/storage/draftHandler';

export const lineDraftHandlers: DraftHandlers = {
  saleLineForm([saleId, keyPart], draft) {
    const saleLineId = parseRecordId(keyPart);
    return {
      labelKey: saleLineId ? 'saleLines:editLine' : 'saleLines:newLine',
      route: { name: 'SaleLineForm', params: { saleId, saleLineId } },
      partitionKey: saleId,
      subject: getDraftFields<LineFields>(draft).itemName,
    };
  },
  photoDraft(_keyParts, draft) {
    const { saleId, photoKey } = draft.value as PhotoDraft;
    return {
      labelKey: 'saleLines:unnamedPhotos',
      route: { name: 'PhotoSale', params: { saleId } },
      partitionKey: saleId,
      partKeys: [getPhotoFormDraftKey(photoKey)],
    };
  },
  photoForm: () => null,
};
