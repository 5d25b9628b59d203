import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';

import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

// Below a screen's top row of buttons, which stays usable while a message shows.
const TOP_OFFSET = 60;

export function Snackbar() {
  const { message, hideSnackbar } = useStore(useStores().snackbar);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timerId = setTimeout(
      hideSnackbar,
      message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [message, hideSnackbar]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + TOP_OFFSET }}>
      <FadeInView key={text} fromOffsetY={-16}>
        <View
          role="alert"
          className="flex-row items-center rounded-2xl border border-text/30 bg-surface-raised py-1 pl-4 pr-1"
        >
          <Text weight="medium" className="flex-1 py-1.5">
            {text}
          </Text>
          {action ? (
            <Button
              label={action.label}
              variant="plain"
              isCompact
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
            />
          ) : (
            <IconButton icon="close" label="Dismiss" variant="plain" onPress={hideSnackbar} />
          )}
        </View>
      </FadeInView>
    </View>
  );
}
