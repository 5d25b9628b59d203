import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '@/contexts/ThemeProvider';
import { withOpacity } from '@/theme/palettes';

/** Fades the bottom `height` of its parent into the page's background. */
export function PageFade({ height }: { height: number }) {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[withOpacity(background, 0), withOpacity(background, 0.75), background]}
      locations={[0, 0.5, 0.85]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}
