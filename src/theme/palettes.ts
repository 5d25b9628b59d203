export type ThemeName = 'light' | 'dark' | 'nightRed';

const DARK_PALETTE = {
  background: '#000000',
  surface: '#101216',
  surfaceRaised: '#1B1E24',
  border: '#313337',
  text: '#FFFFFF',
  textSecondary: '#A9B1BD',
  primary: '#4DA8FF',
  tide: '#4DA8FF',
  current: '#2DD4A7',
  flood: '#2DD4A7',
  ebb: '#B79CFF',
  slack: '#FFC857',
  success: '#2DD4A7',
  warning: '#FFC857',
  error: '#FF6B6B',
  mapLand: '#39424E',
  mapWater: '#0A2036',
  /** Backdrop of sheets, and fill of controls that lie on the scene. */
  scrim: '#000000',
  /** Text and icons that lie on the scene. */
  onScene: '#FFFFFF',
  starOnScene: '#FFC857',
  chartDay: '#191C22',
  chartNight: '#07080B',
};

export type ColorToken = keyof typeof DARK_PALETTE;

/** Values are #RRGGBB. */
export type Palette = Record<ColorToken, string>;

const LIGHT_PALETTE: Palette = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EEF5',
  border: '#D9DEE4',
  text: '#0B1B2B',
  textSecondary: '#4D5B6B',
  primary: '#0B63CE',
  tide: '#0B63CE',
  current: '#04765C',
  flood: '#04765C',
  ebb: '#6D3FD6',
  slack: '#8A5A00',
  success: '#04765C',
  warning: '#8A5A00',
  error: '#C22B2B',
  mapLand: '#F3EFE2',
  mapWater: '#BBDDF5',
  scrim: '#0B1B2B',
  onScene: '#FFFFFF',
  starOnScene: '#FFC857',
  chartDay: '#FFFFFF',
  chartNight: '#E9EDF3',
};

const RED = '#FF0000';

const NIGHT_RED_PALETTE: Palette = {
  background: '#000000',
  surface: '#0D0000',
  surfaceRaised: '#1F0000',
  border: '#560000',
  text: RED,
  textSecondary: RED,
  primary: RED,
  tide: RED,
  current: RED,
  flood: RED,
  ebb: RED,
  slack: RED,
  success: RED,
  warning: RED,
  error: RED,
  mapLand: '#380000',
  mapWater: '#000000',
  scrim: '#000000',
  onScene: RED,
  starOnScene: RED,
  chartDay: '#190000',
  chartNight: '#030000',
};

export const PALETTES: Record<ThemeName, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  nightRed: NIGHT_RED_PALETTE,
};

export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
