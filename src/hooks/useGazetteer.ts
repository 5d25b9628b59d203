import { useQuery } from '@tanstack/react-query';

import type { GazetteerEntry } from '@/domain/search/gazetteer';
import { loadGazetteer } from '@/services/gazetteer';
import { yieldThread } from '@/services/yieldThread';

/** The gazetteer, decoded once after the first caller has rendered; undefined until then. */
export function useGazetteer(): GazetteerEntry[] | undefined {
  return useQuery({
    queryKey: ['gazetteer'],
    queryFn: () => yieldThread().then(loadGazetteer),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
