import { Dimensions } from 'react-native';

// react-native-web has no text size setting: its fontScale is always 1, and it drops maxFontSizeMultiplier.

interface Fiber {
  type: unknown;
  return?: Fiber;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

const observer = new MutationObserver(makeTextScalable);

/** Icons, header titles and tab labels lack the prop, and do not scale on a phone either. */
function getMaxMultiplier(element: HTMLElement): number {
  let fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1].return;
  // Visits the components between element and its parent element.
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return 1;
}

function makeTextScalable(): void {
  const elements = Array.from(
    document.querySelectorAll<HTMLElement>(
      ':is([dir], span):not([style*="--font-scale"])',
    ),
  ).filter(element => getMaxMultiplier(element) > 1);
  const fontSizes = elements.map(element => getComputedStyle(element).fontSize);
  elements.forEach((element, index) => {
    element.style.fontSize = `calc(${fontSizes[index]} * min(var(--font-scale), ${getMaxMultiplier(element)}))`;
  });
}

/** Components read the new fontScale when the window is next resized. */
export function setFontScale(fontScale: number): void {
  document.body.style.setProperty('--font-scale', String(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
  makeTextScalable();
}

// Precedes the listeners of useWindowDimensions.
Dimensions.addEventListener('change', () => {
  Dimensions.get('window').fontScale = Number(
    document.body.style.getPropertyValue('--font-scale') || 1,
  );
});
