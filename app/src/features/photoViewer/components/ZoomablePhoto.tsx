import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
} from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  /** Stays below the original, so nothing flashes while the original decodes. */
  previewUri: string;
  originalUri: string | undefined;
  label: string;
}

export function ZoomablePhoto({
  previewUri,
  originalUri,
  label,
}: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { resolution } = useImageResolution({ uri: previewUri });
  // A frame of the photo's own shape stops panning at the photo's edges.
  const frameSize = resolution
    ? fitContainer(resolution.width / resolution.height, { width, height })
    : { width, height };
  return (
    <ResumableZoom extendGestures maxScale={MAX_SCALE}>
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
    </ResumableZoom>
  );
}
