import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A radio or checkbox announces `isSelected`; a button opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** 36 pt high inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  leading,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl border px-3.5 py-1',
          isSelected ? 'border-text bg-text' : 'border-border bg-surface',
        )}
      >
        {leading}
        <Text weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
