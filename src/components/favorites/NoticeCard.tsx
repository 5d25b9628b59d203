import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface NoticeCardProps {
  title: string;
  description: string;
  action: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** A problem with the favorites list that stays until the user acts on it. */
export function NoticeCard({ title, description, action }: NoticeCardProps) {
  return (
    <Card className="flex-row items-center gap-3 py-3 pl-3.5 pr-1">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-warning/15">
        <Icon name="alert-outline" color="warning" />
      </View>
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Button {...action} variant="plain" isCompact />
    </Card>
  );
}
