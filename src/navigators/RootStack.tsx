import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import { useNativeColorScheme } from '@/hooks/useNativeColorScheme';
import { useSetting } from '@/hooks/useSettings';
import { AboutScreen } from '@/screens/AboutScreen';
import { CompareFavoritesScreen } from '@/screens/CompareFavoritesScreen';
import { DisclaimerScreen } from '@/screens/DisclaimerScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { LicenseScreen } from '@/screens/LicenseScreen';
import { MonthTableScreen } from '@/screens/MonthTableScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { PlannerScreen } from '@/screens/PlannerScreen';
import { StationDetailScreen } from '@/screens/StationDetailScreen';

import { LINKING } from './linking';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const { primary, background, surface, text, border, error } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card: surface, text, border, notification: error },
    };
  }, [isDark, colors]);
}

interface RootStackProps {
  /** Set after a crash, which the link that launched the app could cause again. */
  skipsLaunchLink: boolean;
}

export function RootStack({ skipsLaunchLink }: RootStackProps) {
  useNativeColorScheme();
  const theme = useNavigationTheme();
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;

  return (
    <NavigationContainer
      linking={LINKING}
      initialState={skipsLaunchLink ? { routes: [{ name: 'Main' }] } : undefined}
      theme={theme}
      documentTitle={{ formatter: () => 'Fairtide' }}
    >
      <Stack.Navigator
        // The navigator stays mounted behind the disclaimer, so a link continues after Accept.
        layout={({ children }) => (isDisclaimerAccepted ? <>{children}</> : <DisclaimerScreen />)}
        // iOS 26 starts the back gesture anywhere by default, which conflicts with the chart cursor.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen name="Planner" component={PlannerScreen} />
        <Stack.Screen name="MonthTable" component={MonthTableScreen} />
        <Stack.Screen name="CompareFavorites" component={CompareFavoritesScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
