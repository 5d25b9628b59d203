import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { DEV_STORAGE_KEY, type DevStore } from '../devStore';

/** Loads `devStore` and returns true once loaded. In a browser it follows other frames' writes. */
export function useDevStoreHydration(devStore: DevStore): boolean {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    Promise.resolve(devStore.persist.rehydrate()).then(() => setIsHydrated(true));
    if (Platform.OS !== 'web') return;
    const handleStorage = ({ key }: StorageEvent) => {
      if (key === DEV_STORAGE_KEY) devStore.persist.rehydrate();
    };
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  }, [devStore]);

  return isHydrated;
}
