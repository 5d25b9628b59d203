import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a ListCard. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps) {
  return (
    <View
      className={clsx(
        'mx-4 overflow-hidden border-x border-t border-border bg-surface',
        index === 0 && 'rounded-t-card',
        index === rowCount - 1 && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}
