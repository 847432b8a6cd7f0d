import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '../device/deviceServices';
import { useAlerts } from '../hooks/useAlerts';
import { useDevice } from '../services/contexts';
import { useAppSelector } from '../store/hooks';
import { SPACING, VIEWFINDER_COLORS } from '../theme';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';
import { usePendingCaptures } from './usePendingCaptures';
import {
  ShutterButton,
  ViewfinderButton,
  ViewfinderHeader,
} from './ViewfinderControls';

export type PhotoSource = 'camera' | 'gallery';

interface CameraViewProps {
  title: string;
  allowsMultiple?: boolean;
  /** The bottom safe-area inset, when nothing is shown below the camera. */
  bottomInset?: number;
  /** Shown beside the shutter, opposite the gallery button. */
  accessory?: ReactNode;
  /** Shown below the viewfinder, unless the camera is unavailable and its explanation needs the space. */
  footer?: ReactNode;
  /** Replaces footer while the camera is unavailable. */
  compactFooter?: ReactNode;
  /** Stops the camera while another view covers it. */
  isPaused?: boolean;
  /** Called for each captured or chosen photo. The shutter does not wait for it; a rejection is shown in an alert. */
  onPhoto(temporaryUri: string, source: PhotoSource): Promise<unknown>;
  onClose(): void;
}

/** A viewfinder with shutter, torch and gallery that fills the free space of its parent. */
export function CameraView({
  title,
  allowsMultiple = false,
  bottomInset = 0,
  accessory,
  footer,
  compactFooter,
  isPaused = false,
  onPhoto,
  onClose,
}: CameraViewProps): ReactElement {
  const { t } = useTranslation();
  const { camera, gallery, haptics, wakeLock, logger } = useDevice();
  const { showError } = useAlerts();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.connection.isForeground);
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { hasPendingCaptures, trackCapture, runAfterCaptures } =
    usePendingCaptures();
  const isUnavailable = permission === 'denied' || hasFailed;
  // On Android a camera on a later screen unbinds this one for good, so a covered screen unmounts its preview.
  const hasPreview =
    permission === 'granted' && !hasFailed && (isFocused || hasPendingCaptures);
  const isPreviewActive =
    hasPreview && isForeground && (!isPaused || hasPendingCaptures);

  useEffect(() => {
    if (!hasPreview) {
      setCapabilities(null);
    }
  }, [hasPreview]);

  useEffect(
    () => (isPreviewActive ? wakeLock.acquire() : undefined),
    [isPreviewActive, wakeLock],
  );

  function handleCameraError(error: Error): void {
    logger.error('The camera failed', error);
    setHasFailed(true);
  }

  function capturePhoto(): void {
    if (!cameraRef.current) {
      return;
    }
    haptics.triggerFeedback('shutter');
    const capture = cameraRef.current.capturePhoto();
    trackCapture(capture);
    capture
      .then(temporaryUri => onPhoto(temporaryUri, 'camera'))
      .catch(showError);
  }

  async function chooseFromGallery(): Promise<void> {
    try {
      for (const temporaryUri of await gallery.pickPhotos({ allowsMultiple })) {
        await onPhoto(temporaryUri, 'gallery');
      }
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {hasPreview && (
          <View style={StyleSheet.absoluteFill}>
            <camera.Preview
              ref={cameraRef}
              isActive={isPreviewActive}
              isTorchOn={isTorchOn}
              onReady={setCapabilities}
              onError={handleCameraError}
            />
          </View>
        )}
        <ViewfinderHeader
          title={title}
          onClose={() => runAfterCaptures(onClose)}
        >
          {capabilities?.hasTorch && (
            <ViewfinderButton
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={t('camera.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </ViewfinderHeader>
        {isUnavailable ? (
          <CameraUnavailable
            reason={hasFailed ? 'failed' : 'denied'}
            onRetry={() => setHasFailed(false)}
            onChooseFromGallery={chooseFromGallery}
          />
        ) : (
          <View style={[styles.controls, { marginBottom: bottomInset }]}>
            <View style={styles.leadingControl}>
              <ViewfinderButton
                icon="image-multiple-outline"
                label={t('camera.chooseFromGallery')}
                onPress={chooseFromGallery}
              />
            </View>
            <ShutterButton isDisabled={!capabilities} onPress={capturePhoto} />
            <View style={styles.trailingControl}>{accessory}</View>
          </View>
        )}
      </View>
      {isUnavailable ? compactFooter : footer}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
});
