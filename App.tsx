import './global.css';

import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { Snackbar } from '@/components/ui/Snackbar';
import { DependencyProvider } from '@/contexts/DependencyProvider';
import { QueryProvider } from '@/contexts/QueryProvider';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import type { AppDependencies } from '@/dependencies';
import { RootStack } from '@/navigators/RootStack';
import { StartupErrorScreen } from '@/screens/StartupErrorScreen';
import { createStores, type Stores } from '@/stores/createStores';
import { FONT_ASSETS } from '@/theme/fontAssets';

// The black splash screen stays until the stored theme is known, so no light frame precedes it.
void preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
}

function LoadedApp({ dependencies, stores }: AppProps & { stores: Stores }) {
  const themePreference = useStore(stores.settings, (settings) => settings.theme);
  useEffect(() => stores.feedback.startDelivery(), [stores]);
  useEffect(() => stores.cache.getState().startRefreshing(), [stores]);

  return (
    <DependencyProvider dependencies={dependencies} stores={stores}>
      <QueryProvider>
        <ThemeProvider preference={themePreference}>
          <CrashBoundary>
            {(hasCrashed) => <RootStack skipsLaunchLink={hasCrashed} />}
          </CrashBoundary>
          <Snackbar />
        </ThemeProvider>
      </QueryProvider>
    </DependencyProvider>
  );
}

export function App({ dependencies }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [stores, setStores] = useState<Stores | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (stores === 'loading') createStores(dependencies).then(setStores, () => setStores('failed'));
  }, [dependencies, stores]);

  if (stores === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={() => void hideAsync()}>
      <SafeAreaProvider>
        {stores === 'failed' ? (
          <ThemeProvider preference="dark">
            <StartupErrorScreen onRetry={() => setStores('loading')} />
          </ThemeProvider>
        ) : (
          <LoadedApp dependencies={dependencies} stores={stores} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
