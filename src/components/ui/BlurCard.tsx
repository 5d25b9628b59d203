import { clsx } from 'clsx';
import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';

// A blur is not always clipped by its parent, so it has the card's inner radius itself.
const BLUR_STYLE = [StyleSheet.absoluteFill, { borderRadius: 23, overflow: 'hidden' } as const];

/** The fill alone keeps text at 4.5:1 over any scene, because Android draws no blur here. */
export function BlurCard({ className, children, ...props }: ViewProps) {
  const { name, isDark } = useTheme();
  return (
    <View
      className={clsx('overflow-hidden rounded-3xl border border-on-scene/30', className)}
      {...props}
    >
      {/* The blur's gray tint has green and blue components. */}
      {name !== 'nightRed' && (
        <BlurView intensity={24} tint={isDark ? 'dark' : 'light'} style={BLUR_STYLE} />
      )}
      <View className={clsx('absolute inset-0', isDark ? 'bg-background/50' : 'bg-surface/80')} />
      {children}
    </View>
  );
}
