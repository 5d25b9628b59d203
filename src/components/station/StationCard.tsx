import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type PressableProps } from 'react-native';

import { Sparkline } from '@/components/chart/Sparkline';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TREND_LABELS } from '@/domain/conditions';
import { STATION_TYPE_LABELS, type StationVariant } from '@/domain/station';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import { useUpcomingPredictions } from '@/hooks/useUpcomingPredictions';

import { StationTypeBadge } from './StationTypeBadge';

type InteractionProps = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface StationCardProps extends StationVariant, InteractionProps {
  subtitle: string;
  /** At the right of the name. Not interactive. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

function keepUnitWithNumber(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00A0');
}

/** A station with its trend, next event and a small curve, which it loads itself. */
export function StationCard({
  station,
  variant,
  subtitle,
  trailing,
  footer,
  ...interactionProps
}: StationCardProps) {
  const formatter = useStationFormatter(station);
  const { state, nowMs, conditions, nextEventText } = useUpcomingPredictions({ station, variant });
  const sparklineWidth = useWindowDimensions().width < 360 ? 64 : 96;

  return (
    <Card>
      {/* Without an explicit label, a screen reader reads every text inside, the footer included. */}
      <Pressable
        role="button"
        className="gap-1.5 px-3.5 py-3 active:opacity-60"
        {...interactionProps}
      >
        <View className="flex-row items-center gap-3">
          <View
            collapsable={false}
            role="img"
            aria-label={`${STATION_TYPE_LABELS[station.type]} station`}
          >
            <StationTypeBadge type={station.type} />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle">{station.name}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {trailing}
        </View>
        <View className="min-h-11 flex-row items-center gap-2">
          {state.status === 'loading' ? (
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-20" />
              <Skeleton className="h-3.5 w-44" />
            </View>
          ) : (
            <View className="flex-1">
              {conditions && (
                <Text variant="caption" color="textSecondary">
                  {TREND_LABELS[conditions.trend]}
                  {!conditions.isEstimate &&
                    conditions.trend !== 'slack' &&
                    ` · ${formatter.formatValue(conditions.value)} now`}
                </Text>
              )}
              {state.status === 'failed' && state.errorKind !== 'weakAndVariable' && (
                <Text variant="caption" color="textSecondary">
                  Next event unavailable
                </Text>
              )}
              <Text weight="medium">{keepUnitWithNumber(nextEventText)}</Text>
            </View>
          )}
          {state.status === 'loaded' && (
            <Sparkline
              timeline={state.timeline}
              stationType={station.type}
              nowMs={nowMs}
              width={sparklineWidth}
            />
          )}
        </View>
        {footer}
      </Pressable>
    </Card>
  );
}
