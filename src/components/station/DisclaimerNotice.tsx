import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const NOTICES = [
  {
    icon: 'compass-off-outline',
    title: 'Not for primary navigation',
    text: 'Check official charts, publications and local knowledge.',
  },
  {
    icon: 'waves',
    title: 'For information and planning only',
    text: 'Predictions are not guaranteed. Wind and rain change the water.',
  },
  {
    icon: 'flag-outline',
    title: 'Independent and free',
    text: 'Uses public NOAA data. Not an official government product.',
  },
] as const;

export function DisclaimerNotice() {
  return (
    <ListCard>
      {NOTICES.map(({ icon, title, text }) => (
        <View key={title} accessible className="flex-row items-center gap-3.5 px-4 py-3.5">
          <Icon name={icon} size={26} color="warning" />
          <View className="flex-1">
            <Text variant="rowTitle">{title}</Text>
            <Text color="textSecondary">{text}</Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}
