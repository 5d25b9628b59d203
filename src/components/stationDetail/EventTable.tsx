import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { findSlackInterval, SLACK_THRESHOLD_KN } from '@/domain/intervals';
import { formatThreshold } from '@/domain/planner/threshold';
import { NO_EVENT_TEXTS } from '@/domain/share/dayText';
import type { Station } from '@/domain/station';
import { containsTime, getDayRange, type CalendarDate } from '@/domain/time';
import { formatDuration } from '@/domain/timeFormat';
import { findNextEvent, listEvents, type Timeline, type TimelineEvent } from '@/domain/timeline';
import { formatTrueDirection } from '@/domain/units';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStationFormatter } from '@/hooks/useStationFormatter';

import { EventRow } from './EventRow';

interface EventTableProps {
  station: Station;
  date: CalendarDate;
  timeline: Timeline;
}

export function EventTable({ station, date, timeline }: EventTableProps) {
  const formatter = useStationFormatter(station);
  const nowMs = useCurrentTime();
  const dayRange = getDayRange(date, formatter.timeZone);
  const events = listEvents(timeline, dayRange);

  function getEmphasis(event: TimelineEvent) {
    if (!containsTime(dayRange, nowMs)) return 'normal';
    if (event.timeMs <= nowMs) return 'past';
    return event === findNextEvent(timeline, nowMs) ? 'next' : 'normal';
  }

  function getNote({ kind, timeMs, directionDeg }: TimelineEvent): string | null {
    if (kind !== 'slack') return directionDeg === null ? null : formatTrueDirection(directionDeg);
    const interval = findSlackInterval(timeline, timeMs);
    if (!interval) return null;
    return `${formatDuration(interval.endMs - interval.startMs)} < ${formatThreshold(SLACK_THRESHOLD_KN, formatter.unit)} ${formatter.unit}`;
  }

  if (events.length === 0) {
    return (
      <Text color="textSecondary" className="border-t border-border p-4 text-center">
        {NO_EVENT_TEXTS[station.type]}
      </Text>
    );
  }
  return (
    <View role="list" aria-label={station.type === 'tide' ? 'Tide table' : 'Current table'}>
      {events.map((event) => (
        <EventRow
          key={`${event.timeMs}${event.kind}`}
          event={event}
          note={getNote(event)}
          emphasis={getEmphasis(event)}
          formatter={formatter}
        />
      ))}
    </View>
  );
}
