import type { GlobalErrorUtils } from '@/services/feedback/crashHandler';

/** React Native's ErrorUtils for the preview, driven by the window's error event. */
export function createBrowserErrorUtils(): GlobalErrorUtils {
  // The browser logs an uncaught error itself, so the default handler has no work.
  let globalHandler: ReturnType<GlobalErrorUtils['getGlobalHandler']> = () => {};
  window.addEventListener('error', (event) => globalHandler(event.error ?? event.message, false));
  return {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => {
      globalHandler = handler;
    },
  };
}
