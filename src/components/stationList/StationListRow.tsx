import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { LinkRow } from '@/components/ui/LinkRow';
import { STATION_TYPE_LABELS, type Station } from '@/domain/station';

interface StationListRowProps {
  station: Station;
  /** The first and last rows of a section round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

function formatSubtitle({ id, waterbodyName, state }: Station): string {
  const location = [waterbodyName, state].filter(Boolean).join(', ');
  return location === '' ? id : `${id} · ${location}`;
}

export const StationListRow = memo(function StationListRow({
  station,
  isFirst,
  isLast,
}: StationListRowProps) {
  const navigation = useNavigation();
  const subtitle = formatSubtitle(station);

  function openStation(): void {
    Keyboard.dismiss();
    navigation.navigate('StationDetail', { stationId: station.id });
  }

  return (
    <View
      className={clsx(
        'border-x border-b border-border bg-surface',
        isFirst ? 'rounded-t-card border-t' : 'rounded-t-none border-t-0',
        isLast ? 'rounded-b-card' : 'rounded-b-none',
      )}
    >
      <LinkRow
        title={station.name}
        subtitle={subtitle}
        accessibilityLabel={`${station.name}, ${STATION_TYPE_LABELS[station.type]} station ${subtitle}`}
        leading={<StationTypeBadge type={station.type} />}
        onPress={openStation}
      />
    </View>
  );
});
