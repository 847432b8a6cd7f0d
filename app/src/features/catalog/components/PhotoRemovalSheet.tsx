import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Photo,
  PickerSheet,
  ScrollContent,
  Touchable,
} from '@kulis/app/src/components';
import { useSingleConfirmation } from '@kulis/app/src/hooks/useSingleConfirmation';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';
import { SPACING } from '@kulis/app/src/theme';

interface PhotoRemovalSheetProps {
  itemId: string;
  itemName: string;
  photoKeys: string[];
  onClose(): void;
}

/** Chooses a photo that does not show the item, and queues its removal after a confirmation. */
export function PhotoRemovalSheet({
  itemId,
  itemName,
  photoKeys,
  onClose,
}: PhotoRemovalSheetProps): ReactElement {
  const { t } = useTranslation('catalog');
  const confirmAction = useSingleConfirmation();
  const submitWrite = useWriteAction();
  const photoSize = Math.floor(
    (useWindowDimensions().width - 2 * SPACING.lg - SPACING.md) / 2,
  );

  async function choosePhoto(photoKey: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photoRemoval.confirmationTitle', { itemName }),
      message: t('photoRemoval.confirmationMessage'),
      confirmLabel: t('photoRemoval.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await submitWrite({
        subject: itemName,
        operation: { type: 'removeItemPhoto', itemId, photoKey },
      });
    }
  }

  return (
    <PickerSheet title={t('photoRemoval.title')} onClose={onClose}>
      <ScrollContent>
        <View style={styles.photos}>
          {photoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              aria-label={t('photoRemoval.photo', { number: index + 1 })}
              onPress={() => {
                void choosePhoto(photoKey);
              }}
            >
              <Photo photoKey={photoKey} size={photoSize} />
            </Touchable>
          ))}
        </View>
      </ScrollContent>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
