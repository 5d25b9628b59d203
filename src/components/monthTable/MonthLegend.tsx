import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getHighlightRule, HIGHLIGHT_LABELS } from '@/domain/monthTable';
import type { StationVariant } from '@/domain/station';
import { toTimeRange, type DateRange } from '@/domain/time';
import { formatZoneSpan } from '@/domain/zoneSpan';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface MonthLegendProps extends StationVariant {
  monthRange: DateRange;
}

export function MonthLegend({ station, variant, monthRange }: MonthLegendProps) {
  const { timeZone, formatVariant } = useStationFormatter(station);
  const zones = formatZoneSpan(toTimeRange(monthRange, timeZone), timeZone);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <View className="flex-row items-center gap-1.5">
        <View className="h-3 w-3 rounded border border-warning bg-warning/10" />
        <Text variant="caption" color="textSecondary">
          {HIGHLIGHT_LABELS[getHighlightRule({ station, variant })]}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {formatVariant(variant)} · Times in {zones}
      </Text>
    </View>
  );
}
