export function createFakeNetworkMonitor(initiallyOnline = true) {
  let isOnline = initiallyOnline;
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener());
    },
  };
}
