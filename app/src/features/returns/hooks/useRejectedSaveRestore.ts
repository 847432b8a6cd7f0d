import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { indexReturnLines } from '@kulis/domain';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { readLineStates } from '../lineStates';
import {
  buildRestoredDrafts,
  exceedsLoadingList,
  isConflict,
  type RejectedSave,
} from '../rejectedSaves';
import type { ReturnScope } from '../returnScope';
import { useDeliveryLabel } from './useDeliveryLabel';

/** Turns each of rejectedSaves that is not a conflict back into drafts, and says why it was rejected. */
export function useRejectedSaveRestore(
  scope: ReturnScope,
  rejectedSaves: RejectedSave[],
): void {
  const { t } = useTranslation(['returns', 'common']);
  const { store, writeQueue, queryClient } = useUserServices();
  const { showError } = useAlerts();
  const getDeliveryLabel = useDeliveryLabel(scope);
  const rejectedSave = rejectedSaves.find(save => !isConflict(save));

  const restoreSave = useEffectEvent(() => {
    if (!rejectedSave) {
      return;
    }
    const { saleId, writeIds, failure } = rejectedSave;
    const restoredDrafts = buildRestoredDrafts(
      rejectedSave,
      readLineStates(scope, store.getState().drafts),
      indexReturnLines(getCachedSale(queryClient, saleId)?.returnCheck),
    );
    const texts = {
      title: getDeliveryLabel(saleId) ?? t('common:actionFailed'),
      message: exceedsLoadingList(rejectedSave)
        ? t('check.loadingListChanged')
        : undefined,
    };
    writeQueue
      .discardWrites(writeIds, restoredDrafts)
      .then(() => showError(failure, texts), showError);
  });
  useEffect(() => restoreSave(), [rejectedSave?.failure]);
}
