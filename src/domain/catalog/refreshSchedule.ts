import { DAY_MS } from '../time';

export const FIRST_REFRESH_DELAY_MS = 7 * DAY_MS;
export const REFRESH_INTERVAL_MS = 30 * DAY_MS;
/** NOAA's two lists total about 6 MB, so a failed refresh is not repeated sooner. */
export const REFRESH_RETRY_DELAY_MS = DAY_MS;

export function isRefreshDue(nextRefreshMs: number, nowMs: number): boolean {
  // A wait of more than two intervals was scheduled while the device's clock was far ahead.
  return nowMs >= nextRefreshMs || nextRefreshMs - nowMs > 2 * REFRESH_INTERVAL_MS;
}
