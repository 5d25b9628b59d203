import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '@/contexts/DependencyProvider';

/** Moves the station to the top of Recents each time that the calling screen gains focus. */
export function useRecordRecent(stationId: string): void {
  const { recents } = useStores();
  useFocusEffect(useCallback(() => recents.recordView(stationId), [recents, stationId]));
}
