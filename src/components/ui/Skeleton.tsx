import { clsx } from 'clsx';
import { View } from 'react-native';

/** A placeholder for content that is loading. `className` supplies its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-lg bg-text/10', className)} />;
}
