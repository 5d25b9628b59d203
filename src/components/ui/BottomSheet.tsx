import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeProvider';

import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 90;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, for a list or a search. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /** Content that can overflow supplies its own scroll view. */
  children: ReactNode;
}

function SheetPanel({ title, onClose, isFullHeight = false, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <Animated.View
      style={[
        offsetStyle,
        { marginTop: insets.top + 16, flexShrink: 1, flexGrow: Number(isFullHeight) },
      ]}
    >
      <View
        onAccessibilityEscape={onClose}
        className={clsx(
          'shrink overflow-hidden rounded-t-[28px] border border-b-0 border-border bg-surface',
          isFullHeight && 'grow',
        )}
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-center py-1 pl-5 pr-2">
              <Text role="heading" variant="section" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** `children` are mounted only while the sheet is visible. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const { variables } = useTheme();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      {/* A modal is a separate view hierarchy, outside the root's gestures and theme variables. */}
      <GestureHandlerRootView>
        <View className="flex-1" style={variables}>
          <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-scrim/60">
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={panelProps.onClose}
            />
            <SheetPanel {...panelProps} />
          </KeyboardAvoidingView>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
