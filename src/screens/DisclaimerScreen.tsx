import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SceneHeader } from '@/components/scene/SceneHeader';
import { SceneStatusBar } from '@/components/scene/SceneStatusBar';
import { DisclaimerNotice } from '@/components/station/DisclaimerNotice';
import { Button } from '@/components/ui/Button';
import { FadeInView } from '@/components/ui/FadeInView';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependencyProvider';
import type { Sky } from '@/domain/sky';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useUpdateSettings } from '@/hooks/useSettings';

const SUNSET_SKY: Sky = {
  phase: 'twilight',
  luminary: { altitudeDeg: 0.6, illuminatedFraction: 1, isWaxing: true },
};

export function DisclaimerScreen() {
  const { clock } = useDependencies();
  const updateSettings = useUpdateSettings();
  const bottomClearance = useBottomClearance();
  const windowHeight = useWindowDimensions().height;

  function acceptDisclaimer(): void {
    updateSettings({ disclaimerAcceptedAt: new Date(clock.getTimeMs()).toISOString() });
  }

  // The button scrolls with the notice, so the whole notice is shown before it can be accepted.
  return (
    <ScrollView
      bounces={false}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow"
    >
      <SceneStatusBar />
      <SceneHeader sky={SUNSET_SKY}>
        <View
          className="items-center justify-center px-4 pb-48 pt-4"
          style={{ minHeight: windowHeight * 0.48 }}
        >
          <Text role="heading" variant="brand" color="onScene">
            Fairtide
          </Text>
          <Text variant="rowTitle" weight="regular" color="onScene" className="text-center">
            Tides and currents for U.S. waters
          </Text>
        </View>
      </SceneHeader>
      <View
        className="-mt-6 grow justify-between gap-5 px-4"
        style={{ paddingBottom: bottomClearance }}
      >
        <FadeInView>
          <DisclaimerNotice />
        </FadeInView>
        <Button label="Accept" onPress={acceptDisclaimer} />
      </View>
    </ScrollView>
  );
}
