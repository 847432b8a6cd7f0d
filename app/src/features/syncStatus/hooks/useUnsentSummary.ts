import { useTranslation } from 'react-i18next';

import type { UnsentCounts } from '@kulis/app/src/sync/unsentWork';

/** Returns a function that gives a text such as "14 photos and 3 changes"; an empty one when both counts are 0. */
export function useUnsentSummary(): (counts: UnsentCounts) => string {
  const { t } = useTranslation('syncStatus');
  return ({ photoCount, changeCount }) => {
    const photos = photoCount > 0 ? t('photos', { count: photoCount }) : '';
    const changes = changeCount > 0 ? t('changes', { count: changeCount }) : '';
    return photos && changes
      ? t('photosAndChanges', { photos, changes })
      : photos || changes;
  };
}
