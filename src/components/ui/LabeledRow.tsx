import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface LabeledRowProps {
  label: string;
  children: ReactNode;
}

/** A label with a control or value at its right, which wraps below it when the text is large. */
export function LabeledRow({ label, children }: LabeledRowProps) {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-1">
      <Text>{label}</Text>
      {children}
    </View>
  );
}
