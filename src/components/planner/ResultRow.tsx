import { Pressable, View } from 'react-native';

import { ShareCalendarFileButton } from '@/components/share/ShareCalendarFileButton';
import { Text } from '@/components/ui/Text';
import {
  formatExtreme,
  formatInterval,
  formatIntervalDuration,
} from '@/domain/planner/plannerText';
import type { PlannerQuery } from '@/domain/planner/query';
import type { PlannerResult } from '@/domain/planner/results';
import type { StationVariant } from '@/domain/station';
import { getCalendarDate, getDayRange, type TimeRange } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useOpenStationDay } from '@/hooks/useOpenStationDay';
import { useStationFormatter } from '@/hooks/useStationFormatter';

import { DayBar } from './DayBar';

interface ResultRowProps extends StationVariant {
  query: PlannerQuery;
  result: PlannerResult;
  /** From the present minute to the end of the available predictions. */
  searchedRange: TimeRange;
}

export function ResultRow({ station, variant, query, result, searchedRange }: ResultRowProps) {
  const formatter = useStationFormatter(station);
  const openStationDay = useOpenStationDay({ station, variant });
  const date = getCalendarDate(result.startMs, formatter.timeZone);
  const intervalText = formatInterval(result, formatter);
  const title = `${formatDate(date, 'weekdayMonthDay')}, ${intervalText}`;
  const extremeText = formatExtreme(result, query.comparison, formatter);
  const durationText = [
    result.isEstimate && 'Estimated',
    formatIntervalDuration(result),
    // The predictions end here, and the condition may go on.
    result.endMs === searchedRange.endMs && 'or more',
  ]
    .filter(Boolean)
    .join(' ');
  const isInProgress = result.startMs === searchedRange.startMs;

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={`${title}, ${durationText}, ${extremeText}`}
        onPress={() => openStationDay(date, result)}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-1 active:opacity-60"
      >
        <View className="min-w-[52px] items-center">
          <Text variant="caption" color={isInProgress ? 'primary' : 'textSecondary'}>
            {isInProgress ? 'Now' : formatDate(date, 'weekday')}
          </Text>
          <Text weight="semibold">{formatDate(date, 'monthDay')}</Text>
        </View>
        <View className="flex-1 gap-1">
          <Text weight="medium">{intervalText}</Text>
          <DayBar
            station={station}
            dayRange={getDayRange(date, formatter.timeZone)}
            interval={result}
          />
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" color="textSecondary">
              {durationText}
            </Text>
            <Text variant="caption" weight="medium">
              {extremeText}
            </Text>
          </View>
        </View>
      </Pressable>
      <ShareCalendarFileButton
        station={station}
        variant={variant}
        query={query}
        result={result}
        label={`Share as calendar file: ${title}`}
      />
    </View>
  );
}
