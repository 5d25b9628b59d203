import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MapScreen } from '@/screens/MapScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StationListScreen } from '@/screens/StationListScreen';

import { FloatingTabBar } from './FloatingTabBar';
import { HomeTabs } from './HomeTabs';
import type { MainTabParamList } from './routes';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeTabs} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Stations" component={StationListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
