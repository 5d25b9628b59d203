import { useEffect } from 'react';
import type { ColorSchemeName } from 'react-native';

import { useDependencies } from '@/contexts/DependencyProvider';
import type { Settings } from '@/domain/settings';

import { useSetting } from './useSettings';

const COLOR_SCHEMES: Record<Settings['theme'], ColorSchemeName> = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  nightRed: 'dark',
};

/** Applies the theme setting to what the system draws, such as the share sheet and text menus. */
export function useNativeColorScheme(): void {
  const { setColorScheme } = useDependencies();
  const colorScheme = COLOR_SCHEMES[useSetting('theme')];
  useEffect(() => setColorScheme(colorScheme), [setColorScheme, colorScheme]);
}
