import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel, type DevPanelProps } from './DevPanel';
import { DevStrip } from './DevStrip';
import { PALETTE } from './palette';
import { PHONE_FRAME_NAME, PhoneFrame } from './PhoneFrame';
import { useDevStoreHydration } from './useDevStoreHydration';

const MIN_WIDE_WINDOW = { width: 880, height: 520 };

interface DevFrameProps extends DevPanelProps {
  children: ReactNode;
}

/** Shows the app beside the dev panel in a wide browser window, and above the dev strip otherwise. */
export function DevFrame({ children, ...panelProps }: DevFrameProps) {
  const { width, height } = useWindowDimensions();
  // The app's first requests must see the stored scenario, network state and clock.
  const isHydrated = useDevStoreHydration(panelProps.devStore);
  if (!isHydrated) return null;

  const isBrowser = Platform.OS === 'web';
  if (isBrowser && width >= MIN_WIDE_WINDOW.width && height >= MIN_WIDE_WINDOW.height) {
    return (
      <View style={styles.widePage}>
        <PhoneFrame />
        <View role="complementary" aria-label="Dev panel" style={styles.panel}>
          <DevPanel {...panelProps} />
        </View>
      </View>
    );
  }

  const isInsidePhoneFrame = isBrowser && window.name === PHONE_FRAME_NAME;
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {!isInsidePhoneFrame && <DevStrip {...panelProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  widePage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: PALETTE.page,
  },
  panel: {
    width: 420,
    maxHeight: '100%',
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: PALETTE.surface,
  },
});
