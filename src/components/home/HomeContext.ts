import { createContext, use } from 'react';
import { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

/** How far the page slides up over the scene. */
export const HEADER_COLLAPSE_DISTANCE = 152;
/**
 * The slide moves the list under the finger, which changes the scroll offset by up to
 * HEADER_COLLAPSE_DISTANCE. A smaller threshold would make the header oscillate.
 */
const COLLAPSE_SCROLL_OFFSET = HEADER_COLLAPSE_DISTANCE + 16;

interface HomeContextValue {
  isHeaderCollapsed: SharedValue<boolean>;
  openGeoSearch: () => void;
}

export const HomeContext = createContext<HomeContextValue | null>(null);

export function useHomeContext(): HomeContextValue {
  const value = use(HomeContext);
  if (!value) throw new Error('HomeContext has no provider above this component.');
  return value;
}

/** The `onScroll` of a Home tab's animated list. The header expands again at the top of the list. */
export function useHeaderScrollHandler() {
  const { isHeaderCollapsed } = useHomeContext();
  return useAnimatedScrollHandler(({ contentOffset }) => {
    if (contentOffset.y > COLLAPSE_SCROLL_OFFSET) isHeaderCollapsed.set(true);
    if (contentOffset.y <= 0) isHeaderCollapsed.set(false);
  });
}
