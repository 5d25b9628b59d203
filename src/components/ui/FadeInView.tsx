import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 50;
const MAX_STAGGERED_INDEX = 6;

interface FadeInViewProps {
  /** Position in a list, which staggers the entry. */
  index?: number;
  /** Vertical distance from which the view slides in. */
  fromOffsetY?: number;
  children: ReactNode;
}

/** Reanimated skips the animation when the system's reduce-motion setting is on. */
export function FadeInView({ index = 0, fromOffsetY = 12, children }: FadeInViewProps) {
  const progress = useSharedValue(0);
  const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS;
  useEffect(() => progress.set(withDelay(delayMs, withTiming(1))), [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * fromOffsetY }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
