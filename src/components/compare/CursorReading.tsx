import { View } from 'react-native';

import type { CursorStore } from '@/components/chart/cursorStore';
import { Text, type TextColor } from '@/components/ui/Text';
import { getConditions, TREND_LABELS, type Trend } from '@/domain/conditions';
import type { StationType } from '@/domain/station';
import type { StationFormatter } from '@/domain/stationFormatter';
import type { Timeline } from '@/domain/timeline';
import { useCursorTime } from '@/hooks/useCursorTime';

const TREND_COLORS: Record<Trend, TextColor> = {
  rising: 'tide',
  falling: 'tide',
  flooding: 'flood',
  ebbing: 'ebb',
  slack: 'slack',
};

interface CursorReadingProps {
  timeline: Timeline;
  stationType: StationType;
  formatter: StationFormatter;
  cursorStore: CursorStore;
}

/** Subscribes to the cursor itself, so that a drag does not redraw the curves. */
export function CursorReading({
  timeline,
  stationType,
  formatter,
  cursorStore,
}: CursorReadingProps) {
  const conditions = getConditions(timeline, stationType, useCursorTime(cursorStore));
  if (!conditions) return null;
  return (
    <View className="min-w-[68px] items-end">
      <Text variant="section">{formatter.formatValue(conditions.value)}</Text>
      <Text variant="caption" color={TREND_COLORS[conditions.trend]}>
        {TREND_LABELS[conditions.trend]}
      </Text>
    </View>
  );
}
