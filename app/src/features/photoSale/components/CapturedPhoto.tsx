import { Image, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePhotoUri } from '@kulis/app/src/media/usePhotoUri';
import { VIEWFINDER_COLORS } from '@kulis/app/src/theme';

/** Covers its parent with the uncropped photo on black, clear of the status bar. */
export function CapturedPhoto({
  photoKey,
}: {
  photoKey: string;
}): ReactElement {
  const { uri } = usePhotoUri(photoKey, 'original');
  const { top } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { paddingTop: top }]}>
      {uri && (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: VIEWFINDER_COLORS.background },
  photo: { flex: 1 },
});
