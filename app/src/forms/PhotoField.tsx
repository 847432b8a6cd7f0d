import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PhotoOrigin } from '../camera/photoOrigin';
import { ViewablePhoto } from '../components';
import { useUserServices } from '../services/contexts';
import { SPACING } from '../theme';
import { CameraModal } from './CameraModal';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PhotoSourceButtons, RemovePhotoButton } from './PhotoButtons';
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
              <RemovePhotoButton onPress={() => field.onChange(null)} />
            )}
          </View>
        ) : null}
        <View style={[styles.buttons, !field.value && styles.buttonRow]}>
          <PhotoSourceButtons
            cameraLabel={t(
              field.value ? 'photoField.retake' : 'photoField.camera',
            )}
            onOpenCamera={() => setIsCameraOpen(true)}
            onPhoto={importPhoto}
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
});
