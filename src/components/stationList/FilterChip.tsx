import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface FilterChipProps {
  name: string;
  /** Null while the filter is off. */
  selection: string | null;
  onOpen: () => void;
  onClear: () => void;
}

/** An active filter is one filled chip with two targets: its label opens it and its cross clears it. */
export function FilterChip({ name, selection, onOpen, onClear }: FilterChipProps) {
  if (selection === null) return <Chip label={name} trailingIcon="chevron-down" onPress={onOpen} />;
  return (
    <View className="flex-row">
      <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-text" />
      <Pressable
        role="button"
        aria-label={`${name}: ${selection}`}
        onPress={onOpen}
        className="min-h-11 min-w-11 justify-center py-2 pl-3.5 active:opacity-60"
      >
        <Text weight="medium" color="background" numberOfLines={1} className="max-w-[220px]">
          {selection}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Clear ${name.toLowerCase()} filter`}
        hitSlop={{ right: 8 }}
        onPress={onClear}
        className="w-9 items-center justify-center active:opacity-60"
      >
        <Icon name="close" size={16} color="background" />
      </Pressable>
    </View>
  );
}
