import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import type { CursorStore } from '@/components/chart/cursorStore';
import { getErrorContent } from '@/components/station/PredictionErrorState';
import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getPredictionWindow } from '@/domain/predictions';
import type { Station } from '@/domain/station';
import { createDateRange, getDayRange, type CalendarDate } from '@/domain/time';
import { isEstimated } from '@/domain/timeline';
import { useToday } from '@/hooks/useCurrentTime';
import { useDisplayTimeZone } from '@/hooks/useDisplayTimeZone';
import { useOpenStationDay } from '@/hooks/useOpenStationDay';
import { usePredictions } from '@/hooks/usePredictions';
import { useRowVariant } from '@/hooks/useRowVariant';
import { useStationFormatter } from '@/hooks/useStationFormatter';

import { CHART_HEIGHT, ComparisonChart } from './ComparisonChart';
import { CursorReading } from './CursorReading';

interface ComparisonRowProps {
  station: Station;
  date: CalendarDate;
  axisTimeZone: string;
  chartWidth: number;
  cursorStore: CursorStore;
}

/** Loads its own predictions, so only the rows on screen read the cache or send requests. */
export function ComparisonRow(props: ComparisonRowProps) {
  const { station, date, axisTimeZone, chartWidth, cursorStore } = props;
  const variant = useRowVariant(station);
  const openStationDay = useOpenStationDay({ station, variant });
  const axisStation = useMemo(
    () => ({ ...station, timeZone: axisTimeZone }),
    [station, axisTimeZone],
  );
  const formatter = useStationFormatter(axisStation);
  const { state, retry } = usePredictions({
    station,
    variant,
    // The station screen's window, so that a step to the next date sends no request.
    dateRange: getPredictionWindow(date, useToday(useDisplayTimeZone(station))),
    requiredDateRange: createDateRange(date, 1),
    timeZone: axisTimeZone,
    includesCurve: true,
    priority: 'row',
  });
  const range = getDayRange(date, axisTimeZone);
  const timeline = state.status === 'loaded' ? state.timeline : null;

  return (
    <Card className="mx-4 mb-2">
      <Pressable
        role="button"
        onPress={() => openStationDay(date)}
        className="min-h-[59px] flex-row items-center gap-2.5 px-3 py-2 active:opacity-60"
      >
        <StationTypeBadge type={station.type} />
        <View className="flex-1">
          <Text weight="semibold">{station.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatter.formatVariant(variant)}
            {timeline && isEstimated(timeline, range) && ' · Estimated curve'}
          </Text>
        </View>
        {timeline && (
          <CursorReading
            timeline={timeline}
            stationType={station.type}
            formatter={formatter}
            cursorStore={cursorStore}
          />
        )}
      </Pressable>
      {timeline && (
        <ComparisonChart
          station={station}
          timeline={timeline}
          range={range}
          width={chartWidth}
          formatter={formatter}
          cursorStore={cursorStore}
        />
      )}
      {state.status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading predictions"
          style={{ height: CHART_HEIGHT }}
        >
          <Skeleton className="mx-3 mb-3 flex-1" />
        </View>
      )}
      {state.status === 'failed' && (
        <View className="min-h-11 flex-row items-center border-t border-border pl-3.5">
          <Text color="textSecondary" className="flex-1 py-2">
            {getErrorContent(state.errorKind, true).title}
          </Text>
          {state.errorKind !== 'weakAndVariable' && (
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${station.name}`}
              variant="plain"
              isCompact
              onPress={retry}
            />
          )}
        </View>
      )}
    </Card>
  );
}
