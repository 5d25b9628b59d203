import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import { formatCount } from './units';

/** "Just now", "12 min ago", "3 h ago" or "2 days ago", rounded down. */
export function formatElapsedTime(elapsedMs: number): string {
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
