import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeProvider';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { playSelectionHaptic } from '@/services/haptics';
import { PALETTES, type ThemeName } from '@/theme/palettes';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'nightRed', label: 'Night red' },
] as const;

const CURVE_PATH = 'M-4 40C8 40 12 20 25 20S44 44 56 44S72 26 88 26';

function ThemePreview({ theme }: { theme: Settings['theme'] }) {
  const { name: activeThemeName, colors } = useTheme();

  /** Night red shows the other themes as shades of red. */
  function getPreviewColors(themeName: ThemeName) {
    if (activeThemeName !== 'nightRed') {
      return { fill: PALETTES[themeName].surface, stroke: PALETTES[themeName].tide };
    }
    const fills = { light: colors.border, dark: colors.surfaceRaised, nightRed: colors.background };
    return { fill: fills[themeName], stroke: colors.tide };
  }

  const { fill, stroke } = getPreviewColors(theme === 'system' ? 'light' : theme);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 84 60" preserveAspectRatio="none">
      <Rect width={84} height={60} fill={fill} />
      {theme === 'system' && <Path d="M54 0H84V60H30Z" fill={getPreviewColors('dark').fill} />}
      <Path d={`${CURVE_PATH}V60H-4Z`} fill={stroke} opacity={0.18} />
      <Path d={CURVE_PATH} fill="none" stroke={stroke} strokeWidth={2.5} />
    </Svg>
  );
}

export function ThemePicker() {
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();

  return (
    <View role="radiogroup" className="flex-row gap-2">
      {THEME_OPTIONS.map(({ value, label }) => {
        const isSelected = value === selectedTheme;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={`Theme: ${label}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              updateSettings({ theme: value });
            }}
            className="flex-1 gap-1.5 active:opacity-60"
          >
            <View aria-hidden className="h-[60px] overflow-hidden rounded-2xl">
              <ThemePreview theme={value} />
              <View
                className={clsx(
                  'absolute inset-0 items-end rounded-2xl p-1',
                  isSelected ? 'border-2 border-primary' : 'border border-border',
                )}
              >
                {isSelected && (
                  <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-primary">
                    <Icon name="check-bold" size={12} color="background" />
                  </View>
                )}
              </View>
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
