import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getTabProps } from '@/components/ui/tabProps';
import { Text } from '@/components/ui/Text';

export function HomeTabBar({ state, navigation }: BottomTabBarProps) {
  const activeIndex = state.index;
  const tabPercent = 100 / state.routes.length;
  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(`${activeIndex * tabPercent}%`, { duration: 200 }),
  }));

  return (
    <View className="mx-4 h-12">
      <View role="tablist" className="flex-1 flex-row border-b border-border">
        {state.routes.map((route, index) => {
          const isActive = index === activeIndex;
          return (
            <Pressable
              key={route.key}
              {...getTabProps({ state, navigation }, route)}
              className="flex-1 items-center justify-center pt-1.5 active:opacity-60"
            >
              <Text
                variant="rowTitle"
                weight={isActive ? 'semibold' : 'medium'}
                color={isActive ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.25}
              >
                {route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Animated.View
        style={[{ position: 'absolute', bottom: 0, width: `${tabPercent}%` }, underlineStyle]}
      >
        <View className="h-[3px] rounded-t-full bg-text" />
      </Animated.View>
    </View>
  );
}
