import { View } from 'react-native';

import { CacheStatusLine } from '@/components/favorites/CacheStatusLine';
import { Text } from '@/components/ui/Text';
import type { StationVariant } from '@/domain/station';
import { getDayRange, type CalendarDate } from '@/domain/time';
import { formatZoneSpan } from '@/domain/zoneSpan';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface DayFootnoteProps extends StationVariant {
  date: CalendarDate;
}

/** The offline status of a favorite, and the datum and time zone of the table above. */
export function DayFootnote({ station, variant, date }: DayFootnoteProps) {
  const formatter = useStationFormatter(station);
  const zones = formatZoneSpan(getDayRange(date, formatter.timeZone), formatter.timeZone);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
      <CacheStatusLine station={station} variant={variant} />
      <Text variant="caption" color="textSecondary">
        {station.type === 'tide' && `${variant} · `}Times in {zones}
      </Text>
    </View>
  );
}
