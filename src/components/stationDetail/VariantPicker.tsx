import { useState } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { DATUM_DESCRIPTIONS } from '@/domain/datums';
import { isWeakAndVariable, listVariants, type StationVariant } from '@/domain/station';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import { useStoredVariants } from '@/hooks/useStoredVariants';

const PICKER_TEXTS = {
  tide: {
    title: 'Datum',
    intro: 'A datum is the level that counts as zero. It changes the heights, never the times.',
  },
  current: {
    title: 'Depth',
    intro: 'Current changes with depth. The shallowest is closest to what a boat feels.',
  },
};

interface VariantPickerProps extends StationVariant {
  onChange: (variant: string) => void;
}

/** Renders nothing at a station with a single datum or bin. */
export function VariantPicker({ station, variant, onChange }: VariantPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatter = useStationFormatter(station);
  const storedVariants = useStoredVariants(station);
  const variants = listVariants(station);
  if (variants.length < 2) return null;

  function describeOption(option: string): { title: string; description: string } {
    const datum = DATUM_DESCRIPTIONS[option];
    if (datum) return { title: `${option} · ${datum.name}`, description: datum.explanation };

    const title = formatter.formatVariant(option);
    const binLabel = formatter.formatBinDepth(option) ? `Bin ${option}` : 'Depth not published';
    const isWeak = isWeakAndVariable({ station, variant: option });
    return { title, description: isWeak ? `${binLabel} · weak and variable` : binLabel };
  }

  const { title, intro } = PICKER_TEXTS[station.type];
  const label = formatter.formatBinDepth(variant) ?? formatter.formatVariant(variant);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-[46px] flex-row items-center gap-0.5 rounded-full border border-border bg-surface pl-3.5 pr-2 active:opacity-60"
      >
        <Text weight="medium" maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
      <BottomSheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ScrollView role="radiogroup" showsVerticalScrollIndicator={false}>
          <Text color="textSecondary" className="px-5 pb-2">
            {intro}
          </Text>
          {variants.map((option) => (
            <OptionRow
              key={option}
              {...describeOption(option)}
              detail={storedVariants.includes(option) ? 'Saved' : undefined}
              isSelected={option === variant}
              onPress={() => {
                setIsSheetVisible(false);
                onChange(option);
              }}
            />
          ))}
        </ScrollView>
      </BottomSheet>
    </>
  );
}
