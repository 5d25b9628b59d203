import { clsx } from 'clsx';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { getDayExtremes } from '@/domain/daySummary';
import type { ValueBounds } from '@/domain/intervals';
import { getPredictionWindow, PREDICTION_WINDOW_DAYS } from '@/domain/predictions';
import type { Station, StationType } from '@/domain/station';
import {
  containsDate,
  countDaysBetween,
  getDayRange,
  listDates,
  type CalendarDate,
} from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useToday } from '@/hooks/useCurrentTime';
import type { LoadedPredictions } from '@/hooks/usePredictions';
import { useStationFormatter } from '@/hooks/useStationFormatter';

const CARD_WIDTH = 68;
const CARD_GAP = 8;
const BAR_HEIGHT = 46;
const MAX_FONT_SCALE = 1.2;

const EXTREME_NAMES = {
  tide: { max: 'highest', min: 'lowest', both: 'highest and lowest' },
  current: { max: 'strongest flood', min: 'strongest ebb', both: 'strongest flood and ebb' },
};

interface RangeBarProps {
  stationType: StationType;
  extremes: ValueBounds | null;
  getY: (value: number) => number;
}

function RangeBar({ stationType, extremes, getY }: RangeBarProps) {
  function renderSegment(max: number, min: number, className: string) {
    const style = { top: getY(max), height: Math.max(3, getY(min) - getY(max)) };
    return <View className={clsx('absolute w-1.5', className)} style={style} />;
  }
  return (
    <View className="my-1 w-1.5 rounded-full bg-text/5" style={{ height: BAR_HEIGHT }}>
      {extremes &&
        stationType === 'tide' &&
        renderSegment(extremes.max, extremes.min, 'rounded-full bg-tide')}
      {extremes && stationType === 'current' && (
        <>
          {extremes.max > 0 && renderSegment(extremes.max, 0, 'rounded-t-full bg-flood')}
          {extremes.min < 0 && renderSegment(0, extremes.min, 'rounded-b-full bg-ebb')}
        </>
      )}
    </View>
  );
}

interface DayStripProps {
  station: Station;
  date: CalendarDate;
  predictions: LoadedPredictions;
  onChangeDate: (date: CalendarDate) => void;
}

export function DayStrip({ station, date, predictions, onChangeDate }: DayStripProps) {
  const formatter = useStationFormatter(station);
  const today = useToday(formatter.timeZone);
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);

  const dateRange = getPredictionWindow(date, today);
  const selectedIndex = countDaysBetween(dateRange.fromDate, date);
  useEffect(() => {
    const x = selectedIndex * (CARD_WIDTH + CARD_GAP) - (windowWidth - CARD_WIDTH) / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [selectedIndex, windowWidth]);

  const days = listDates(dateRange).map((dayDate) => {
    const extremes = containsDate(predictions.dateRange, dayDate)
      ? getDayExtremes(predictions.timeline, getDayRange(dayDate, formatter.timeZone))
      : null;
    // On a day without an ebb or a flood, that speed is zero and not the other's minimum.
    const speeds = extremes && { min: Math.min(0, extremes.min), max: Math.max(0, extremes.max) };
    return { dayDate, extremes: station.type === 'tide' ? extremes : speeds };
  });
  const [min = 0, max = 0] = extent(
    days.flatMap(({ extremes }) => (extremes ? [extremes.min, extremes.max] : [])),
  );
  const getY = scaleLinear([min, max], [BAR_HEIGHT, 0]);
  const names = EXTREME_NAMES[station.type];

  return (
    <>
      <SectionTitle>
        {dateRange.fromDate === today
          ? `Next ${PREDICTION_WINDOW_DAYS} days`
          : `${formatDate(dateRange.fromDate, 'monthDay')} – ${formatDate(dateRange.toDate, 'monthDay')}`}
      </SectionTitle>
      <Text variant="caption" color="textSecondary" className="-mt-3 px-1">
        Each day’s {names.both}, in {formatter.unit}
      </Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {days.map(({ dayDate, extremes }) => {
          const valuesText = extremes
            ? `${names.max} ${formatter.formatValue(extremes.max)}, ${names.min} ${formatter.formatValue(extremes.min)}`
            : 'not loaded';
          return (
            <Pressable
              key={dayDate}
              role="button"
              aria-label={`${formatDate(dayDate, 'weekdayMonthDay')}, ${valuesText}${dayDate === date ? ', selected' : ''}`}
              onPress={() => onChangeDate(dayDate)}
              style={{ width: CARD_WIDTH }}
              className={clsx(
                'items-center rounded-2xl border py-2.5 active:opacity-60',
                dayDate === date ? 'border-primary bg-primary/10' : 'border-border bg-surface',
              )}
            >
              <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {dayDate === today ? 'Today' : formatDate(dayDate, 'weekday')}
              </Text>
              <Text variant="chart" color="textSecondary" className="mb-1.5">
                {formatDate(dayDate, 'monthDay')}
              </Text>
              <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {extremes ? formatter.formatNumber(extremes.max) : '—'}
              </Text>
              <RangeBar stationType={station.type} extremes={extremes} getY={getY} />
              <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {extremes ? formatter.formatNumber(extremes.min) : '—'}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </>
  );
}
