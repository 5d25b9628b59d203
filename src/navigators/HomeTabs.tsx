import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeLayout } from '@/components/home/HomeLayout';
import { HomeTabBar } from '@/components/home/HomeTabBar';
import { useLocationTracking } from '@/hooks/useLocationTracking';
import { FavoritesScreen } from '@/screens/FavoritesScreen';
import { NearbyScreen } from '@/screens/NearbyScreen';
import { RecentsScreen } from '@/screens/RecentsScreen';

import type { HomeTabParamList } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  useLocationTracking();
  return (
    <HomeLayout>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <HomeTabBar {...props} />}
      >
        <Tabs.Screen name="Nearby" component={NearbyScreen} />
        <Tabs.Screen name="Favorites" component={FavoritesScreen} />
        <Tabs.Screen name="Recents" component={RecentsScreen} />
      </Tabs.Navigator>
    </HomeLayout>
  );
}
