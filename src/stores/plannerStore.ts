import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { plannerQuerySchema, type PlannerQuery } from '@/domain/planner/query';
import type { StationVariant } from '@/domain/station';

import { loadPersistedStore, type PersistenceContext } from './persistedStore';

const MAX_QUERY_COUNT = 200;

const plannerStateSchema = z.object({
  /** Most recently saved first. */
  savedQueries: z.array(z.object({ scope: z.string(), query: plannerQuerySchema })),
});
type PlannerState = z.infer<typeof plannerStateSchema>;

interface PlannerStore extends StoreApi<PlannerState> {
  saveQuery(stationVariant: StationVariant, query: PlannerQuery): void;
}

/** A height has a meaning only at its station and datum; a speed means the same everywhere. */
function getQueryScope({ station, variant }: StationVariant): string {
  return station.type === 'tide' ? `${station.id}:${variant}` : 'current';
}

export function findSavedQuery(
  { savedQueries }: PlannerState,
  stationVariant: StationVariant,
): PlannerQuery | undefined {
  const scope = getQueryScope(stationVariant);
  return savedQueries.find((saved) => saved.scope === scope)?.query;
}

export async function loadPlannerStore(context: PersistenceContext): Promise<PlannerStore> {
  const store = await loadPersistedStore<PlannerState>({
    ...context,
    key: 'fairtide:planner',
    schema: plannerStateSchema,
    defaultState: { savedQueries: [] },
  });

  return {
    ...store,
    saveQuery(stationVariant, query) {
      const scope = getQueryScope(stationVariant);
      const otherQueries = store.getState().savedQueries.filter((saved) => saved.scope !== scope);
      store.setState({
        savedQueries: [{ scope, query }, ...otherQueries].slice(0, MAX_QUERY_COUNT),
      });
    },
  };
}
