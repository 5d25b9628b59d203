import { AppState } from 'react-native';

import { getSystemTimeZone, MINUTE_MS } from '@/domain/time';

import type { Clock } from './clock';

export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let timeZone = getSystemTimeZone();
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    timerId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    scheduleTick();
    timeZone = getSystemTimeZone();
    listeners.forEach((listener) => listener());
  }

  AppState.addEventListener('change', (appState) => {
    clearTimeout(timerId);
    if (appState === 'active') handleTick();
  });
  scheduleTick();

  return {
    getTimeMs: () => Date.now(),
    getTimeZone: () => timeZone,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
