import { View } from 'react-native';

import type { CursorStore } from '@/components/chart/cursorStore';
import { DayChart } from '@/components/chart/DayChart';
import { PredictionErrorState } from '@/components/station/PredictionErrorState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { hasPublishedCurve, type StationVariant } from '@/domain/station';
import { getDayRange, type CalendarDate, type TimeRange } from '@/domain/time';
import { isEstimated } from '@/domain/timeline';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import type { PredictionResult } from '@/hooks/usePredictions';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import { useStoredVariants } from '@/hooks/useStoredVariants';

import { EventTable } from './EventTable';

function DayCardSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading predictions">
      <Skeleton className="m-3.5 h-[152px]" />
      {[0, 1, 2, 3].map((rowIndex) => (
        <View
          key={rowIndex}
          className="h-11 flex-row items-center gap-8 border-t border-border px-3.5"
        >
          <Skeleton className="h-3.5 w-[74px]" />
          <Skeleton className="h-3.5 w-24" />
          <Skeleton className="ml-auto h-3.5 w-10" />
        </View>
      ))}
    </Card>
  );
}

interface DayCardProps extends StationVariant, PredictionResult {
  date: CalendarDate;
  cursorStore: CursorStore;
  highlight: TimeRange | null;
  onChangeVariant: (variant: string) => void;
}

/** The day's chart and table, or their loading or error state. */
export function DayCard({ state, retry, onChangeVariant, ...chartProps }: DayCardProps) {
  const { station, variant, date } = chartProps;
  const formatter = useStationFormatter(station);
  const isFavorite = useFavoriteVariant(station) !== null;
  const storedVariants = useStoredVariants(station);

  if (state.status === 'loading') return <DayCardSkeleton />;
  if (state.status === 'failed') {
    const savedVariant = storedVariants.includes(variant) ? undefined : storedVariants[0];
    return (
      <Card>
        <PredictionErrorState errorKind={state.errorKind} isFavorite={isFavorite} onRetry={retry}>
          {savedVariant !== undefined && (
            <Button
              label={`Show ${formatter.formatVariant(savedVariant)}, saved offline`}
              variant="plain"
              onPress={() => onChangeVariant(savedVariant)}
            />
          )}
        </PredictionErrorState>
      </Card>
    );
  }

  const { timeline, isCurvePending } = state;
  const isEstimate =
    !isCurvePending && isEstimated(timeline, getDayRange(date, formatter.timeZone));
  return (
    <Card>
      <DayChart {...chartProps} timeline={timeline} />
      {isEstimate && (
        <View className="flex-row items-center border-t border-border pl-3.5">
          <Text variant="caption" color="textSecondary" className="flex-1 py-1.5 pr-2">
            Estimated curve. The table is NOAA’s.
          </Text>
          {hasPublishedCurve(chartProps) && (
            <Button label="Load curve" variant="plain" isCompact onPress={retry} />
          )}
        </View>
      )}
      <EventTable station={station} date={date} timeline={timeline} />
    </Card>
  );
}
