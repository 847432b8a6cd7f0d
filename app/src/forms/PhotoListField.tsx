import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PhotoOrigin } from '../camera/photoOrigin';
import {
  Photo,
  TapGuard,
  Text,
  useHasJustChanged,
  ViewablePhoto,
} from '../components';
import { useUserServices } from '../services/contexts';
import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { CameraModal } from './CameraModal';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PhotoSourceButtons, RemovePhotoButton } from './PhotoButtons';
import { useScrollTarget } from './useScrollTarget';

const PHOTO_SIZE = 96;

interface PhotoListFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** Names the uploads on the screen of pending changes. Defaults to label. */
  subject?: string;
  maxCount: number;
  /** Closes the camera after each photo. */
  isSingleShot?: boolean;
}

/** The form value is a list of photo keys. The camera stays open for several photos. */
export function PhotoListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  subject,
  maxCount,
  isSingleShot,
}: PhotoListFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const viewRef = useScrollTarget(field.ref);
  const { localMedia } = useUserServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const caption = subject || label;
  const photoKeys: string[] = field.value;
  const isFull = photoKeys.length >= maxCount;
  const havePhotosMoved = useHasJustChanged(photoKeys.join());
  // Imports overlap, and each must add to the keys of those that ended before it.
  const latestKeys = useRef(photoKeys);
  useLayoutEffect(() => {
    latestKeys.current = photoKeys;
  }, [photoKeys]);

  function closeCamera(): void {
    setIsCameraOpen(false);
  }

  async function importPhoto(
    temporaryUri: string,
    { source }: PhotoOrigin,
  ): Promise<void> {
    if (latestKeys.current.length >= maxCount) {
      return;
    }
    const photoKey = await localMedia.importPhoto(temporaryUri, {
      source,
      subject: caption,
    });
    latestKeys.current = [...latestKeys.current, photoKey].slice(0, maxCount);
    field.onChange(latestKeys.current);
    if (isSingleShot || latestKeys.current.length === maxCount) {
      closeCamera();
    }
  }

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View ref={viewRef} style={styles.grid}>
        {photoKeys.map(photoKey => (
          <View key={photoKey}>
            <ViewablePhoto
              photoKey={photoKey}
              photoKeys={photoKeys}
              size={PHOTO_SIZE}
              caption={caption}
            />
            <TapGuard isActive={havePhotosMoved}>
              <RemovePhotoButton
                onPress={() =>
                  field.onChange(photoKeys.filter(key => key !== photoKey))
                }
              />
            </TapGuard>
          </View>
        ))}
        <View style={styles.buttons}>
          {isFull ? (
            <Text variant="caption" color="warning">
              {t('photoField.full', { maxCount })}
            </Text>
          ) : (
            <PhotoSourceButtons
              cameraLabel={t('photoField.camera')}
              allowsMultiple
              onOpenCamera={() => setIsCameraOpen(true)}
              onPhoto={importPhoto}
            />
          )}
        </View>
      </View>
      {isCameraOpen && (
        <CameraModal
          title={t('photoField.count', { count: photoKeys.length })}
          allowsMultiple
          subheader={
            photoKeys.length > 0 && (
              <View style={styles.lastPhoto}>
                <Photo photoKey={photoKeys.at(-1)} size={MIN_TARGET_SIZE} />
              </View>
            )
          }
          onPhoto={importPhoto}
          onDone={isSingleShot ? undefined : closeCamera}
          onClose={closeCamera}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
  lastPhoto: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: 'auto',
  },
  buttons: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
});
