import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import type { ColorToken } from '@/theme/palettes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Clockwise. */
  rotationDeg?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text', rotationDeg }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={
        rotationDeg === undefined ? undefined : { transform: [{ rotate: `${rotationDeg}deg` }] }
      }
    />
  );
}
