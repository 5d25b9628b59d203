import { useWindowDimensions } from 'react-native';

/** True on a small phone or with large text, where columns must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 370;
}
