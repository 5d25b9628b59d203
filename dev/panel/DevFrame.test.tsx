import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createDevStore } from '../devStore';
import { createOffsetClock } from '../simulators';
import { DevFrame } from './DevFrame';

function renderFrame(storedItems = {}) {
  const devStore = createDevStore(createFakeStorage(storedItems));
  const clock = createOffsetClock(devStore, createFakeClock('2026-07-15T18:00Z', 'UTC'));
  const ScenarioAtMount = () => <Text>Mounted with {devStore.getState().scenario}</Text>;
  render(
    <DevFrame devStore={devStore} clock={clock}>
      <ScenarioAtMount />
    </DevFrame>,
  );
  return devStore;
}

async function openPanel() {
  fireEvent.press(await screen.findByRole('button', { name: /Simulated data/ }));
}

it('mounts the app after the stored state has loaded', async () => {
  renderFrame({ 'fairtide-dev': '{"state":{"scenario":"timeout"},"version":0}' });
  expect(await screen.findByText('Mounted with timeout')).toBeOnTheScreen();
});

it('selects a scenario in the panel', async () => {
  const devStore = renderFrame();
  await openPanel();
  fireEvent.press(screen.getByRole('radio', { name: 'Outage (503)' }));
  expect(devStore.getState().scenario).toBe('unavailable');
});

it('advances the clock in the panel', async () => {
  renderFrame();
  await openPanel();
  fireEvent.press(screen.getByRole('button', { name: '+1 day' }));
  expect(screen.getByText('Clock: Jul 16, 2026, 18:00 (UTC)')).toBeOnTheScreen();
});
