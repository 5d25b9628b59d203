import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { StationType } from '@/domain/station';

/** Round for tides and square for currents, so that the type does not depend on color. */
export function StationTypeBadge({ type }: { type: StationType }) {
  return (
    <View
      className={clsx(
        'h-9 w-9 items-center justify-center',
        type === 'tide' ? 'rounded-full bg-tide/15' : 'rounded-[10px] bg-current/15',
      )}
    >
      <Icon name={type === 'tide' ? 'waves' : 'swap-horizontal'} color={type} />
    </View>
  );
}
