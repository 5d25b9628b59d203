import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FavoritesScreen } from '@/screens/FavoritesScreen';

import type { HomeTabParamList } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={() => null}
    >
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
    </Tabs.Navigator>
  );
}
