import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

import { StationMap } from '@/components/map/StationMap';
import { useUserPosition } from '@/components/map/useUserPosition';
import { useStores } from '@/contexts/DependencyProvider';
import { useLocationTracking } from '@/hooks/useLocationTracking';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { MainTabParamList } from '@/navigators/routes';
import { createMapStore } from '@/stores/mapStore';

export function MapScreen({ navigation, route }: BottomTabScreenProps<MainTabParamList, 'Map'>) {
  const { catalog, location } = useStores();
  const showSnackbar = useSnackbar();
  const [store] = useState(() => createMapStore({ catalog, location }));
  const stationId = route.params?.stationId;

  useEffect(() => {
    if (stationId === undefined) return;
    const station = catalog.getState().findStation(stationId);
    if (station) store.getState().showStation(station);
    else showSnackbar({ text: 'That station is not in the catalog.' });
    // Clearing the parameter lets a later link to the same station move the map again.
    navigation.setParams({ stationId: undefined });
  }, [stationId, catalog, store, navigation, showSnackbar]);

  useLocationTracking();
  const userPosition = useUserPosition();
  useEffect(() => {
    if (userPosition) store.getState().followPosition(userPosition);
  }, [userPosition, store]);

  return <StationMap store={store} />;
}
