import { parseAppMessage, type AppMessage, type PageMessage } from '@/domain/map/messages';
import type { BasemapTile, TileAddress } from '@/domain/map/tiles';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function sendMessage(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function addMessageListener(listener: (message: AppMessage) => void): void {
  function handleEvent(event: Event): void {
    const message = event instanceof MessageEvent && parseAppMessage(String(event.data));
    if (message) listener(message);
  }
  // The WebView dispatches messages on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
}

export interface TileClient {
  requestTile(address: TileAddress): Promise<BasemapTile | null>;
  resolveRequest(requestId: number, tile: BasemapTile | null): void;
}

export function createTileClient(): TileClient {
  const resolversByRequestId = new Map<number, (tile: BasemapTile | null) => void>();
  let requestCount = 0;

  return {
    requestTile(address) {
      const requestId = (requestCount += 1);
      sendMessage({ type: 'tileRequest', requestId, address });
      return new Promise((resolve) => resolversByRequestId.set(requestId, resolve));
    },
    resolveRequest(requestId, tile) {
      resolversByRequestId.get(requestId)?.(tile);
      resolversByRequestId.delete(requestId);
    },
  };
}
