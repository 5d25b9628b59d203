import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { DevPanel, type DevPanelProps } from './DevPanel';
import { PALETTE } from './palette';
import { PanelButton } from './PanelControls';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

/** Takes its own row below the app, and opens the dev panel when pressed. */
export function DevStrip(props: DevPanelProps) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = () => setIsPanelOpen(false);
  return (
    <View style={styles.strip}>
      <Pressable role="button" onPress={() => setIsPanelOpen(true)} style={styles.stripButton}>
        <Text style={styles.stripLabel}>Simulated data · dev panel</Text>
      </Pressable>
      <Modal visible={isPanelOpen} animationType="slide" onRequestClose={closePanel}>
        <View style={styles.sheet}>
          <DevPanel {...props} />
          <View style={styles.footer}>
            <PanelButton label="Close dev panel" onPress={closePanel} />
          </View>
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: PALETTE.stripBackground, paddingBottom: INSETS.bottom },
  stripButton: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  stripLabel: { color: PALETTE.stripText, fontSize: 11, letterSpacing: 0.4 },
  sheet: {
    flex: 1,
    backgroundColor: PALETTE.surface,
    paddingTop: INSETS.top,
    paddingBottom: INSETS.bottom,
  },
  footer: { padding: 12, borderTopWidth: 1, borderTopColor: PALETTE.border },
});
