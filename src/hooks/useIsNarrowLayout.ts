import { useWindowDimensions } from 'react-native';

/** True when the screen or the text size leaves less than `requiredWidth`, so columns must stack. */
export function useIsNarrowLayout(requiredWidth = 370): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < requiredWidth;
}

/** True only with enlarged text, because the smallest phone is 320 pt wide. */
export function useHasLargeText(): boolean {
  return useIsNarrowLayout(300);
}
