import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Settings } from '@/domain/settings';
import { toCssVariables } from '@/theme/cssVariables';
import { PALETTES, type Palette, type ThemeName } from '@/theme/palettes';

interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Palette;
  variables: ReturnType<typeof vars>;
}

function createTheme(name: ThemeName): Theme {
  const colors = PALETTES[name];
  return { name, isDark: name !== 'light', colors, variables: vars(toCssVariables(colors)) };
}

const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  nightRed: createTheme('nightRed'),
};

const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  preference: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];
  // `style` is the color of a bar's icons. They cannot be red, so Night red hides both bars.
  const systemBarProps = {
    style: theme.isDark ? 'light' : 'dark',
    hidden: theme.name === 'nightRed',
  } as const;

  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar {...systemBarProps} />
      <NavigationBar {...systemBarProps} />
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
