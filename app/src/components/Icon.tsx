import { StyleSheet, View } from 'react-native';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type Tone, useColors, useIsCompactLayout } from '../theme';
import type { IconName } from './iconName';

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Icons are decorative; the control or row around one carries the label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      color={color ?? colors.secondaryText}
      size={size}
      aria-hidden
    />
  );
}

/** The compact layout omits the tile and leaves its space to the text. */
export function IconTile({
  name,
  tone,
  size = 32,
}: {
  name: IconName;
  tone: Tone;
  size?: number;
}): ReactElement | null {
  const { foreground, background } = useColors().tones[tone];
  const isCompact = useIsCompactLayout();
  if (isCompact) {
    return null;
  }
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={name} color={foreground} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
