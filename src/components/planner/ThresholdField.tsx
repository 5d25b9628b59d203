import { clsx } from 'clsx';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import {
  formatThreshold,
  parseThreshold,
  stepThreshold,
  toggleSign,
} from '@/domain/planner/threshold';
import type { StationType } from '@/domain/station';
import type { ValueUnit } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const LABELS = {
  tide: { label: 'Height', quantity: 'height' },
  current: { label: 'Speed under', quantity: 'speed' },
};

interface ThresholdFieldProps {
  stationType: StationType;
  /** The datum or depth to which the value refers. */
  variantText: string;
  threshold: number;
  unit: ValueUnit;
  onChange: (threshold: number) => void;
}

/** A stepper whose value can be typed. Valid text applies at once; invalid text stays to be fixed. */
export function ThresholdField(props: ThresholdFieldProps) {
  const { stationType, variantText, threshold, unit, onChange } = props;
  const { label, quantity } = LABELS[stationType];
  const [draft, setDraft] = useState<{ text: string; threshold: number } | null>(null);
  // A step or a suggestion changes the threshold from outside the text, which ends the edit.
  if (draft && draft.threshold !== threshold) setDraft(null);

  const text = draft?.text ?? formatThreshold(threshold, unit);
  const parsed = draft && parseThreshold(draft.text, unit);
  const errorMessage = parsed && !parsed.isValid ? parsed.message : null;
  useAnnouncement(errorMessage);

  function changeText(nextText: string): void {
    const result = parseThreshold(nextText, unit);
    setDraft({ text: nextText, threshold: result.isValid ? result.threshold : threshold });
    if (result.isValid) onChange(result.threshold);
  }

  function finishEditing(): void {
    Keyboard.dismiss();
    if (errorMessage === null) setDraft(null);
  }

  function applyStep(direction: 1 | -1): void {
    Keyboard.dismiss();
    onChange(stepThreshold(threshold, unit, direction));
  }

  return (
    <View className="py-1.5 pl-4 pr-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <View>
          <Text>{label}</Text>
          <Text variant="caption" color="textSecondary">
            {variantText}
          </Text>
        </View>
        <View className="ml-auto flex-row items-center gap-1">
          <IconButton icon="minus" label={`Decrease ${quantity}`} onPress={() => applyStep(-1)} />
          <View
            className={clsx(
              'flex-row items-center rounded-xl border bg-surface-raised pr-2',
              errorMessage !== null
                ? 'border-error'
                : draft
                  ? 'border-primary'
                  : 'border-transparent',
            )}
          >
            <TextInput
              aria-label={`${label} (${unit}, ${variantText})`}
              inputMode="decimal"
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              value={text}
              onFocus={() => setDraft({ text, threshold })}
              onChangeText={changeText}
              onSubmitEditing={finishEditing}
              className="h-11 w-[68px] py-0 pl-0 pr-1 text-right font-medium text-[21px]"
            />
            <Text color="textSecondary" maxFontSizeMultiplier={1.2} className="min-w-5 pt-1">
              {unit}
            </Text>
          </View>
          <IconButton icon="plus" label={`Increase ${quantity}`} onPress={() => applyStep(1)} />
        </View>
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="error" className="pt-1.5 text-right">
          {errorMessage}
        </Text>
      )}
      {/* The decimal pad on iOS has neither a minus key nor a return key. */}
      {draft && (
        <View className="flex-row flex-wrap justify-end gap-2 pb-1 pt-2">
          {stationType === 'tide' && (
            <Button
              label="Change sign"
              icon="plus-minus-variant"
              variant="outlined"
              isCompact
              onPress={() => changeText(toggleSign(text))}
            />
          )}
          <Button label="Done" isCompact onPress={finishEditing} />
        </View>
      )}
    </View>
  );
}
