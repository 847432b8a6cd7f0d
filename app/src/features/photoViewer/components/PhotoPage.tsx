import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { Text } from '@kulis/app/src/components';
import { usePhotoUri } from '@kulis/app/src/media/usePhotoUri';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { SPACING, VIEWFINDER_COLORS } from '@kulis/app/src/theme';

export function PhotoPage({
  photoKey,
  label,
}: {
  photoKey: string;
  label: string;
}): ReactElement {
  const { t } = useTranslation(['photoViewer', 'common']);
  const isOnline = useIsOnline();
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  const original = usePhotoUri(photoKey, 'original');
  const previewUri = thumbnail.uri ?? original.uri;
  if (previewUri) {
    return (
      <FittedPhoto
        previewUri={previewUri}
        originalUri={original.uri}
        label={label}
      />
    );
  }
  if (original.hasFailed) {
    return (
      <Text style={styles.message}>{t(isOnline ? 'failed' : 'notCached')}</Text>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common:loading')}
      size="large"
      color={VIEWFINDER_COLORS.foreground}
    />
  );
}

interface FittedPhotoProps {
  /** Stays below the original, so nothing flashes while the original decodes. */
  previewUri: string;
  originalUri: string | undefined;
  label: string;
}

function FittedPhoto({
  previewUri,
  originalUri,
  label,
}: FittedPhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { resolution } = useImageResolution({ uri: previewUri });
  // A frame of the photo's own shape stops panning at the photo's edges.
  const frameSize = resolution
    ? fitContainer(resolution.width / resolution.height, { width, height })
    : { width, height };
  return (
    <View accessible role="img" aria-label={label} style={frameSize}>
      <Image
        testID="previewPhoto"
        source={{ uri: previewUri }}
        resizeMode="contain"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {originalUri && (
        <Image
          testID="originalPhoto"
          source={{ uri: originalUri }}
          resizeMode="contain"
          // By default Android decodes a local file at the view's size, which blurs under zoom.
          resizeMethod="scale"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    padding: SPACING.lg,
    textAlign: 'center',
    color: VIEWFINDER_COLORS.foreground,
  },
});
