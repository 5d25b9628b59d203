import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  title: string;
  description?: string;
  /** Short text at the right, such as a count. */
  detail?: string;
  role?: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow({
  title,
  description,
  detail,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={[title, description, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3.5 px-5 py-2.5 active:opacity-60"
    >
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View className="flex-1">
        <Text variant="rowTitle" weight={isSelected ? 'semibold' : 'medium'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
    </Pressable>
  );
}
