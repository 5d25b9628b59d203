import { clsx } from 'clsx';
import { View } from 'react-native';

import { SceneHeader } from '@/components/scene/SceneHeader';
import { SceneStatusBar } from '@/components/scene/SceneStatusBar';
import { BlurCard } from '@/components/ui/BlurCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { HEADER_COLLAPSE_DISTANCE, useHomeContext } from './HomeContext';
import { useHomeArea } from './useHomeArea';

/** How far the tabs reach into the scene's fade. More would take their contrast below 4.5:1. */
export const PAGE_OVERLAP = 36;

/** With `isCompact` the page always covers the scene, so the title row names the area. */
export function HomeHeader({ isCompact }: { isCompact: boolean }) {
  const { openGeoSearch } = useHomeContext();
  const { icon, title, timeText, sky } = useHomeArea();

  return (
    // The sun's glow would lie behind the compact caption.
    <SceneHeader sky={isCompact ? { ...sky, luminary: null } : sky}>
      <SceneStatusBar />
      <View className="min-h-[64px] flex-row items-center gap-3 px-4 py-1.5">
        <View className={clsx('flex-1', isCompact && 'pb-1.5')}>
          <Text role="heading" variant="title" color="onScene">
            Fairtide
          </Text>
          {isCompact && (
            <Text variant="caption" weight="medium" color="onScene" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        <IconButton icon="magnify" label="Search" variant="overlay" onPress={openGeoSearch} />
      </View>
      <View
        className="items-center justify-center px-14 pb-11"
        style={{ height: HEADER_COLLAPSE_DISTANCE, marginBottom: PAGE_OVERLAP }}
      >
        {!isCompact && (
          <BlurCard accessible className="max-w-full flex-row items-center gap-2.5 px-4 py-2.5">
            <View>
              <Icon name={icon} />
            </View>
            <View className="shrink">
              <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={1.3}>
                {timeText}
              </Text>
            </View>
          </BlurCard>
        )}
      </View>
    </SceneHeader>
  );
}
