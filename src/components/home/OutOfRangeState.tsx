import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Coordinates } from '@/domain/geo';
import {
  findClosestStation,
  formatNameWithState,
  formatOffset,
  NEARBY_LIMITS,
} from '@/domain/nearby';
import type { Station, StationType } from '@/domain/station';
import { formatDistance } from '@/domain/units';
import { useSetting } from '@/hooks/useSettings';

import { useHomeContext } from './HomeContext';

interface OutOfRangeStateProps {
  origin: Coordinates;
  /** The catalog's stations of `stationType`, or all of them when it is null. */
  stations: readonly Station[];
  stationType: StationType | null;
}

export function OutOfRangeState({ origin, stations, stationType }: OutOfRangeStateProps) {
  const navigation = useNavigation();
  const { openGeoSearch } = useHomeContext();
  const distanceUnit = useSetting('distanceUnit');
  const closestStation = useMemo(() => findClosestStation(stations, origin), [stations, origin]);
  const noun = stationType === null ? 'stations' : `${stationType} stations`;

  return (
    <EmptyState
      icon="map-marker-distance"
      title={`No ${noun} within ${formatDistance(NEARBY_LIMITS.radiusNmi, distanceUnit)}`}
      action={{ label: 'Search a place', onPress: openGeoSearch }}
    >
      {closestStation && (
        <Card className="mt-1 self-stretch">
          <LinkRow
            title={formatNameWithState(closestStation)}
            subtitle={`Closest · ${formatOffset(origin, closestStation, distanceUnit)}`}
            leading={<StationTypeBadge type={closestStation.type} />}
            onPress={() => navigation.navigate('StationDetail', { stationId: closestStation.id })}
          />
        </Card>
      )}
    </EmptyState>
  );
}
