import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { Platform, type PressableProps } from 'react-native';

/** The accessibility props and press handler of the tab for `route` in a custom tab bar. */
export function getTabProps(
  { state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>,
  route: Route<string>,
): PressableProps {
  const index = state.routes.findIndex(({ key }) => key === route.key);
  const isSelected = index === state.index;
  // The role "tab" maps to no VoiceOver trait, so iOS gets a button whose label says "tab".
  const isIos = Platform.OS === 'ios';
  return {
    role: isIos ? 'button' : 'tab',
    'aria-label': isIos ? `${route.name}, tab, ${index + 1} of ${state.routes.length}` : route.name,
    'aria-selected': isSelected,
    onPress: () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    },
  };
}
