import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: { className: 'text-[64px] leading-[74px]', weight: 'light', maxScale: 1.2 },
  brand: { className: 'text-[40px] leading-[56px]', weight: 'bold', maxScale: 1.2 },
  title: { className: 'text-[24px] leading-[34px]', weight: 'bold', maxScale: 1.5 },
  value: { className: 'text-[21px] leading-[30px]', weight: 'medium', maxScale: 1.6 },
  section: { className: 'text-[17px] leading-[25px]', weight: 'semibold', maxScale: 2 },
  rowTitle: { className: 'text-[15px] leading-[22px]', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-[14px] leading-[21px]', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-[12px] leading-[18px]', weight: 'regular', maxScale: 2 },
  chart: { className: 'text-[11px] leading-[16px]', weight: 'regular', maxScale: 1.2 },
} as const;

const WEIGHT_CLASSES = {
  light: 'font-light',
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textSecondary: 'text-text-secondary',
  background: 'text-background',
  primary: 'text-primary',
  tide: 'text-tide',
  current: 'text-current',
  flood: 'text-flood',
  ebb: 'text-ebb',
  slack: 'text-slack',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  onScene: 'text-on-scene',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function Text({ variant = 'body', weight, color = 'text', className, ...props }: TextProps) {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      className={clsx(
        defaults.className,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
