import { useTheme } from '@/contexts/ThemeProvider';
import type { Sky } from '@/domain/sky';
import { NIGHT_RED_SCENE_PALETTE, SCENE_PALETTES, type ScenePalette } from '@/theme/scenePalettes';

export function useScenePalette({ phase }: Sky): ScenePalette {
  return useTheme().name === 'nightRed' ? NIGHT_RED_SCENE_PALETTE : SCENE_PALETTES[phase];
}
