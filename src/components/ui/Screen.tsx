import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a back button and a smaller title than a tab. */
  hasBackButton?: boolean;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A titled page that stays clear of the status bar and the keyboard. */
export function Screen({ title, subtitle, hasBackButton = false, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
        style={{ marginTop: insets.top }}
      >
        {hasBackButton && <BackButton />}
        <View className="flex-1">
          <Text role="heading" variant={hasBackButton ? 'section' : 'title'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}
