import { clsx } from 'clsx';
import { View } from 'react-native';

import { MOON_PHASE_ICONS } from '@/components/station/moonPhaseIcons';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getMoonPhase, getSunTimes } from '@/domain/astronomy';
import { getDayExtremes } from '@/domain/daySummary';
import type { Station } from '@/domain/station';
import { formatDayOffset, POLAR_TEXTS } from '@/domain/sunText';
import { getDayRange, type CalendarDate } from '@/domain/time';
import type { Timeline } from '@/domain/timeline';
import { useHasLargeText } from '@/hooks/useIsNarrowLayout';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface TileProps {
  icon: IconName;
  title: string;
  value: string;
  /** Qualifies `value` in smaller text. */
  suffix?: string;
  caption: string;
}

function Tile({ icon, title, value, suffix, caption }: TileProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${[value, suffix].filter(Boolean).join(' ')}. ${caption}`}
      className={clsx('gap-0.5 px-3.5 py-3', hasLargeText ? 'w-full' : 'flex-1')}
    >
      <View className="mb-1 flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" className="shrink">
          {title}
        </Text>
      </View>
      <Text variant="value">
        {value}
        {suffix !== undefined && <Text variant="caption"> {suffix}</Text>}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

interface DayTilesProps {
  station: Station;
  date: CalendarDate;
}

function SunTiles({ station, date }: DayTilesProps) {
  const formatter = useStationFormatter(station);
  const { firstLightMs, sunriseMs, sunsetMs, lastLightMs, polarState } = getSunTimes(station, date);

  function formatSunEvent(timeMs: number | null): Pick<TileProps, 'value' | 'suffix'> {
    if (timeMs === null) return { value: 'None' };
    const suffix =
      formatDayOffset(timeMs, date, formatter.timeZone) ?? formatter.formatZone(timeMs);
    return { value: formatter.formatTime(timeMs), suffix };
  }

  function formatTwilight(label: string, timeMs: number | null): string {
    if (timeMs !== null) return `${label} ${formatter.formatTime(timeMs)}`;
    return polarState === 'night' ? 'No twilight' : 'Light all night';
  }

  const firstLightText = formatTwilight('First light', firstLightMs);
  const lastLightText = formatTwilight('Last light', lastLightMs);
  if (polarState) {
    const caption = firstLightMs === null ? firstLightText : `${firstLightText} · ${lastLightText}`;
    return (
      <Tile icon="weather-sunset" title="Sun" value={POLAR_TEXTS[polarState]} caption={caption} />
    );
  }
  return (
    <>
      <Tile
        icon="weather-sunset-up"
        title="Sunrise"
        {...formatSunEvent(sunriseMs)}
        caption={firstLightText}
      />
      <Tile
        icon="weather-sunset-down"
        title="Sunset"
        {...formatSunEvent(sunsetMs)}
        caption={lastLightText}
      />
    </>
  );
}

interface ConditionTilesProps extends DayTilesProps {
  timeline: Timeline | null;
}

export function ConditionTiles({ station, date, timeline }: ConditionTilesProps) {
  const formatter = useStationFormatter(station);
  const moon = getMoonPhase(date, formatter.timeZone);
  const extremes = timeline && getDayExtremes(timeline, getDayRange(date, formatter.timeZone));

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <SunTiles station={station} date={date} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Tile
          icon={MOON_PHASE_ICONS[moon.name]}
          title="Moon"
          value={`${Math.round(moon.illuminatedFraction * 100)}%`}
          caption={moon.name}
        />
        {station.type === 'tide' ? (
          <Tile
            icon="arrow-expand-vertical"
            title="Range"
            value={extremes ? formatter.formatValue(extremes.max - extremes.min) : '—'}
            caption="Highest to lowest"
          />
        ) : (
          <Tile
            icon="speedometer"
            title="Strongest"
            value={extremes ? formatter.formatValue(Math.max(extremes.max, -extremes.min)) : '—'}
            caption={
              extremes
                ? extremes.max >= -extremes.min
                  ? 'On the flood'
                  : 'On the ebb'
                : 'Flood or ebb'
            }
          />
        )}
      </View>
    </>
  );
}
