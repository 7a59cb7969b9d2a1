import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

// The height of a field's label, with a margin.
const LABEL_CLEARANCE = 40;

/**
 * A sheet that does not fit above the keyboard shrinks without scrolling. The returned function,
 * which also runs when the keyboard opens, scrolls the focused field as far up as `content`
 * allows, so that the button below it shows too.
 */
export function useFocusedFieldScroll(
  scrollView: RefObject<BottomSheetScrollViewMethods | null>,
  content: RefObject<View | null>,
): () => void {
  const scrollToFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0), animated: false }),
    );
  }, [scrollView, content]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return scrollToFocusedField;
}
