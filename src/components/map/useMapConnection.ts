import { useCallback, useRef, useState } from 'react';

import { useDependencies } from '@/contexts/DependencyProvider';
import {
  parsePageMessage,
  type AppMessage,
  type MapBounds,
  type MapCamera,
} from '@/domain/map/messages';
import type { Point } from '@/domain/map/tiles';
import type { MapStore } from '@/stores/mapStore';

import type { MapWebViewHandle } from './MapWebView';

/** A new object for each load of the page, so that effects which depend on it run again. */
export interface MapConnection {
  sendMessage: (message: AppMessage) => void;
}

export interface MapViewport {
  camera: MapCamera;
  bounds: MapBounds;
}

/** Handles the page's messages. Spread `webViewProps` on the MapWebView. */
export function useMapConnection(store: MapStore) {
  const { tileReader } = useDependencies();
  const ref = useRef<MapWebViewHandle>(null);
  const [connection, setConnection] = useState<MapConnection>();
  const [viewport, setViewport] = useState<MapViewport>();
  const [anchor, setAnchor] = useState<Point | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function sendMessage(message: AppMessage): void {
    ref.current?.postMessage(JSON.stringify(message));
  }

  function onMessage(text: string): void {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case 'ready':
        return setConnection({ sendMessage });
      case 'tileRequest':
        return void tileReader
          .readTile(message.address)
          // The page leaves the tile blank and still draws the stations.
          .catch(() => null)
          .then((tile) => sendMessage({ type: 'tile', requestId: message.requestId, tile }));
      case 'viewportChange':
        return setViewport(message);
      case 'anchorChange':
        return setAnchor(message.anchor);
      case 'touchStart':
        return store.getState().startGesture();
      case 'press':
        return store.getState().selectStations(message.stationIds);
    }
  }

  const onError = useCallback(() => setHasFailed(true), []);

  return {
    webViewProps: { ref, onMessage, onError },
    connection,
    viewport,
    anchor,
    hasFailed,
    retry: () => setHasFailed(false),
  };
}
