import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'background' },
  outlined: { className: 'border border-border bg-surface', color: 'text' },
  plain: { className: '', color: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 pt high in place of 52. */
  isCompact?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  icon,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-60',
        isCompact ? 'min-h-11 px-4' : 'min-h-[52px] px-6',
        isDisabled && 'opacity-50',
        variantClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'rowTitle'}
        weight={variant === 'primary' ? 'semibold' : 'medium'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
