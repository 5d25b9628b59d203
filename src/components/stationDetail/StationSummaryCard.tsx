import { clsx } from 'clsx';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CursorStore } from '@/components/chart/cursorStore';
import { BlurCard } from '@/components/ui/BlurCard';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Conditions } from '@/domain/conditions';
import { createReadout, type Readout } from '@/domain/readout';
import { findBin, STATION_TYPE_LABELS, type StationVariant } from '@/domain/station';
import type { StationFormatter } from '@/domain/stationFormatter';
import type { CalendarDate } from '@/domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHasLargeText } from '@/hooks/useIsNarrowLayout';
import type { PredictionState } from '@/hooks/usePredictions';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import type { PredictionErrorKind } from '@/services/predictionSource';

import { FlowIcon, SlackIcon } from './FlowIcon';

const MISSING_VALUE_TEXTS: Partial<Record<PredictionErrorKind, string>> = {
  offline: 'Offline',
  weakAndVariable: 'Weak and variable',
};

function TrendIcon({ trend, value, directionDeg }: Conditions) {
  if (trend === 'rising') return <Icon name="arrow-top-right" size={18} color="tide" />;
  if (trend === 'falling') return <Icon name="arrow-bottom-right" size={18} color="tide" />;
  return trend === 'slack' ? <SlackIcon /> : <FlowIcon value={value} directionDeg={directionDeg} />;
}

function ReadoutLines({ readout, formatter }: { readout: Readout; formatter: StationFormatter }) {
  const { value, headline, detail, conditions } = readout;
  return (
    <View
      accessible
      role="group"
      aria-label={`${conditions?.isEstimate ? 'About ' : ''}${formatter.formatValue(value)}. ${headline}. ${detail}`}
      className="items-center"
    >
      <View className="flex-row items-baseline gap-1.5">
        {conditions?.isEstimate && <Text variant="caption">about</Text>}
        <Text variant="display">{formatter.formatNumber(value)}</Text>
        <Text variant="section" weight="regular">
          {formatter.unit}
        </Text>
      </View>
      <View className="-mt-1.5 flex-row items-center gap-1.5">
        {conditions && <TrendIcon {...conditions} />}
        <Text variant="section" weight="medium" className="shrink text-center">
          {headline}
        </Text>
      </View>
      <Text className="text-center">{detail}</Text>
    </View>
  );
}

/** NOAA's names are a place and then its qualifiers: "Sawyer Key, outside, Cudjoe Channel". */
function StationName({ name }: { name: string }) {
  const [primaryName, ...qualifiers] = name.split(/, (?![^(]*\))/);
  return (
    <View accessible role="heading" aria-label={name}>
      <Text variant="section" className="text-center">
        {primaryName}
      </Text>
      {qualifiers.length > 0 && (
        <Text weight="medium" className="-mt-0.5 text-center">
          {qualifiers.join(', ')}
        </Text>
      )}
    </View>
  );
}

interface StationSummaryCardProps extends StationVariant {
  date: CalendarDate;
  state: PredictionState;
  cursorStore: CursorStore;
}

export function StationSummaryCard({
  station,
  variant,
  date,
  state,
  cursorStore,
}: StationSummaryCardProps) {
  const formatter = useStationFormatter(station);
  const hasLargeText = useHasLargeText();
  const nowMs = useCurrentTime();
  const cursorTimeMs = useStore(cursorStore, (cursor) => cursor.timeMs);
  const readout =
    state.status === 'loaded' &&
    createReadout({
      timeline: state.timeline,
      stationType: station.type,
      formatter,
      date,
      nowMs,
      cursorTimeMs,
    });

  const bin = findBin({ station, variant });
  const namesBin = bin !== undefined && (bin.depthFt !== null || station.bins.length > 1);
  const subtitleParts = [STATION_TYPE_LABELS[station.type], station.id];
  if (namesBin) subtitleParts.push(formatter.formatVariant(variant));

  return (
    <BlurCard
      className={clsx(
        'min-w-[248px] items-center self-center px-2.5 py-3',
        hasLargeText ? 'w-full' : 'w-[72%]',
      )}
    >
      <StationName name={station.name} />
      <Text variant="caption" className="text-center">
        {subtitleParts.join(' · ')}
      </Text>
      {/* A constant height keeps the date buttons below under the finger as the state changes. */}
      <View className="min-h-[114px] items-center justify-center gap-2.5">
        {readout && <ReadoutLines readout={readout} formatter={formatter} />}
        {state.status === 'loading' && (
          <>
            <Skeleton className="h-12 w-28" />
            <Skeleton className="h-4 w-24" />
            <Skeleton className="h-3 w-36" />
          </>
        )}
        {state.status !== 'loading' && !readout && (
          <Text variant="value" weight="light" className="text-center">
            {(state.status === 'failed' && MISSING_VALUE_TEXTS[state.errorKind]) || 'No prediction'}
          </Text>
        )}
      </View>
    </BlurCard>
  );
}
