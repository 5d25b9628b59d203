import { clsx } from 'clsx';
import { View } from 'react-native';

import type { StationType } from '@/domain/station';
import { containsTime, type TimeRange } from '@/domain/time';
import { getValueAt, type Timeline } from '@/domain/timeline';
import { useCursorTime } from '@/hooks/useCursorTime';

import type { ChartScales } from './chartScales';
import type { CursorStore } from './cursorStore';

interface TimeMarkerProps {
  cursorStore: CursorStore;
  timeline: Timeline;
  stationType: StationType;
  range: TimeRange;
  scales: ChartScales;
}

/** Overlays a chart with a line and a dot at the cursor, or at the present time without one. */
export function TimeMarker({ cursorStore, timeline, stationType, range, scales }: TimeMarkerProps) {
  const timeMs = useCursorTime(cursorStore);
  const value = getValueAt(timeline, timeMs);
  if (value === null || !containsTime(range, timeMs)) return null;

  const currentBorderClass = value < 0 ? 'border-ebb' : 'border-flood';
  return (
    <View className="absolute inset-y-0 w-px bg-text/50" style={{ left: scales.x(timeMs) - 0.5 }}>
      <View
        className={clsx(
          'absolute -left-[7px] h-[15px] w-[15px] rounded-full border-[3px] bg-text',
          stationType === 'tide' ? 'border-tide' : currentBorderClass,
        )}
        style={{ top: scales.y(value) - 7.5 }}
      />
    </View>
  );
}
