import { Keyboard, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoHandler } from '../camera/photoOrigin';
import { useGalleryImport } from '../camera/useGalleryImport';
import { Button, Icon, Touchable } from '../components';
import { MIN_TARGET_SIZE, RADIUS, SPACING, VIEWFINDER_COLORS } from '../theme';
import { useFileImportReport } from './useFileImportReport';

interface PhotoSourceButtonsProps {
  cameraLabel: string;
  allowsMultiple?: boolean;
  onOpenCamera(): void;
  /** Called for each photo that is chosen from the gallery. */
  onPhoto: PhotoHandler;
}

export function PhotoSourceButtons({
  cameraLabel,
  allowsMultiple,
  onOpenCamera,
  onPhoto,
}: PhotoSourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { progressText, importFromGallery } = useGalleryImport(onPhoto, {
    allowsMultiple,
  });
  useFileImportReport(progressText !== null);

  function openCamera(): void {
    Keyboard.dismiss();
    onOpenCamera();
  }

  function openGallery(): void {
    Keyboard.dismiss();
    void importFromGallery();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={cameraLabel}
        style={styles.button}
        onPress={openCamera}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('photoField.gallery')}
        style={styles.button}
        isLoading={progressText !== null}
        onPress={openGallery}
      />
    </>
  );
}

/** Covers the top right corner of its parent view. */
export function RemovePhotoButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('photoField.remove')}
      style={styles.removeButton}
      onPress={onPress}
    >
      <View style={styles.removeIcon}>
        <Icon name="close" color={VIEWFINDER_COLORS.foreground} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
});
