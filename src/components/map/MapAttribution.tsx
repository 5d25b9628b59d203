import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function MapAttribution() {
  return (
    <View pointerEvents="none" className="shrink rounded-md bg-surface/80 px-1.5">
      <Text variant="chart" color="textSecondary">
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}
