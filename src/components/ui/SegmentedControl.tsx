import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Spoken with each option, since Fabric flattens the group's view and drops its label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row px-[3px]">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-[13px] bg-surface-raised" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="py-1.5 active:opacity-60"
          >
            <View
              className={clsx(
                'min-h-8 min-w-[54px] items-center justify-center rounded-[10px] px-3',
                isSelected ? 'bg-text' : 'bg-transparent',
              )}
            >
              <Text weight="medium" color={isSelected ? 'background' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
