import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import type { StationType } from '@/domain/station';
import type { SearchOrigin } from '@/stores/searchOriginStore';

const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'tide', label: 'Tides' },
  { value: 'current', label: 'Currents' },
] as const;

function SearchOriginBanner({ name }: { name: string }) {
  const { searchOrigin, location } = useStores();

  function returnToDevicePosition(): void {
    searchOrigin.setState({ searchOrigin: null });
    void location.getState().requestLocation();
  }

  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-between rounded-card bg-primary/10">
      <View className="max-w-full py-2 pl-4">
        <Text variant="caption" color="textSecondary">
          Distances from
        </Text>
        <Text weight="semibold">{name}</Text>
      </View>
      <Button
        label="Use my location"
        icon="near-me"
        variant="plain"
        isCompact
        onPress={returnToDevicePosition}
      />
    </View>
  );
}

interface NearbyControlsProps {
  searchOrigin: SearchOrigin | null;
  hasTypeFilter: boolean;
  stationType: StationType | null;
  onChangeStationType: (stationType: StationType | null) => void;
}

export function NearbyControls({
  searchOrigin,
  hasTypeFilter,
  stationType,
  onChangeStationType,
}: NearbyControlsProps) {
  return (
    <View className="-mb-1 gap-1.5">
      {searchOrigin && <SearchOriginBanner name={searchOrigin.name} />}
      {hasTypeFilter && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {TYPE_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              accessibilityLabel={`Station type: ${label}`}
              isSelected={value === stationType}
              onPress={() => onChangeStationType(value)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
