import { type RefObject, useCallback, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Room for the hint or the error under the input. */
const BOTTOM_MARGIN_PT = 32;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN_PT;
  const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}

/**
 * Scrolls the focused input into view once the keyboard has shortened the scroll view. Returns the
 * handler for `onContentSizeChange`, which does the same when a multiline input grows.
 * `automaticallyAdjustKeyboardInsets` would leave the input behind a pinned footer.
 */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>): () => void {
  const revealFocusedInput = useCallback(() => {
    if (scrollRef.current && Keyboard.isVisible()) scrollToFocusedInput(scrollRef.current);
  }, [scrollRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return revealFocusedInput;
}
