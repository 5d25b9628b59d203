import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel, type DevPanelProps } from './DevPanel';
import { DevStrip } from './DevStrip';
import { PALETTE } from './palette';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDE_WINDOW = { width: 820, height: 520 };

interface DevFrameProps extends DevPanelProps {
  children: ReactNode;
}

/** Shows the app beside the dev panel in a wide window, and above the dev strip otherwise. */
export function DevFrame({ children, ...panelProps }: DevFrameProps) {
  const { width, height } = useWindowDimensions();
  const { onFinishHydration, hasHydrated } = panelProps.devStore.persist;
  // The app's first requests must see the stored scenario, network state and clock.
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  if (!isHydrated) return null;

  // `children` keeps its position in the tree, so a resize does not remount the app.
  const isWide = width >= MIN_WIDE_WINDOW.width && height >= MIN_WIDE_WINDOW.height;
  return (
    <View style={isWide ? styles.widePage : styles.fill}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide ? (
        <View role="complementary" aria-label="Dev panel" style={styles.panel}>
          <DevPanel {...panelProps} />
        </View>
      ) : (
        <DevStrip {...panelProps} />
      )}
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
  phone: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    borderRadius: 28,
    overflow: 'hidden',
    boxShadow: `0 0 0 6px ${PALETTE.border}`,
  },
  panel: {
    width: 360,
    maxHeight: '100%',
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: PALETTE.surface,
  },
});
