import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { listHourTicks } from '@/domain/timeFormat';
import type { TimeRange } from '@/domain/time';
import { useSetting } from '@/hooks/useSettings';

interface TimeAxisProps {
  /** One day. */
  range: TimeRange;
  timeZone: string;
}

/** Hour labels across the parent's full width. */
export function TimeAxis({ range, timeZone }: TimeAxisProps) {
  const clock12h = useSetting('clock12h');
  return (
    <View aria-hidden className="h-6">
      {listHourTicks(range, timeZone, clock12h).map(({ timeMs, label }) => (
        <Text
          key={timeMs}
          variant="chart"
          color="textSecondary"
          className="absolute top-1 -ml-7 w-14 text-center"
          style={{ left: `${(100 * (timeMs - range.startMs)) / (range.endMs - range.startMs)}%` }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
