import { randomUUID } from 'node:crypto';

import { createFakeClock } from './clock';
import { createFakeErrorUtils } from './errorUtils';
import { createFakeFeedbackClient } from './feedbackClient';
import { createFakeNetworkMonitor } from './networkMonitor';
import { createFakeStorage } from './storage';

/** A valid body for POST /feedback. */
export function createFeedback(overrides = {}) {
  return {
    id: randomUUID(),
    category: 'idea',
    text: 'Add a widget.',
    createdAt: '2026-07-15T18:00:00.000Z',
    stationId: null,
    appVersion: '1.2.3',
    platform: 'ios',
    ...overrides,
  };
}

/** The argument of loadFeedbackStore. Loading a second store from it simulates a restart. */
export function createFeedbackContext(overrides = {}) {
  return {
    storage: createFakeStorage(),
    onWriteError: jest.fn(),
    clock: createFakeClock(),
    networkMonitor: createFakeNetworkMonitor(),
    feedbackClient: createFakeFeedbackClient(),
    errorUtils: createFakeErrorUtils(),
    appInfo: { appVersion: '1.2.3', platform: 'ios' },
    generateUuid: randomUUID,
    ...overrides,
  };
}
