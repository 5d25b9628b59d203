import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { EMPTY_FILTERS, type StationFilters } from '@/domain/settings';
import { applyFilterChange } from '@/domain/stationFilters';

import { useSetting, useUpdateSettings } from './useSettings';

/** The Station list's saved filters, with the catalog that they apply to. */
export function useStationFilters() {
  const stations = useStore(useStores().catalog, (catalog) => catalog.stations);
  const filters = useSetting('filters');
  const updateSettings = useUpdateSettings();
  return {
    stations,
    filters,
    changeFilters: (change: Partial<StationFilters>) =>
      updateSettings({ filters: applyFilterChange(stations, filters, change) }),
    resetFilters: () => updateSettings({ filters: EMPTY_FILTERS }),
  };
}
