import { clsx } from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { MOON_PHASE_ICONS } from '@/components/station/moonPhaseIcons';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextColor } from '@/components/ui/Text';
import { EVENT_LABELS } from '@/domain/conditions';
import { describeDay } from '@/domain/daySummary';
import {
  getHighlightRule,
  HIGHLIGHT_LABELS,
  type MonthEvent,
  type MonthRow,
} from '@/domain/monthTable';
import { NO_EVENT_TEXTS } from '@/domain/share/dayText';
import type { StationVariant } from '@/domain/station';
import type { StationFormatter } from '@/domain/stationFormatter';
import { formatDayOffset, POLAR_TEXTS } from '@/domain/sunText';
import type { CalendarDate } from '@/domain/time';
import { formatDate, formatRelativeDate } from '@/domain/timeFormat';
import type { EventKind } from '@/domain/timeline';
import { useOpenStationDay } from '@/hooks/useOpenStationDay';
import { useStationFormatter } from '@/hooks/useStationFormatter';

const EVENT_COLORS: Record<EventKind, TextColor> = {
  high: 'tide',
  low: 'textSecondary',
  slack: 'textSecondary',
  maxFlood: 'flood',
  minFlood: 'flood',
  maxEbb: 'ebb',
  minEbb: 'ebb',
};

function EventCell({ event, formatter }: { event: MonthEvent; formatter: StationFormatter }) {
  const { kind, timeMs, value, isHighlighted } = event;
  const hasLargeText = useWindowDimensions().fontScale > 1.1;
  return (
    <View
      className={clsx(
        'items-center rounded-xl border py-1',
        hasLargeText ? 'w-1/2' : 'w-1/4',
        isHighlighted ? 'border-warning bg-warning/10' : 'border-transparent bg-transparent',
      )}
    >
      <Text variant="caption" color={EVENT_COLORS[kind]}>
        {EVENT_LABELS[kind]}
      </Text>
      <Text variant="caption" weight="medium">
        {formatter.formatTime(timeMs)}
      </Text>
      {kind !== 'slack' && (
        <Text weight="semibold" color={isHighlighted ? 'warning' : 'text'}>
          {formatter.formatValue(value)}
        </Text>
      )}
    </View>
  );
}

interface SunEntry {
  icon: IconName;
  text: string;
  spokenText: string;
}

function listSunEntries({ date, sunTimes }: MonthRow, formatter: StationFormatter): SunEntry[] {
  const { polarState, sunriseMs, sunsetMs } = sunTimes;
  if (polarState) {
    const text = POLAR_TEXTS[polarState];
    return [{ icon: 'weather-sunset', text, spokenText: text }];
  }

  function createEntries(icon: IconName, name: string, timeMs: number | null): SunEntry[] {
    if (timeMs === null) return [];
    const dayOffset = formatDayOffset(timeMs, date, formatter.timeZone);
    const text = `${formatter.formatTime(timeMs)}${dayOffset === null ? '' : ` ${dayOffset}`}`;
    return [{ icon, text, spokenText: `${name} ${text}` }];
  }
  return [
    ...createEntries('weather-sunset-up', 'Sunrise', sunriseMs),
    ...createEntries('weather-sunset-down', 'Sunset', sunsetMs),
  ];
}

interface MonthDayRowProps extends StationVariant {
  row: MonthRow;
  today: CalendarDate;
}

export function MonthDayRow({ station, variant, row, today }: MonthDayRowProps) {
  const formatter = useStationFormatter(station);
  const openStationDay = useOpenStationDay({ station, variant });
  const { date, events, moonPhase } = row;
  const dateText =
    date === today ? formatRelativeDate(date, today) : formatDate(date, 'weekdayMonthDay');
  const sunEntries = listSunEntries(row, formatter);
  const highlightLabel = HIGHLIGHT_LABELS[getHighlightRule({ station, variant })];
  const spokenParts = [
    `${dateText}.`,
    events.some((event) => event.isHighlighted) && `${highlightLabel}.`,
    describeDay(events, formatter),
    ...sunEntries.map(({ spokenText }) => `${spokenText}.`),
    `${moonPhase.name}.`,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(' ')}
      onPress={() => openStationDay(date)}
      className="gap-1 px-2 py-2 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center gap-x-2.5 px-1.5">
        <Text weight="semibold" color={date === today ? 'primary' : 'text'} className="grow">
          {dateText}
        </Text>
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          {sunEntries.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-1">
              <Icon name={icon} size={14} color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                {text}
              </Text>
            </View>
          ))}
          <Icon name={MOON_PHASE_ICONS[moonPhase.name]} size={16} color="textSecondary" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        {events.map((event) => (
          <EventCell key={`${event.timeMs}${event.kind}`} event={event} formatter={formatter} />
        ))}
        {events.length === 0 && (
          <Text variant="caption" color="textSecondary" className="px-1.5">
            {NO_EVENT_TEXTS[station.type]}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
