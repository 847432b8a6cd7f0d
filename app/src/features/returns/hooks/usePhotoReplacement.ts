import { useTranslation } from 'react-i18next';

import { listReturnPhotoKeys } from '@kulis/domain';
import { useDevice } from '@kulis/app/src/services/contexts';

import { getCurrentLine, type LineState } from '../lineStates';
import { MAX_ADDED_PHOTO_COUNT } from '../returnLines';

/**
 * Returns a function that resolves to the photos that a line keeps beside a new one, or to null when the user
 * cancels. A damaged line keeps them without a question; a second photo of another line is often a wrong link.
 */
export function usePhotoReplacement(): (
  lineState: LineState,
) => Promise<string[] | null> {
  const { t } = useTranslation(['returns', 'common']);
  const { alerts } = useDevice();
  return async lineState => {
    const line = getCurrentLine(lineState);
    const photoKeys = listReturnPhotoKeys(line);
    const canAddPhoto = photoKeys.length < MAX_ADDED_PHOTO_COUNT;
    if (photoKeys.length === 0 || (line?.damagedQty && canAddPhoto)) {
      return photoKeys;
    }
    const choice = await alerts.showAlert({
      title: t('camera.replaceTitle'),
      message: t('camera.replaceMessage', {
        itemName: lineState.saleLine.itemName,
        count: photoKeys.length,
      }),
      buttons: [
        { choice: 'cancel', label: t('common:cancel'), style: 'cancel' },
        { choice: 'replace', label: t('camera.replace'), style: 'destructive' },
        ...(canAddPhoto
          ? [{ choice: 'add', label: t('camera.addPhoto') }]
          : []),
      ],
    });
    if (choice === 'replace') {
      return photoKeys.slice(0, -1);
    }
    return choice === 'add' ? photoKeys : null;
  };
}
