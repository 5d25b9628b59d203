import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILL_CLASSES = {
  primary: 'bg-primary/10',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
  error: 'bg-error/10',
  textSecondary: 'bg-text-secondary/10',
};

export interface BadgeProps {
  label: string;
  icon: IconName;
  color: keyof typeof FILL_CLASSES;
}

export function Badge({ label, icon, color }: BadgeProps) {
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full px-2 py-0.5', FILL_CLASSES[color])}
    >
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {label}
      </Text>
    </View>
  );
}
