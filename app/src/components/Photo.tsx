import { Image, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { usePhotoUri } from '../media/usePhotoUri';
import { RADIUS, useColors } from '../theme';
import { Icon } from './Icon';

export interface PhotoProps {
  photoKey: string | null | undefined;
  /** The side of the square in points. */
  size: number;
}

/** A square thumbnail, or a placeholder when there is no photo or it cannot be loaded. */
export function Photo({ photoKey, size }: PhotoProps): ReactElement {
  const colors = useColors();
  const { uri, hasFailed } = usePhotoUri(photoKey, 'thumbnail');
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.fill },
      ]}
    >
      {/* The key stops a recycled row from showing its previous photo while this one decodes. */}
      {uri && (
        <Image
          key={uri}
          testID="photo"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!photoKey && <Icon name="hanger" size={size * 0.45} />}
      {hasFailed && <Icon name="cloud-off-outline" size={size * 0.35} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
