import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFade } from '@/components/ui/PageFade';
import type { Sky } from '@/domain/sky';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { CoastScene } from './CoastScene';
import { useScenePalette } from './useScenePalette';

const FADE_HEIGHT = 56;
/** Ends the water under the opaque part of the fade at any pixel rounding. */
const SEAM_MARGIN = 2;
const TOP_BAR_CLEARANCE = 84;

interface SceneHeaderProps {
  sky: Sky;
  /** From 0 at the lowest tide to 1 at the highest. */
  waterLevel?: number;
  /** Laid out below the status bar. The last 56 pt lie on the fade into the page. */
  children: ReactNode;
}

/** The illustrated coast, as high as its children, from the top edge of the screen. */
export function SceneHeader({ sky, waterLevel = 0.6, children }: SceneHeaderProps) {
  const palette = useScenePalette(sky);
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useLayoutSize({ width: useWindowDimensions().width, height: 0 });

  return (
    <View onLayout={onLayout} style={{ paddingTop: insets.top }}>
      <View aria-hidden className="absolute inset-0 overflow-hidden">
        {/* Backs the text on the sky until the height is measured and the scene can be drawn. */}
        <View
          className="absolute inset-x-0 top-0 h-1/2"
          style={{ backgroundColor: palette.sky[0] }}
        />
        {size.height > 0 && (
          <CoastScene
            width={size.width}
            height={size.height - SEAM_MARGIN}
            sky={sky}
            waterLevel={waterLevel}
            minLuminaryY={insets.top + TOP_BAR_CLEARANCE}
          />
        )}
        <PageFade height={FADE_HEIGHT} />
      </View>
      {children}
    </View>
  );
}
