import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { loadPersistedStore, type PersistenceContext } from './persistedStore';

export function loadSettingsStore(context: PersistenceContext): Promise<StoreApi<Settings>> {
  return loadPersistedStore({
    ...context,
    key: 'fairtide:settings',
    schema: settingsSchema,
    defaultState: DEFAULT_SETTINGS,
  });
}
