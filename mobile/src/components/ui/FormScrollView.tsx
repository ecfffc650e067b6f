import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { spacing } from '../../theme/spacing';

/** Room below the focused input for its error message. */
const INPUT_CLEARANCE = spacing.xxxl;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** A scroll view for use in a `KeyboardAvoidingView`, which shrinks it but leaves the focused input where it was. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isKeyboardOpen = useIsKeyboardOpen();

  useEffect(() => {
    if (!isKeyboardOpen) return;
    // `measureLayout` does not call back for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight);
        if (minimumOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minimumOffset });
      },
    );
  }, [isKeyboardOpen, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
