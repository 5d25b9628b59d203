import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Drawn with views because the system switch has white parts that Night red cannot recolor. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={clsx(
          'h-[30px] w-[50px] justify-center rounded-full border px-[3px]',
          isOn ? 'items-end border-primary bg-primary' : 'border-border bg-surface-raised',
        )}
      >
        <View
          className={clsx(
            'h-[22px] w-[22px] rounded-full',
            isOn ? 'bg-surface' : 'bg-text-secondary',
          )}
        />
      </View>
    </Pressable>
  );
}
