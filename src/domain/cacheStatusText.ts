import type { CacheEntry, CacheStatus } from './cacheStatus';
import type { FailureReason, RefreshOutcome } from './stationCache';
import { floorToMinute, MINUTE_MS } from './time';
import { formatDate, formatDuration } from './timeFormat';

const FAILURE_TEXTS: Record<FailureReason, string> = {
  offline: 'No connection',
  timeout: 'NOAA did not answer',
  noData: 'NOAA sent no predictions',
  weakAndVariable: 'Weak and variable, nothing to save',
  throttled: 'NOAA is limiting requests',
  service: 'NOAA service error',
  incomplete: 'NOAA sent too few days',
  storage: 'Phone storage is full',
};

export const OUTCOME_TEXTS: Record<RefreshOutcome, string> = {
  ...FAILURE_TEXTS,
  saved: 'Updated',
  unknownStation: 'No longer listed by NOAA',
  cancelled: 'Removed from favorites',
};

const STATE_LABELS: Record<CacheStatus['state'], string> = {
  fresh: 'Offline',
  stale: 'Stale',
  expired: 'Expired',
  failed: 'Update failed',
  loading: 'Checking',
  saving: 'Saving',
  notSaved: 'Not saved yet',
  weakAndVariable: 'Nothing to save',
};

interface TextContext {
  nowMs: number;
  isOnline: boolean;
}

/** "cached until Jul 28". Names the first date too when the clock is set before it. */
export function formatCachedDates({ fromDate, toDate, state }: CacheEntry, today: string): string {
  const toText = formatDate(toDate, 'monthDay');
  if (state === 'expired') return `ended ${toText}`;
  if (today < fromDate) return `cached from ${formatDate(fromDate, 'monthDay')} until ${toText}`;
  return `cached until ${toText}`;
}

function formatNextStep(status: CacheStatus, { nowMs, isOnline }: TextContext): string | null {
  const { state, entry, retry } = status;
  if (state === 'loading' || state === 'weakAndVariable') return null;
  if (status.isRefreshing) return entry ? 'updating' : '14 days for offline use';
  if (!isOnline) {
    if (state === 'expired') return 'connect to update';
    return entry ? null : 'saves when you are online';
  }
  if (!retry) return null;
  const delayMs = Math.max(MINUTE_MS, floorToMinute(retry.timeMs) - floorToMinute(nowMs));
  return `retry in ${formatDuration(delayMs)}`;
}

/** A badge label, and details such as ["cached until Jul 27", "retry in 5 min"]. */
export function describeCacheStatus(status: CacheStatus, context: TextContext) {
  const { state, entry, retry, today } = status;
  const isUnsaved = state === 'failed' && !entry;
  // With usable data on screen, the cause matters only when the user can remove it.
  const showsCause = isUnsaved || retry?.reason === 'storage';
  const details = [
    entry && formatCachedDates(entry, today),
    retry && showsCause ? FAILURE_TEXTS[retry.reason] : null,
    formatNextStep(status, context),
  ];
  return {
    label: STATE_LABELS[isUnsaved ? 'notSaved' : state],
    details: details.filter((detail) => detail !== null),
  };
}
