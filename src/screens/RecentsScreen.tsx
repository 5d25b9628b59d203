import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { HomeStationList } from '@/components/home/HomeStationList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { formatElapsedTime } from '@/domain/elapsedTime';
import { formatCount } from '@/domain/units';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSnackbar } from '@/hooks/useSnackbar';

export function RecentsScreen() {
  const navigation = useNavigation();
  const stores = useStores();
  const { recents } = useStore(stores.recents);
  const { findStation } = useStore(stores.catalog);
  const nowMs = useCurrentTime();
  const showSnackbar = useSnackbar();

  const rows = recents.flatMap(({ stationId, viewedAt }) => {
    const station = findStation(stationId);
    return station ? { station, detail: formatElapsedTime(nowMs - Date.parse(viewedAt)) } : [];
  });

  function clearRecents(): void {
    stores.recents.clearRecents();
    showSnackbar({
      text: 'Recent stations cleared',
      action: { label: 'Undo', onPress: () => stores.recents.restoreRecents(recents) },
    });
  }

  const header = (
    <View className="flex-row items-center justify-between gap-3 pt-0.5">
      <Text color="textSecondary" className="shrink pl-1">
        {formatCount(rows.length, 'recent station')}
      </Text>
      <Button label="Clear" icon="broom" variant="outlined" isCompact onPress={clearRecents} />
    </View>
  );

  return (
    <HomeStationList
      label="Recent stations"
      rows={rows}
      header={rows.length > 0 ? header : null}
      emptyState={
        <EmptyState
          icon="history"
          title="No recent stations"
          description="The last 30 stations that you open appear here."
          action={{
            label: 'Browse stations',
            onPress: () => navigation.navigate('Main', { screen: 'Stations' }),
          }}
        />
      }
    />
  );
}
