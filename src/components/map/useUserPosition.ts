import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import type { Coordinates } from '@/domain/geo';

export function useUserPosition(): Coordinates | null {
  return useStore(useStores().location, ({ location }) =>
    location.status === 'found' ? location.position : null,
  );
}
