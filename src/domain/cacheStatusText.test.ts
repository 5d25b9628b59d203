import { describeCacheStatus } from './cacheStatusText';

const nowMs = Date.parse('2026-07-16T18:00Z');
const dates = { fromDate: '2026-07-15', toDate: '2026-07-28' };
const createRetry = (reason) => ({ reason, timeMs: Date.parse('2026-07-16T18:05:40Z') });

function describeStatus({ state, hasEntry = true, isOnline = true, ...fields }) {
  const entry = hasEntry ? { ...dates, state } : null;
  const status = { state, entry, today: '2026-07-16', isRefreshing: false, retry: null, ...fields };
  const { label, details } = describeCacheStatus(status, { nowMs, isOnline });
  return [label, ...details].join(' | ');
}

it.each([
  ['Offline | cached until Jul 28', { state: 'fresh' }],
  ['Stale | cached until Jul 28 | updating', { state: 'stale', isRefreshing: true }],
  [
    'Stale | cached until Jul 28 | retry in 5 min',
    { state: 'stale', retry: createRetry('service') },
  ],
  [
    'Stale | cached until Jul 28',
    { state: 'stale', retry: createRetry('service'), isOnline: false },
  ],
  ['Stale | cached from Jul 15 until Jul 28', { state: 'stale', today: '2026-07-10' }],
  [
    'Update failed | cached until Jul 28 | Phone storage is full | retry in 5 min',
    { state: 'failed', retry: createRetry('storage') },
  ],
  [
    'Not saved yet | NOAA did not answer | retry in 5 min',
    { state: 'failed', hasEntry: false, retry: createRetry('timeout') },
  ],
  [
    'Not saved yet | saves when you are online',
    { state: 'notSaved', hasEntry: false, isOnline: false },
  ],
  ['Expired | ended Jul 28 | connect to update', { state: 'expired', isOnline: false }],
  ['Nothing to save', { state: 'weakAndVariable', hasEntry: false, isOnline: false }],
])('reads "%s"', (expectedText, fields) => {
  expect(describeStatus(fields)).toBe(expectedText);
});
