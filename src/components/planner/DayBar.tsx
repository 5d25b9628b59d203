import { clsx } from 'clsx';
import { View, type ViewStyle } from 'react-native';

import { listDaylightRanges } from '@/domain/astronomy';
import type { Station } from '@/domain/station';
import type { TimeRange } from '@/domain/time';

interface DayBarProps {
  station: Station;
  dayRange: TimeRange;
  /** Begins within `dayRange` and may end after it. */
  interval: TimeRange;
}

function getPosition({ startMs, endMs }: TimeRange, dayRange: TimeRange): ViewStyle {
  const toPercent = (durationMs: number) =>
    (100 * durationMs) / (dayRange.endMs - dayRange.startMs);
  return {
    left: `${toPercent(startMs - dayRange.startMs)}%`,
    width: `${toPercent(endMs - startMs)}%`,
  };
}

/** Midnight to midnight, with daylight and the interval marked. */
export function DayBar({ station, dayRange, interval }: DayBarProps) {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-text/10">
      {listDaylightRanges(station, dayRange).map((daylightRange) => (
        <View
          key={daylightRange.startMs}
          className="absolute inset-y-0 bg-text/20"
          style={getPosition(daylightRange, dayRange)}
        />
      ))}
      <View
        className={clsx(
          'absolute inset-y-0 min-w-1.5 rounded-full',
          station.type === 'tide' ? 'bg-tide' : 'bg-current',
        )}
        style={getPosition(interval, dayRange)}
      />
    </View>
  );
}
