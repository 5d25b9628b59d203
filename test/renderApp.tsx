import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { serializeDocument } from '@/services/storage';

import { App } from '../App';
import { createFakeCatalogSource } from './fakes/catalogSource';
import { createFakeClock } from './fakes/clock';
import { createFakeErrorUtils } from './fakes/errorUtils';
import { createFakeFeedbackClient } from './fakes/feedbackClient';
import { createFakeLocationProvider } from './fakes/locationProvider';
import { createFakeMapPage } from './fakes/mapPage';
import { createFakeNetworkMonitor } from './fakes/networkMonitor';
import { createFakePredictionSource } from './fakes/predictionSource';
import { createFakeShareSheet } from './fakes/shareSheet';
import { createFakeStorage } from './fakes/storage';
import { createFakeTileReader } from './fakes/tileReader';

const SETTINGS_KEY = 'fairtide:settings';
const FLUSH_ROUND_COUNT = 4;

function createFakeDependencies() {
  return {
    predictionSource: createFakePredictionSource(),
    catalogSource: createFakeCatalogSource(),
    feedbackClient: createFakeFeedbackClient(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    clock: createFakeClock(),
    storage: createFakeStorage(),
    tileReader: createFakeTileReader(),
    MapWebView: createFakeMapPage().MapWebView,
    shareSheet: createFakeShareSheet(),
    errorUtils: createFakeErrorUtils(),
    appInfo: { appVersion: '1.2.3', platform: 'ios' },
    generateUuid: randomUUID,
    setColorScheme: jest.fn(),
    isScreenReaderEnabled: async () => false,
  };
}

/** Runs `action`, then the promises and immediate timers that follow from it. Timers are fake. */
export async function flushUpdates(action = () => {}) {
  await act(async () => void (await action()));
  // React flushes effects when act ends, and each round of effects can start another request.
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

/**
 * Launches the whole app at the link `path` and returns its dependencies. Other options replace
 * the default fakes. `settings` apply to a storage without any; the disclaimer is accepted.
 */
export async function renderApp({ path = '', settings = {}, ...overrides } = {}) {
  const dependencies = { ...createFakeDependencies(), ...overrides };
  if (!dependencies.storage.items.has(SETTINGS_KEY)) {
    const storedSettings = { disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z', ...settings };
    dependencies.storage.items.set(SETTINGS_KEY, serializeDocument(storedSettings));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`fairtide://${path}`);
  render(<App dependencies={dependencies} />);
  await flushUpdates();
  return dependencies;
}

/** Ends the app and launches it again with the same dependencies. */
export function restartApp(dependencies, path = '') {
  screen.unmount();
  return renderApp({ ...dependencies, path });
}

/** Delivers a link to the running app. */
export function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return flushUpdates(() => listener({ url: `fairtide://${path}` }));
}

/** Finds a tab on either platform. On iOS it is a button with a label such as "Map, tab, 2 of 4". */
export function getTab(name, options = {}) {
  return Platform.OS === 'ios'
    ? screen.getByRole('button', { name: new RegExp(`^${name}, tab, `), ...options })
    : screen.getByRole('tab', { name, ...options });
}

/** Presses the only visible control with this role and accessible name. */
export async function pressControl(name, role = 'button') {
  const control = role === 'tab' ? getTab(name) : screen.getByRole(role, { name });
  await flushUpdates(() => fireEvent.press(control));
}

/** The accessible text of each row of the station screen's table. */
export function listTableRows() {
  return screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);
}
