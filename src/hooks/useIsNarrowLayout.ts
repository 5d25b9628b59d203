import { useWindowDimensions } from 'react-native';

/** True when the screen or the text size leaves less than `requiredWidth`, so columns must stack. */
export function useIsNarrowLayout(requiredWidth = 370): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < requiredWidth;
}
