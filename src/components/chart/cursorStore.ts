import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * The time under the dragging finger, or null. It lives outside React state so that a drag
 * re-renders only the components that subscribe to it.
 */
export type CursorStore = StoreApi<{ timeMs: number | null }>;

export function createCursorStore(): CursorStore {
  return createStore<{ timeMs: number | null }>(() => ({ timeMs: null }));
}
