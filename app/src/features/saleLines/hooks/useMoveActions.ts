import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { LINE_MOVES, type LineMove } from '../lineOrder';

/** Returns the props that let a screen reader, which cannot drag, move a row. */
export function useMoveActions(
  onMove: (move: LineMove) => void,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { t } = useTranslation('saleLines');
  return {
    accessibilityActions: LINE_MOVES.map(name => ({
      name,
      label: t(`moves.${name}`),
    })),
    onAccessibilityAction: event =>
      onMove(event.nativeEvent.actionName as LineMove),
  };
}
