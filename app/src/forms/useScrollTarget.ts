import {
  type ComponentRef,
  createContext,
  type Ref,
  type RefObject,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Keeps the label or section title above the view visible. */
const TOP_CLEARANCE = 48;

export const FormScrollViewContext = createContext<
  RefObject<ComponentRef<typeof ScrollView> | null>
>({ current: null });

/**
 * react-hook-form focuses the first invalid field through fieldRef. A field without a text input
 * attaches the returned ref to its view, and the form scrolls to that view instead.
 */
export function useScrollTarget(
  fieldRef: Ref<{ focus(): void }>,
): RefObject<ComponentRef<typeof View> | null> {
  const scrollViewRef = useContext(FormScrollViewContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  async function scrollToField(): Promise<void> {
    // The scroll view restores its earlier offset while the keyboard closes.
    await KeyboardController.dismiss();
    const scrollView = scrollViewRef.current;
    const contentView = scrollView?.getInnerViewRef();
    if (scrollView && contentView) {
      viewRef.current?.measureLayout(contentView, (_left, top) =>
        scrollView.scrollTo({ y: Math.max(top - TOP_CLEARANCE, 0) }),
      );
    }
  }

  useImperativeHandle(fieldRef, () => ({ focus: scrollToField }));
  return viewRef;
}
