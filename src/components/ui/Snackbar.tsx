import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
  const { isScreenReaderEnabled } = useDependencies();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useAnnouncement(message?.text ?? null, message);

  useEffect(() => {
    if (message?.action) void isScreenReaderEnabled().then(setHasScreenReader);
  }, [message, isScreenReaderEnabled]);

  // Moving a screen reader's focus to the action can take longer than any timeout.
  const isPersistent = hasScreenReader && message?.action !== undefined;
  useEffect(() => {
    if (!message || isPersistent) return undefined;
    const timerId = setTimeout(
      hideSnackbar,
      message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [message, isPersistent, hideSnackbar]);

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
          {action && (
            <Button
              label={action.label}
              variant="plain"
              isCompact
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
            />
          )}
          {(!action || isPersistent) && (
            <IconButton icon="close" label="Dismiss" variant="plain" onPress={hideSnackbar} />
          )}
        </View>
      </FadeInView>
    </View>
  );
}
