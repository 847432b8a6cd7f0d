import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_CANVAS } from '@kulis/domain';
import { useColors } from '@kulis/app/src/theme';

const { width, height } = SIGNATURE_CANVAS;

interface SignatureDrawingProps {
  path: string;
  /** In canvas units. */
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function SignatureDrawing({
  path,
  strokeWidth = SIGNATURE_CANVAS.strokeWidth,
  style,
}: SignatureDrawingProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.canvas, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { aspectRatio: width / height, pointerEvents: 'none' },
});
