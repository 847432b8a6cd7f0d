import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SIGNATURE_CANVAS } from '@kulis/domain';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import {
  extendStroke,
  type Point,
  startStroke,
  toCanvasPoint,
} from '../signaturePath';
import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  path: string;
  /** Called when a stroke ends. */
  onChange(path: string): void;
}

/** Put it outside any scroll view and sheet, whose gestures would compete for a stroke. */
export function SignaturePad({
  path,
  onChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation('signatures');
  const colors = useColors();
  const padWidth = useRef(SIGNATURE_CANVAS.width);
  const [drawnPath, setDrawnPath] = useState(path);
  // Several touch events can arrive before the next render.
  const latestPath = useRef(path);

  useLayoutEffect(() => {
    if (!path) {
      latestPath.current = '';
      setDrawnPath('');
    }
  }, [path]);

  function drawPoint(addPoint: typeof startStroke, touch: Point): void {
    const point = toCanvasPoint(touch, padWidth.current);
    latestPath.current = addPoint(latestPath.current, point);
    setDrawnPath(latestPath.current);
  }

  const gesture = usePanGesture({
    testID: 'signaturePad',
    // The callbacks set React state, so they run on the JS thread.
    disableReanimated: true,
    // By default the first 10 points of a stroke would be lost.
    minDistance: 0,
    maxPointers: 1,
    onBegin(touch) {
      Keyboard.dismiss();
      drawPoint(startStroke, touch);
    },
    onUpdate: touch => drawPoint(extendStroke, touch),
    onFinalize: () => onChange(latestPath.current),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('signature')}
        collapsable={false}
        style={[styles.pad, { backgroundColor: colors.fill }]}
        onLayout={event => {
          padWidth.current = event.nativeEvent.layout.width;
        }}
      >
        <View
          style={[styles.baseline, { backgroundColor: colors.secondaryText }]}
        />
        <SignatureDrawing path={drawnPath} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: RADIUS.card },
  baseline: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '22%',
    height: StyleSheet.hairlineWidth,
  },
});
