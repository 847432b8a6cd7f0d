import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { SaleLineInput } from '@kulis/domain';
import { getLineValues } from '@kulis/app/src/features/saleLines/lineForm';
import { getAdditionRejection } from '@kulis/app/src/features/saleLines/lineRules';
import {
  buildLineAddition,
  enqueueLineDeletion,
} from '@kulis/app/src/features/saleLines/lineWrites';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  buildLineItems,
  type LineItem,
} from '@kulis/app/src/features/sales/pendingLines';
import {
  buildPhotoDraftDeletions,
  buildPhotoDraftUpserts,
  getPhotoFormDraftKey,
  type PhotoDraft,
} from '@kulis/app/src/features/sales/photoDrafts';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

interface LineAddition {
  /** The line that was added last, unless it has been deleted. */
  addedItem: LineItem | undefined;
  /** Replaces the draft with a line in one commit. Resolves to whether it did; a failure is shown in an alert. */
  addLine(photoDraft: PhotoDraft, input: SaleLineInput): Promise<boolean>;
  /** Replaces addedItem with its draft in one commit. The draft's form gets the line's values. */
  undoAddition(): Promise<void>;
}

export function useLineAddition(
  sale: LocalSale,
  writes: PendingWrite[],
  onDraftRestored: (photoDraft: PhotoDraft) => void,
): LineAddition {
  const { writeQueue, device } = useUserServices();
  const language = useLanguage();
  const { showError } = useAlerts();
  const [addition, setAddition] = useState<{
    saleLineId: string;
    photoDraft: PhotoDraft;
  } | null>(null);
  const addedItem = buildLineItems(sale.lines, writes).find(
    item => item.id === addition?.saleLineId,
  );

  async function addLine(
    photoDraft: PhotoDraft,
    input: SaleLineInput,
  ): Promise<boolean> {
    const rejection = getAdditionRejection(sale);
    if (rejection) {
      showError(rejection);
      return false;
    }
    const saleLineId = generateUuid();
    try {
      await writeQueue.enqueueWrite(
        buildLineAddition(sale.id, saleLineId, input),
        {
          drafts: buildPhotoDraftDeletions([photoDraft]),
        },
      );
    } catch (error) {
      showError(error);
      return false;
    }
    device.haptics.triggerFeedback('success');
    setAddition({ saleLineId, photoDraft });
    return true;
  }

  async function undoAddition(): Promise<void> {
    if (!addition || !addedItem) {
      return;
    }
    const { line } = addedItem;
    // The line form may have replaced the photo.
    const photoKey = line.photoKey ?? addition.photoDraft.photoKey;
    const photoDraft = {
      ...addition.photoDraft,
      photoKey,
      groupName: line.groupName,
    };
    setAddition(null);
    try {
      await enqueueLineDeletion(writeQueue, line, {
        ...buildPhotoDraftUpserts([photoDraft]),
        [getPhotoFormDraftKey(photoKey)]: {
          value: getLineValues({ ...line, photoKey }, language),
          mediaKeys: [],
        },
      });
      onDraftRestored(photoDraft);
    } catch (error) {
      setAddition(addition);
      showError(error);
    }
  }

  return { addedItem, addLine, undoAddition };
}
