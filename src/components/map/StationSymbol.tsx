import { clsx } from 'clsx';
import { View } from 'react-native';

import type { StationType } from '@/domain/station';

/** The map's marker: a circle for a tide station and a diamond for a current station. */
export function StationSymbol({ type }: { type: StationType }) {
  return (
    <View
      className={clsx(
        'border-2 border-surface',
        type === 'tide'
          ? 'h-[17px] w-[17px] rounded-full bg-tide'
          : 'h-4 w-4 rotate-45 rounded bg-current',
      )}
    />
  );
}
