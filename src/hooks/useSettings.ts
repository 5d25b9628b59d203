import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import type { Settings } from '@/domain/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useStores().settings.setState;
}
