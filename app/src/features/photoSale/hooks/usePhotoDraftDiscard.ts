import { useTranslation } from 'react-i18next';

import {
  buildPhotoDraftDeletions,
  type PhotoDraft,
} from '@kulis/app/src/features/sales/photoDrafts';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

/** Returns a function that deletes a photo draft after a confirmation. */
export function usePhotoDraftDiscard(): (
  photoDraft: PhotoDraft,
) => Promise<void> {
  const { t } = useTranslation(['photoSale', 'common']);
  const { draftStore } = useUserServices();
  const { confirmAction, showError } = useAlerts();
  return async photoDraft => {
    const isConfirmed = await confirmAction({
      title: t('discardTitle'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draftStore
        .changeDrafts(buildPhotoDraftDeletions([photoDraft]))
        .catch(showError);
    }
  };
}
