import { useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { DAY_MS, floorToMinute, getCalendarDate, HOUR_MS } from '@/domain/time';
import { formatClockTime, formatDate } from '@/domain/timeFormat';
import type { Clock } from '@/services/clock';

import { DEFAULT_DEV_STATE, type DevStore } from '../devStore';
import { LOCATION_STATES, POSITIONS } from '../locations';
import type { Scenario } from '../noaa/scenarios';
import { PALETTE } from './palette';
import { OptionSection, PanelButton, PanelSection } from './PanelControls';

const SCENARIO_OPTIONS: Record<Scenario, { label: string }> = {
  normal: { label: 'Normal' },
  unavailable: { label: 'Outage (503)' },
  timeout: { label: 'Timeout' },
  throttled: { label: 'Throttled (403)' },
  'no-data': { label: 'No data' },
  'curve-unavailable': { label: 'Curves fail' },
};

const NETWORK_OPTIONS = { online: { label: 'Online' }, offline: { label: 'Offline' } };

const CLOCK_STEPS = [
  { label: '−1 h', durationMs: -HOUR_MS },
  { label: '+1 h', durationMs: HOUR_MS },
  { label: '+6 h', durationMs: 6 * HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+7 days', durationMs: 7 * DAY_MS },
];

export interface DevPanelProps {
  devStore: DevStore;
  clock: Clock;
}

function useClockLabel(clock: Clock): string {
  const timeMs = useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getTimeMs()));
  const timeZone = clock.getTimeZone();
  const date = formatDate(getCalendarDate(timeMs, timeZone), 'monthDayYear');
  return `${date}, ${formatClockTime(timeMs, timeZone, false)} (${timeZone})`;
}

export function DevPanel({ devStore, clock }: DevPanelProps) {
  const state = useStore(devStore);
  const clockLabel = useClockLabel(clock);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          Simulated data
        </Text>
        <Text style={styles.description}>
          Stations are real. Predictions come from a fake NOAA server on this computer and differ
          from the published ones.
        </Text>
      </View>
      <OptionSection
        title="Prediction service"
        options={SCENARIO_OPTIONS}
        value={state.scenario}
        onChange={(scenario) => devStore.setState({ scenario })}
      />
      <OptionSection
        title="Network"
        options={NETWORK_OPTIONS}
        value={state.isOffline ? 'offline' : 'online'}
        onChange={(network) => devStore.setState({ isOffline: network === 'offline' })}
      />
      <OptionSection
        title="Position"
        options={POSITIONS}
        value={state.position}
        onChange={(position) => devStore.setState({ position })}
      />
      <OptionSection
        title="Location access"
        options={LOCATION_STATES}
        value={state.locationState}
        onChange={(locationState) => devStore.setState({ locationState })}
      />
      <PanelSection title={`Clock: ${clockLabel}`}>
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => devStore.setState({ clockOffsetMs: state.clockOffsetMs + durationMs })}
          />
        ))}
        <PanelButton label="Real time" onPress={() => devStore.setState({ clockOffsetMs: 0 })} />
      </PanelSection>
      <PanelButton label="Reset simulation" onPress={() => devStore.setState(DEFAULT_DEV_STATE)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: 20 },
  header: { gap: 6 },
  title: { color: PALETTE.text, fontSize: 20, fontWeight: '700' },
  description: { color: PALETTE.textSecondary, fontSize: 13, lineHeight: 19 },
});
