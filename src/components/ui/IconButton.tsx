import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  outlined: { className: 'border border-border bg-surface', color: 'text' },
  /** For a button that lies on the scene. */
  overlay: { className: 'border border-on-scene/30 bg-scrim/60', color: 'onScene' },
  plain: { className: '', color: 'text' },
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        isDisabled && 'opacity-40',
        VARIANTS[variant].className,
      )}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
