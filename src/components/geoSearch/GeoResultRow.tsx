import { View } from 'react-native';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import type { GeoSearchResult } from '@/domain/search/geoSearch';
import { getStateName } from '@/domain/stateNames';
import { STATION_TYPE_LABELS } from '@/domain/station';

function formatSubtitle({ kind, state, station }: GeoSearchResult): string {
  return [
    kind === 'waterbody' && 'Waterbody',
    station && `${STATION_TYPE_LABELS[station.type]} station ${station.id}`,
    state && getStateName(state),
  ]
    .filter(Boolean)
    .join(' · ');
}

function ResultBadge({ kind, station }: GeoSearchResult) {
  if (station) return <StationTypeBadge type={station.type} />;
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-raised">
      <Icon name={kind === 'town' ? 'map-marker-outline' : 'sail-boat'} />
    </View>
  );
}

interface GeoResultRowProps {
  result: GeoSearchResult;
  onPress: () => void;
}

export function GeoResultRow({ result, onPress }: GeoResultRowProps) {
  return (
    <View className="px-1.5">
      <LinkRow
        title={result.name}
        subtitle={formatSubtitle(result)}
        leading={<ResultBadge {...result} />}
        onPress={onPress}
      />
    </View>
  );
}
