import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const PAGE_MARGIN = 16;

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, PAGE_MARGIN);
}

/** The bottom padding that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomClearance(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isInsideTabs ? TAB_BAR_HEIGHT : 0) + PAGE_MARGIN;
}
