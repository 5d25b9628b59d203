import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EVENT_LABELS } from '@/domain/conditions';
import type { StationFormatter } from '@/domain/stationFormatter';
import type { TimelineEvent } from '@/domain/timeline';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { FlowIcon, SlackIcon } from './FlowIcon';

const TIDE_ROW_WIDTH = 320;
const CURRENT_ROW_WIDTH = 385;

function EventIcon({ kind, value, directionDeg }: TimelineEvent) {
  if (kind === 'high') return <Icon name="arrow-collapse-up" size={18} color="tide" />;
  if (kind === 'low') return <Icon name="arrow-collapse-down" size={18} color="tide" />;
  return kind === 'slack' ? <SlackIcon /> : <FlowIcon value={value} directionDeg={directionDeg} />;
}

interface EventRowProps {
  event: TimelineEvent;
  /** A flood's or ebb's direction, or a slack's duration. */
  note: string | null;
  emphasis: 'past' | 'next' | 'normal';
  formatter: StationFormatter;
}

export function EventRow({ event, note, emphasis, formatter }: EventRowProps) {
  const { kind, timeMs, value } = event;
  const isStacked = useIsNarrowLayout(
    kind === 'high' || kind === 'low' ? TIDE_ROW_WIDTH : CURRENT_ROW_WIDTH,
  );
  const hasValue = kind !== 'slack';
  const color = emphasis === 'past' ? 'textSecondary' : 'text';
  const weight = emphasis === 'next' ? 'semibold' : 'medium';
  const spokenParts = [
    EVENT_LABELS[kind],
    formatter.formatZonedTime(timeMs),
    hasValue && formatter.formatValue(value),
    note,
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 border-t border-border px-3.5 py-1.5',
        emphasis === 'next' ? 'bg-primary/10' : 'bg-transparent',
      )}
    >
      <EventIcon {...event} />
      <View className={clsx('flex-1', !isStacked && 'flex-row items-center')}>
        <Text
          color={color}
          weight={emphasis === 'next' ? 'semibold' : 'regular'}
          className={clsx(!isStacked && 'min-w-[80px]')}
        >
          {EVENT_LABELS[kind]}
        </Text>
        <Text color={color} weight={weight}>
          {formatter.formatTime(timeMs)}{' '}
          <Text variant="caption" color={color}>
            {formatter.formatZone(timeMs)}
          </Text>
        </Text>
      </View>
      <View
        className={
          isStacked ? 'max-w-[50%] flex-col-reverse items-end' : 'flex-row items-center gap-2'
        }
      >
        {note !== null && (
          <Text variant="caption" color="textSecondary" className="text-right">
            {note}
          </Text>
        )}
        {hasValue && (
          <Text color={color} weight="semibold">
            {formatter.formatNumber(value)}{' '}
            <Text variant="caption" color={color}>
              {formatter.unit}
            </Text>
          </Text>
        )}
      </View>
    </View>
  );
}
