import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { spacing } from '../../theme/tokens';

// Leaves room for the hint or the error under a field.
const FIELD_MARGIN = spacing.xxl;

/** A `ScrollView` that keeps its focused field in view when the keyboard shortens it. iOS does not. */
export default function FormScrollView({ onScroll, ...scrollProps }) {
  const scrollRef = useRef(null);
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const revealField = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollRef.current;
    fieldRef.current?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const minOffsetY = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (minOffsetY > viewportRef.current.offsetY) scrollView.scrollTo({ y: minOffsetY });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  function handleFocus(event) {
    // The event would also bubble from a sheet to the screen that renders it.
    event.stopPropagation();
    fieldRef.current = event.target;
  }

  function handleBlur() {
    fieldRef.current = null;
  }

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
  }

  function handleScroll(event) {
    viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onFocus={handleFocus}
      onBlur={handleBlur}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onContentSizeChange={revealField}
      {...scrollProps}
    />
  );
}
