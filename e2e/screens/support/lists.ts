import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** The size that FlashList's jest setup reports for every list. */
const VIEWPORT = { width: 400, height: 900 };

/** Scrolls the list around a visible text until it shows targetText, and returns that element. */
export async function scrollToText(visibleText: string, targetText: string) {
  let [scrollView] = await screen.findAllByText(visibleText);
  while (scrollView.type !== 'RCTScrollView') {
    scrollView = scrollView.parent;
  }
  let offset = 0;
  return waitFor(async () => {
    offset += VIEWPORT.height;
    await fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { ...VIEWPORT, height: offset + VIEWPORT.height },
        layoutMeasurement: VIEWPORT,
      },
    });
    return screen.getByText(targetText);
  });
}
