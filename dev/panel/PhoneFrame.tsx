import { useEffect, useRef, useState, type CSSProperties } from 'react';

import { PALETTE } from './palette';

export const PHONE_FRAME_NAME = 'fairtide-phone';

// A frame reports no event for history.pushState, so its URL is polled.
const URL_POLL_INTERVAL_MS = 200;

const FRAME_STYLE: CSSProperties = {
  width: 390,
  height: 844,
  maxHeight: '100%',
  border: 0,
  borderRadius: 28,
  boxShadow: `0 0 0 6px ${PALETTE.border}`,
};

/**
 * Loads the page's own URL in a phone-sized iframe, where modals and window dimensions are those
 * of a phone. The address bar follows the frame, so a reload returns to the same screen.
 */
export function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(() => window.location.href);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(window.location.origin) && frameUrl !== window.location.href) {
        window.history.replaceState(null, '', frameUrl);
      }
    }, URL_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <iframe
      ref={frameRef}
      name={PHONE_FRAME_NAME}
      title="Fairtide"
      src={initialUrl}
      style={FRAME_STYLE}
    />
  );
}
