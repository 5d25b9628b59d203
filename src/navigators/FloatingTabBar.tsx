import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PageFade } from '@/components/ui/PageFade';
import { getTabProps } from '@/components/ui/tabProps';
import { Text, type TextColor } from '@/components/ui/Text';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/hooks/useBottomClearance';

const FADE_OVERHANG = 14;

interface TabAppearance {
  icon: IconName;
  color: TextColor;
  activeClassName: string;
}

const TAB_APPEARANCES: Record<string, TabAppearance> = {
  Home: { icon: 'waves', color: 'tide', activeClassName: 'border-tide/50 bg-tide/10' },
  Map: { icon: 'map-outline', color: 'flood', activeClassName: 'border-flood/50 bg-flood/10' },
  Stations: {
    icon: 'format-list-bulleted',
    color: 'ebb',
    activeClassName: 'border-ebb/50 bg-ebb/10',
  },
  Settings: { icon: 'cog-outline', color: 'slack', activeClassName: 'border-slack/50 bg-slack/10' },
};

function TabPill({ state, navigation, bottom }: BottomTabBarProps & { bottom: number }) {
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row items-center rounded-full border border-border bg-surface px-2 shadow-lg shadow-scrim/25"
      style={{ bottom, height: TAB_BAR_HEIGHT }}
    >
      {state.routes.map((route, index) => {
        const appearance = TAB_APPEARANCES[route.name];
        if (!appearance) return null;
        const isActive = index === state.index;
        return (
          <Pressable
            key={route.key}
            {...getTabProps({ state, navigation }, route)}
            className={clsx(
              'h-[46px] grow flex-row items-center justify-center gap-1.5 rounded-full border px-2 active:opacity-60',
              isActive ? appearance.activeClassName : 'border-transparent bg-transparent',
            )}
          >
            <Icon
              name={appearance.icon}
              size={isActive ? 20 : 24}
              color={isActive ? appearance.color : 'textSecondary'}
            />
            {isActive && (
              <FadeInView fromOffsetY={0}>
                <Text weight="medium" color={appearance.color} maxFontSizeMultiplier={1.3}>
                  {route.name}
                </Text>
              </FadeInView>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

export function FloatingTabBar(props: BottomTabBarProps) {
  const bottom = useTabBarOffset();
  // The map fills the screen, while a list fades out behind the bar.
  const hasFade = props.state.routes[props.state.index]?.name !== 'Map';
  return (
    <>
      {hasFade && <PageFade height={bottom + TAB_BAR_HEIGHT + FADE_OVERHANG} />}
      <TabPill {...props} bottom={bottom} />
    </>
  );
}
