import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { GeoSearchSheet } from '@/components/geoSearch/GeoSearchSheet';
import { useStores } from '@/contexts/DependencyProvider';
import type { GeoSearchResult } from '@/domain/search/geoSearch';

import { HEADER_COLLAPSE_DISTANCE, HomeContext } from './HomeContext';
import { HomeHeader, PAGE_OVERLAP } from './HomeHeader';

/** In a shorter window, divided by the font scale, the scene would leave too little of the list. */
const MIN_SCENE_WINDOW_HEIGHT = 700;

/** The scene header, and `children` as a page that slides over it when a list scrolls. */
export function HomeLayout({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { searchOrigin } = useStores();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_SCENE_WINDOW_HEIGHT;
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const isHeaderCollapsed = useSharedValue(false);
  const context = useMemo(
    () => ({ isHeaderCollapsed, openGeoSearch: () => setIsSearchVisible(true) }),
    [isHeaderCollapsed],
  );

  const collapseProgress = useDerivedValue(() =>
    withTiming(isCompact || isHeaderCollapsed.get() ? 1 : 0),
  );
  const pageStyle = useAnimatedStyle(() => ({
    marginTop: -PAGE_OVERLAP - collapseProgress.get() * HEADER_COLLAPSE_DISTANCE,
  }));
  // The page is opaque before its tabs have left the scene's fade.
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, collapseProgress.get() * 4),
  }));

  function showSearchResult({ name, state, lat, lon }: GeoSearchResult): void {
    searchOrigin.setState({ searchOrigin: { name, state, lat, lon } });
    isHeaderCollapsed.set(false);
    navigation.navigate('Main', { screen: 'Home', params: { screen: 'Nearby' } });
  }

  return (
    <HomeContext value={context}>
      <View className="flex-1 bg-background">
        <HomeHeader isCompact={isCompact} />
        <Animated.View style={[{ flex: 1 }, pageStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <View className="flex-1 rounded-t-3xl bg-background" />
          </Animated.View>
          {children}
        </Animated.View>
        <GeoSearchSheet
          isVisible={isSearchVisible}
          onClose={() => setIsSearchVisible(false)}
          onSelect={showSearchResult}
        />
      </View>
    </HomeContext>
  );
}
