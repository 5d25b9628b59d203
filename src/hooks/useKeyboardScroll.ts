import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/**
 * Scrolls a field into view when the keyboard shortens its scroll view. The field's parent must
 * start at the top of the scroll content.
 */
export function useKeyboardScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldLayoutRef = useRef({ y: 0, height: 0 });
  const viewportHeightRef = useRef(0);

  function handleFieldLayout({ nativeEvent }: LayoutChangeEvent): void {
    fieldLayoutRef.current = nativeEvent.layout;
  }

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current) {
      const { y, height } = fieldLayoutRef.current;
      // A field that is taller than the viewport aligns with its top.
      const offsetY = Math.min(y, y + height - layout.height);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offsetY) });
    }
    viewportHeightRef.current = layout.height;
  }

  return { scrollViewRef, handleFieldLayout, handleViewportLayout };
}
