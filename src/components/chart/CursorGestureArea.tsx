import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { floorToMinute, MINUTE_MS, type TimeRange } from '@/domain/time';

import type { CursorStore } from './cursorStore';

const LONG_PRESS_MS = 250;

interface CursorGestureAreaProps {
  cursorStore: CursorStore;
  /** The time range that spans `width`. */
  range: TimeRange;
  width: number;
  /** Leaves the cursor where the drag ends. */
  isPersistent?: boolean;
  children: ReactNode;
}

/** Moves the cursor on a horizontal drag or a long press, and leaves vertical drags to scroll. */
export function CursorGestureArea({
  cursorStore,
  range,
  width,
  isPersistent = false,
  children,
}: CursorGestureAreaProps) {
  const { startMs, endMs } = range;
  const gesture = useMemo(() => {
    function moveCursor({ x }: { x: number }): void {
      const timeMs = floorToMinute(startMs + (x / width) * (endMs - startMs));
      cursorStore.setState({ timeMs: Math.min(Math.max(timeMs, startMs), endMs - MINUTE_MS) });
    }
    function hideCursor(): void {
      if (!isPersistent) cursorStore.setState({ timeMs: null });
    }
    function attachHandlers(pan: PanGesture): PanGesture {
      return pan.runOnJS(true).onStart(moveCursor).onUpdate(moveCursor).onEnd(hideCursor);
    }
    return Gesture.Race(
      attachHandlers(Gesture.Pan().activeOffsetX([-8, 8]).failOffsetY([-12, 12])).withTestId(
        'chart-cursor',
      ),
      attachHandlers(Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS)),
    );
  }, [cursorStore, startMs, endMs, width, isPersistent]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
