import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';

import { loadPersistedStore, type PersistenceContext } from './persistedStore';

const MAX_RECENT_COUNT = 30;

const recentSchema = z.object({ stationId: z.string(), viewedAt: z.iso.datetime() });
type Recent = z.infer<typeof recentSchema>;

interface RecentsState {
  /** Newest first, one per station. */
  recents: Recent[];
}

interface RecentsStore extends StoreApi<RecentsState> {
  recordView(stationId: string): void;
  clearRecents(): void;
  /** Undoes `clearRecents`, and keeps the stations that were viewed since. */
  restoreRecents(clearedRecents: Recent[]): void;
}

function mergeRecents(newer: Recent[], older: Recent[]): Recent[] {
  const newerIds = new Set(newer.map((recent) => recent.stationId));
  const remaining = older.filter((recent) => !newerIds.has(recent.stationId));
  return [...newer, ...remaining].slice(0, MAX_RECENT_COUNT);
}

export async function loadRecentsStore(
  context: PersistenceContext & { clock: Clock },
): Promise<RecentsStore> {
  const store = await loadPersistedStore<RecentsState>({
    ...context,
    key: 'fairtide:recents',
    schema: z.object({ recents: z.array(recentSchema) }),
    defaultState: { recents: [] },
  });

  return {
    ...store,
    recordView(stationId) {
      const viewedAt = new Date(context.clock.getTimeMs()).toISOString();
      store.setState(({ recents }) => ({
        recents: mergeRecents([{ stationId, viewedAt }], recents),
      }));
    },
    clearRecents: () => store.setState({ recents: [] }),
    restoreRecents: (clearedRecents) =>
      store.setState(({ recents }) => ({ recents: mergeRecents(recents, clearedRecents) })),
  };
}
