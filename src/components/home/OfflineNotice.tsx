import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function OfflineNotice() {
  return (
    <View className="mt-2.5 flex-row items-center gap-3 rounded-2xl bg-surface-raised px-4 py-2.5">
      <Icon name="cloud-off-outline" color="warning" />
      <Text variant="caption" weight="medium" className="flex-1">
        You’re offline. Only favorites are saved.
      </Text>
    </View>
  );
}
