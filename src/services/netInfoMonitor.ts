import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './networkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // The default reachability test sends a request to Google every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null until the system reports a state.
    const nextIsOnline = isConnected !== false;
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
