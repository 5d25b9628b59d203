import type { Config } from 'tailwindcss';

import { toClassSuffix, toVariableName } from './src/theme/cssVariables';
import { FONT_FAMILIES } from './src/theme/fonts';
import { PALETTES } from './src/theme/palettes';

const tokenColors = Object.keys(PALETTES.dark).map((token) => [
  toClassSuffix(token),
  `rgb(var(${toVariableName(token)}) / <alpha-value>)`,
]);

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  // The preset is a CommonJS module whose type declaration is empty.
  presets: [module.require('nativewind/preset')],
  darkMode: 'class',
  // Each Poppins weight is a family of its own, so `font-medium` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(tokenColors) },
    fontFamily: FONT_FAMILIES,
    extend: { borderRadius: { card: '20px' } },
  },
} satisfies Config;
