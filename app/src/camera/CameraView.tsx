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
import type { PhotoHandler } from './photoOrigin';
import { useCameraPermission } from './useCameraPermission';
import { useGalleryImport } from './useGalleryImport';
import { usePendingCaptures } from './usePendingCaptures';
import {
  ShutterButton,
  ViewfinderButton,
  ViewfinderHeader,
  ViewfinderProgress,
  ViewfinderTextButton,
} from './ViewfinderControls';

interface CameraViewProps {
  title: string;
  allowsMultiple?: boolean;
  /** The bottom safe-area inset, when nothing is shown below the camera. */
  bottomInset?: number;
  /** Shown below the header. */
  subheader?: ReactNode;
  /** The label of the onDone button. Defaults to "Done". */
  doneLabel?: string;
  /** Shown below the viewfinder, unless the camera is unavailable and its explanation needs the space. */
  footer?: ReactNode;
  /** Replaces footer while the camera is unavailable. */
  compactFooter?: ReactNode;
  /** Covers the viewfinder and its controls. */
  cover?: ReactNode;
  /** Stops the camera, for a cover that stays. */
  isPaused?: boolean;
  /** Called for each captured or chosen photo. The shutter does not wait for it; a rejection is shown in an alert. */
  onPhoto: PhotoHandler;
  /** photoImport settles once onPhoto has handled a captured photo or a whole gallery selection. */
  onImportStart?(photoImport: Promise<unknown>): void;
  /** Adds a button beside the shutter, or in the header while the camera is unavailable. */
  onDone?(): void;
  onClose(): void;
}

/** A viewfinder with shutter, torch and gallery that fills the free space of its parent. */
export function CameraView({
  title,
  allowsMultiple = false,
  bottomInset = 0,
  subheader,
  doneLabel,
  footer,
  compactFooter,
  cover,
  isPaused = false,
  onPhoto,
  onImportStart,
  onDone,
  onClose,
}: CameraViewProps): ReactElement {
  const { t } = useTranslation();
  const { camera, haptics, wakeLock, logger } = useDevice();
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
  const { progressText, importFromGallery } = useGalleryImport(onPhoto, {
    allowsMultiple,
  });
  const isImporting = progressText !== null;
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
    const addedAtMs = Date.now();
    const capture = cameraRef.current.capturePhoto();
    trackCapture(capture);
    capture
      .then(temporaryUri => {
        const photoImport = onPhoto(temporaryUri, {
          source: 'camera',
          addedAtMs,
        });
        onImportStart?.(photoImport);
        return photoImport;
      })
      .catch(showError);
  }

  function openGallery(): Promise<void> {
    const photoImport = importFromGallery();
    onImportStart?.(photoImport);
    return photoImport;
  }

  const doneButton = onDone && (
    <ViewfinderTextButton
      label={doneLabel ?? t('done')}
      onPress={() => runAfterCaptures(onDone)}
    />
  );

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
        <View aria-hidden={Boolean(cover)} style={styles.overlay}>
          <ViewfinderHeader
            title={title}
            onClose={() => runAfterCaptures(onClose)}
          >
            {isUnavailable && doneButton}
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
          {subheader}
          {isUnavailable ? (
            <CameraUnavailable
              reason={hasFailed ? 'failed' : 'denied'}
              onRetry={() => setHasFailed(false)}
              isImporting={isImporting}
              onChooseFromGallery={openGallery}
            />
          ) : (
            <View style={[styles.controls, { marginBottom: bottomInset }]}>
              <View style={styles.leadingControl}>
                <ViewfinderButton
                  icon="image-multiple-outline"
                  label={t('camera.chooseFromGallery')}
                  disabled={isImporting}
                  onPress={openGallery}
                />
              </View>
              <ShutterButton
                isDisabled={!capabilities}
                onPress={capturePhoto}
              />
              <View style={styles.trailingControl}>{doneButton}</View>
            </View>
          )}
        </View>
        {cover}
        {isImporting && <ViewfinderProgress text={progressText} />}
      </View>
      {isUnavailable ? compactFooter : footer}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  overlay: { flex: 1, justifyContent: 'space-between' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
});
