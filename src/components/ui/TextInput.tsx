import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';
import { withOpacity } from '@/theme/palettes';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** Themed text, cursor and keyboard. `className` supplies the font, size and box. */
export function TextInput({ className, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={withOpacity(colors.primary, 0.6)}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      className={clsx('text-text outline-none', className)}
      {...props}
    />
  );
}
