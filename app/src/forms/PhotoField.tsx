import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PhotoOrigin } from '../camera/photoOrigin';
import { useGalleryImport } from '../camera/useGalleryImport';
import { Button, Icon, Touchable, ViewablePhoto } from '../components';
import { useUserServices } from '../services/contexts';
import { MIN_TARGET_SIZE, RADIUS, SPACING, VIEWFINDER_COLORS } from '../theme';
import { CameraModal } from './CameraModal';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFileImportReport } from './useFileImportReport';
import { useScrollTarget } from './useScrollTarget';

/** The height of the two buttons, which stack beside the photo. */
const PHOTO_SIZE = 108;

interface PhotoFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** Names the upload on the screen of pending changes. Defaults to label. */
  subject?: string;
  /** Allows removing the photo, which sets the value to null. */
  isOptional?: boolean;
}

/** The form value is a photoKey. The upload is queued as soon as the photo is taken. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  subject,
  isOptional,
}: PhotoFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const viewRef = useScrollTarget(field.ref);
  const { localMedia } = useUserServices();
  const { progressText, importFromGallery } = useGalleryImport(importPhoto);
  useFileImportReport(progressText !== null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const caption = subject || label;

  async function importPhoto(
    temporaryUri: string,
    { source }: PhotoOrigin,
  ): Promise<void> {
    field.onChange(
      await localMedia.importPhoto(temporaryUri, { source, subject: caption }),
    );
    setIsCameraOpen(false);
  }

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function openGallery(): void {
    Keyboard.dismiss();
    void importFromGallery();
  }

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View ref={viewRef} style={styles.row}>
        {field.value ? (
          <View>
            <ViewablePhoto
              photoKey={field.value}
              size={PHOTO_SIZE}
              caption={caption}
            />
            {isOptional && (
              <RemoveButton onPress={() => field.onChange(null)} />
            )}
          </View>
        ) : null}
        <View style={[styles.buttons, !field.value && styles.buttonRow]}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t(field.value ? 'photoField.retake' : 'photoField.camera')}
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
        </View>
      </View>
      {isCameraOpen && (
        <CameraModal
          title={caption}
          onPhoto={importPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

function RemoveButton({ onPress }: { onPress(): void }): ReactElement {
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
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: SPACING.xs,
  },
  buttons: { flexGrow: 1, maxWidth: '100%', gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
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
