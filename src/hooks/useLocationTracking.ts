import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDependencies, useStores } from '@/contexts/DependencyProvider';

/** While the screen is focused, refreshes the location each minute and on return to the app. */
export function useLocationTracking(): void {
  const { clock } = useDependencies();
  const { refreshLocation } = useStores().location.getState();
  useFocusEffect(
    useCallback(() => {
      void refreshLocation();
      return clock.subscribe(() => void refreshLocation());
    }, [clock, refreshLocation]),
  );
}
