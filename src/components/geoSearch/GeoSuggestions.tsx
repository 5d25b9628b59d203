import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const EXAMPLE_QUERIES = [
  'Annapolis',
  'Cape Cod',
  'Key West',
  'Puget Sound',
  'San Francisco',
  'Honolulu',
];

/** Shown before the user types. Fits above the keyboard of a small phone. */
export function GeoSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-2 px-5 pt-3"
    >
      <Text weight="medium" color="textSecondary">
        Try a town, a waterbody or a station
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {EXAMPLE_QUERIES.map((query) => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </View>
      <View className="mt-2 flex-row items-center gap-2">
        <Icon name="cloud-off-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" className="flex-1">
          Search works without a signal.
        </Text>
      </View>
    </ScrollView>
  );
}
