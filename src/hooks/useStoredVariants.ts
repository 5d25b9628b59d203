import { useMemo } from 'react';

import type { Station } from '@/domain/station';

import { useStationCache } from './useStationCache';

/** The datums or bins of a station that can be opened offline. */
export function useStoredVariants(station: Station): string[] {
  const { records } = useStationCache(station.id);
  return useMemo(() => records.map((record) => record.variant), [records]);
}
