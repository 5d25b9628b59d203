import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PALETTE } from './palette';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a radio button. */
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={4}
      style={isSelected ? [styles.button, styles.selectedButton] : styles.button}
    >
      {({ pressed }) => (
        <Text style={[styles.label, isSelected && styles.selectedLabel, pressed && styles.pressed]}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface PanelSectionProps {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function PanelSection({ title, role = 'group', children }: PanelSectionProps) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View role={role} aria-label={title} style={styles.controls}>
        {children}
      </View>
    </View>
  );
}

interface OptionSectionProps<Value extends string> {
  title: string;
  options: Record<Value, { label: string }>;
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}

export function OptionSection<Value extends string>(props: OptionSectionProps<Value>) {
  const { title, options, value, onChange } = props;
  return (
    <PanelSection title={title} role="radiogroup">
      {(Object.keys(options) as Value[]).map((optionValue) => (
        <PanelButton
          key={optionValue}
          label={options[optionValue].label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: PALETTE.textSecondary, fontSize: 13, fontWeight: '600' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  selectedButton: { backgroundColor: PALETTE.accent, borderColor: PALETTE.accent },
  label: { color: PALETTE.text, fontSize: 13, textAlign: 'center' },
  selectedLabel: { color: PALETTE.page },
  pressed: { opacity: 0.5 },
});
