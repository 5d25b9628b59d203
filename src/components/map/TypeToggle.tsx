import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { StationType } from '@/domain/station';

import { StationSymbol } from './StationSymbol';

const TYPE_STYLES = {
  tide: { label: 'Tides', borderClass: 'border-tide' },
  current: { label: 'Currents', borderClass: 'border-current' },
};

interface TypeToggleProps {
  type: StationType;
  isChecked: boolean;
  onPress: () => void;
}

/** A legend entry that shows or hides its stations. Never filled, so the symbol keeps its color. */
export function TypeToggle({ type, isChecked, onPress }: TypeToggleProps) {
  const { label, borderClass } = TYPE_STYLES[type];
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className="py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-xl border bg-surface px-3 py-1',
          isChecked ? borderClass : 'border-border',
        )}
      >
        <StationSymbol type={type} />
        <Text weight="medium" color={isChecked ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        <Icon
          name={isChecked ? 'check' : 'eye-off-outline'}
          size={16}
          color={isChecked ? 'text' : 'textSecondary'}
        />
      </View>
    </Pressable>
  );
}
