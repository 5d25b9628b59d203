import { EmptyState } from '@/components/ui/EmptyState';
import { EXTREME_LABELS, formatCondition } from '@/domain/planner/plannerText';
import type { PlannerQuery } from '@/domain/planner/query';
import type { NearestMatch } from '@/domain/planner/results';
import { formatThreshold } from '@/domain/planner/threshold';
import type { StationVariant } from '@/domain/station';
import { getCalendarDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface NoMatchStateProps extends StationVariant {
  query: PlannerQuery;
  nearestMatch: NearestMatch | null;
  onChangeQuery: (changes: Partial<PlannerQuery>) => void;
}

function formatLimits({ daylightOnly, weekendsOnly }: PlannerQuery): string {
  return `${weekendsOnly ? 'weekend ' : ''}${daylightOnly ? 'daylight ' : ''}`;
}

export function NoMatchState(props: NoMatchStateProps) {
  const { station, variant, query, nearestMatch, onChangeQuery } = props;
  const formatter = useStationFormatter(station);
  if (!nearestMatch) {
    return (
      <EmptyState
        icon="weather-night"
        title="No matching times"
        description={`There are no ${formatLimits(query)}hours in these days.`}
        action={{
          label: 'Search all hours',
          onPress: () => onChangeQuery({ daylightOnly: false, weekendsOnly: false }),
        }}
      />
    );
  }

  const { timeMs, value } = nearestMatch.extreme;
  const { unit, timeZone } = formatter;
  const subject = `${EXTREME_LABELS[query.comparison].toLowerCase()} ${formatLimits(query)}${station.type}`;
  // Two decimals, because 0.03 ft shown as 0.0 would appear to meet "below 0.0".
  const valueText = formatThreshold(station.type === 'tide' ? value : Math.abs(value), unit);
  const dateText = formatDate(getCalendarDate(timeMs, timeZone), 'weekdayMonthDay');
  const suggestion = formatCondition(nearestMatch.query, variant, formatter);
  return (
    <EmptyState
      icon="calendar-search"
      title="No matching times"
      description={`The ${subject} is ${valueText} ${unit}, on ${dateText} at ${formatter.formatTime(timeMs)}.`}
      action={{
        label: `Try ${suggestion.charAt(0).toLowerCase()}${suggestion.slice(1)}`,
        onPress: () => onChangeQuery(nearestMatch.query),
      }}
    />
  );
}
