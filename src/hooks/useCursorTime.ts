import { useStore, type StoreApi } from 'zustand';

import { useCurrentTime } from './useCurrentTime';

/** The time of a chart cursor, or the present time while the cursor is not set. */
export function useCursorTime(cursorStore: StoreApi<{ timeMs: number | null }>): number {
  const nowMs = useCurrentTime();
  return useStore(cursorStore, (cursor) => cursor.timeMs) ?? nowMs;
}
