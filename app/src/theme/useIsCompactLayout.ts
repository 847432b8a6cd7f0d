import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Below it, a long word does not fit beside an icon or a photo. */
const MIN_REGULAR_WIDTH = 200;

/** Whether the text is so large for the window that it needs the full width of a row. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
