import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { HomeStationList } from '@/components/home/HomeStationList';
import { LocationFailureState } from '@/components/home/LocationFailureState';
import { NearbyControls } from '@/components/home/NearbyControls';
import { NearbySkeleton } from '@/components/home/NearbySkeleton';
import { OutOfRangeState } from '@/components/home/OutOfRangeState';
import { useStores } from '@/contexts/DependencyProvider';
import { findNearbyStations, formatOffset } from '@/domain/nearby';
import type { StationType } from '@/domain/station';
import { useNearbyOrigin } from '@/hooks/useNearbyOrigin';
import { useSetting } from '@/hooks/useSettings';

export function NearbyScreen() {
  const stores = useStores();
  const { refreshLocation, requestLocationOnce } = stores.location.getState();
  const { origin, searchOrigin, location } = useNearbyOrigin();
  const catalog = useStore(stores.catalog);
  const distanceUnit = useSetting('distanceUnit');
  const [stationType, setStationType] = useState<StationType | null>(null);

  useFocusEffect(useCallback(() => void requestLocationOnce(), [requestLocationOnce]));

  // The filter applies before the limit, so each chip lists the 20 closest of its type.
  const stations = useMemo(
    () =>
      stationType === null
        ? catalog.stations
        : catalog.stations.filter(({ type }) => type === stationType),
    [catalog, stationType],
  );
  const rows = useMemo(() => {
    if (!origin) return [];
    return findNearbyStations(stations, origin).map(({ item: station }) => ({
      station,
      detail: formatOffset(origin, station, distanceUnit),
    }));
  }, [stations, origin, distanceUnit]);

  function renderEmptyState() {
    if (origin) {
      return <OutOfRangeState origin={origin} stations={stations} stationType={stationType} />;
    }
    if (location.status === 'locating' || location.status === 'found') return <NearbySkeleton />;
    return <LocationFailureState failure={location.status} />;
  }

  const hasTypeFilter = origin
    ? rows.length > 0 || stationType !== null
    : location.status === 'locating';

  return (
    <HomeStationList
      // A new search starts at the top of the list.
      key={`${searchOrigin?.lat},${searchOrigin?.lon}`}
      label="Nearby stations"
      rows={rows}
      header={
        <NearbyControls
          searchOrigin={searchOrigin}
          hasTypeFilter={hasTypeFilter}
          stationType={stationType}
          onChangeStationType={setStationType}
        />
      }
      emptyState={renderEmptyState()}
      refresh={refreshLocation}
    />
  );
}
