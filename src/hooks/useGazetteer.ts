import { useQuery } from '@tanstack/react-query';

import type { GazetteerEntry } from '@/domain/search/gazetteer';
import { loadGazetteer } from '@/services/gazetteer';

/** The gazetteer, decoded once after the first caller has rendered; undefined until then. */
export function useGazetteer(): GazetteerEntry[] | undefined {
  return useQuery({
    queryKey: ['gazetteer'],
    queryFn: loadGazetteer,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
