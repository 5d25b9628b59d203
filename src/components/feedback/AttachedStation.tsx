import { View } from 'react-native';
import { useStore } from 'zustand';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';

export function AttachedStation({ stationId }: { stationId: string }) {
  const { catalog, feedbackDraft } = useStores();
  const station = useStore(catalog, ({ findStation }) => findStation(stationId));

  return (
    <View className="flex-row items-center gap-3 py-2 pl-4 pr-1">
      {station && <StationTypeBadge type={station.type} />}
      <View className="flex-1">
        {station && <Text weight="medium">{station.name}</Text>}
        <Text variant="caption" color="textSecondary">
          Station {stationId}
        </Text>
      </View>
      <IconButton
        icon="close"
        label="Remove station"
        variant="plain"
        color="textSecondary"
        onPress={feedbackDraft.detachStation}
      />
    </View>
  );
}
