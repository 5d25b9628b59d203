import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { StationMap } from '@/components/map/StationMap';
import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { MainTabParamList } from '@/navigators/routes';
import { createMapStore } from '@/stores/mapStore';

export function MapScreen({ navigation, route }: BottomTabScreenProps<MainTabParamList, 'Map'>) {
  const { locationProvider } = useDependencies();
  const { catalog } = useStores();
  const showSnackbar = useSnackbar();
  const [store] = useState(() => createMapStore({ catalog, locationProvider }));
  const stationId = route.params?.stationId;

  useEffect(() => {
    if (stationId === undefined) return;
    const station = catalog.getState().findStation(stationId);
    if (station) store.getState().showStation(station);
    else showSnackbar({ text: 'That station is not in the catalog.' });
    // Clearing the parameter lets a later link to the same station move the map again.
    navigation.setParams({ stationId: undefined });
  }, [stationId, catalog, store, navigation, showSnackbar]);

  useFocusEffect(useCallback(() => void store.getState().refreshUserPosition(), [store]));

  return <StationMap store={store} />;
}
