import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 700;

/**
 * Has the screen reader speak `text` once it stops changing; null is silent. A new `occurrence`
 * repeats an unchanged text. Do not combine with aria-live, which only Android implements.
 */
export function useAnnouncement(text: string | null, occurrence?: object | null): void {
  useEffect(() => {
    if (text === null) return undefined;
    const timerId = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [text, occurrence]);
}

/** Like useAnnouncement, but silent until `text` first differs from its value at mount. */
export function useChangeAnnouncement(text: string | null): void {
  const [initialText] = useState(text);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && text !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? text : null);
}
