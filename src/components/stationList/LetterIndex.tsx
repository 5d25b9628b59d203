import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import type { StationSection } from '@/domain/stationSections';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { playSelectionHaptic } from '@/services/haptics';

const MAX_LETTER_HEIGHT = 22;
const MIN_LABEL_HEIGHT = 14;
const PREVIEW_SIZE = 56;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  sections: StationSection[];
  onSelect: (section: StationSection) => void;
}

/** A column of section letters at the right edge. A tap or a drag selects the one under the finger. */
export function LetterIndex({ sections, onSelect }: LetterIndexProps) {
  const bottom = useBottomClearance();
  const [{ height }, onLayout] = useLayoutSize({ width: 0, height: 480 });
  const [selectedLetter, setSelectedLetter] = useState<string>();
  const [isTouched, setIsTouched] = useState(false);
  const selectedIndex = Math.max(
    0,
    sections.findIndex(({ letter }) => letter === selectedLetter),
  );
  const letterHeight = Math.min(MAX_LETTER_HEIGHT, height / sections.length);
  // A short screen labels every second or third letter; a drag still reaches each one.
  const labelInterval = Math.ceil(MIN_LABEL_HEIGHT / letterHeight);

  function selectSection(index: number): void {
    const section = sections[index];
    if (!section) return;
    setSelectedLetter(section.letter);
    onSelect(section);
    playSelectionHaptic();
  }

  function getIndexAt(y: number): number {
    return Math.min(Math.max(Math.floor(y / letterHeight), 0), sections.length - 1);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectSection(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => {
      setIsTouched(true);
      selectSection(getIndexAt(y));
    })
    .onUpdate(({ y }) => {
      if (getIndexAt(y) !== selectedIndex) selectSection(getIndexAt(y));
    })
    .onFinalize(() => setIsTouched(false));

  return (
    <View
      className="absolute right-0 top-2 justify-center"
      style={{ bottom, pointerEvents: 'box-none' }}
      onLayout={onLayout}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS maps role="slider" to no trait, so VoiceOver would send no adjust action.
          accessibilityRole="adjustable"
          aria-label="Jump to letter"
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={sections[selectedIndex]?.letter}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          className="w-11 pl-4"
        >
          {sections.map(({ letter }, index) => (
            <View key={letter} className="items-center" style={{ height: letterHeight }}>
              {index % labelInterval === 0 && (
                <Text variant="chart" weight="semibold" color="primary" className="absolute">
                  {letter}
                </Text>
              )}
            </View>
          ))}
          {isTouched && (
            <View
              className="absolute right-14 items-center justify-center rounded-full bg-primary"
              style={{
                width: PREVIEW_SIZE,
                height: PREVIEW_SIZE,
                top: (selectedIndex + 0.5) * letterHeight - PREVIEW_SIZE / 2,
              }}
            >
              <Text variant="title" color="background">
                {selectedLetter}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
