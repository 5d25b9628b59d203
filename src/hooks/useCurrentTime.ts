import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/DependencyProvider';
import { floorToMinute, getCalendarDate, type CalendarDate } from '@/domain/time';
import type { Clock } from '@/services/clock';

/** Follows the clock while the screen is focused, and catches up when it regains focus. */
function useClockValue<Value>(readValue: (clock: Clock) => Value): Value {
  const { clock } = useDependencies();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromClock = clock.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromClock();
      };
    },
    [clock, navigation],
  );

  return useSyncExternalStore(subscribe, () => readValue(clock));
}

/** Epoch milliseconds, floored to the minute. */
export function useCurrentTime(): number {
  return useClockValue((clock) => floorToMinute(clock.getTimeMs()));
}

export function useToday(timeZone: string): CalendarDate {
  return useClockValue((clock) => getCalendarDate(clock.getTimeMs(), timeZone));
}

export function useDeviceTimeZone(): string {
  return useClockValue((clock) => clock.getTimeZone());
}
