import { useTranslation } from 'react-i18next';

import { useAlerts } from '@kulis/app/src/hooks/useAlerts';

import { buildDraftDeletions, getDraftSaleId } from '../returnDrafts';
import { useDraftEdit } from './useDraftEdit';

/** Returns a function that deletes return drafts after a confirmation, and resolves to whether it did. */
export function useDraftDiscard(): (draftKeys: string[]) => Promise<boolean> {
  const { t } = useTranslation(['returns', 'common']);
  const { confirmAction } = useAlerts();
  const editDrafts = useDraftEdit();
  return async draftKeys => {
    const saleCount = new Set(draftKeys.map(getDraftSaleId)).size;
    const isConfirmed = await confirmAction({
      title: t('common:form.discardTitle'),
      message: t('check.discardMessage', { count: saleCount }),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    return isConfirmed && editDrafts(buildDraftDeletions(draftKeys));
  };
}
