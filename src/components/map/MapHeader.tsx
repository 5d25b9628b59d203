import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { GeoSearchSheet } from '@/components/geoSearch/GeoSearchSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeProvider';
import { STATION_TYPES } from '@/domain/station';
import type { MapStore } from '@/stores/mapStore';
import { withOpacity } from '@/theme/palettes';

import { TypeToggle } from './TypeToggle';

const SEARCH_LABEL = 'Search for a place';

interface MapHeaderProps extends Pick<ViewProps, 'onLayout'> {
  store: MapStore;
}

/** The place search and the legend, which float at the top of the map. */
export function MapHeader({ store, onLayout }: MapHeaderProps) {
  const { visibleTypes, toggleType, showSearchResult } = useStore(store);
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();

  return (
    <View
      pointerEvents="box-none"
      onLayout={onLayout}
      className="absolute inset-x-0 top-0 gap-1.5 px-4 pb-1"
      style={{ paddingTop: insets.top + 8 }}
    >
      {/* Keeps the status bar readable over markers and labels. */}
      <LinearGradient
        pointerEvents="none"
        colors={[withOpacity(colors.background, 0.85), withOpacity(colors.background, 0)]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top + 32 }}
      />
      <Pressable
        role="button"
        aria-label={SEARCH_LABEL}
        onPress={() => setIsSearchVisible(true)}
        className="min-h-12 flex-row items-center gap-2.5 rounded-full border border-border bg-surface px-4 active:opacity-80"
      >
        <Icon name="magnify" size={22} color="textSecondary" />
        <Text variant="rowTitle" weight="regular" color="textSecondary" className="shrink">
          {SEARCH_LABEL}
        </Text>
      </Pressable>
      <View pointerEvents="box-none" className="flex-row flex-wrap gap-x-2">
        {STATION_TYPES.map((type) => (
          <TypeToggle
            key={type}
            type={type}
            isChecked={visibleTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
      <GeoSearchSheet
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        onSelect={showSearchResult}
      />
    </View>
  );
}
