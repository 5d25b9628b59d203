import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  /** An Icon or a StationTypeBadge. */
  leading: ReactNode;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function LinkRow({ title, subtitle, leading, onPress, accessibilityLabel }: LinkRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={onPress}
      className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
    >
      <View className="w-9 items-center">{leading}</View>
      <View className="flex-1">
        <Text variant="rowTitle" weight="medium">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Pressable>
  );
}
