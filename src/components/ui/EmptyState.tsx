import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  /** Secondary actions, below `action`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, action, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-7">
      <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-primary/5">
        <View className="h-[84px] w-[84px] items-center justify-center rounded-full bg-primary/10">
          <Icon name={icon} size={38} color="primary" />
        </View>
      </View>
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" className="text-center">
          {description}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 self-stretch" />}
      {children}
    </View>
  );
}
