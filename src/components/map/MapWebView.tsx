import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { WebView } from 'react-native-webview';

import { loadAssetFileUri } from '@/services/basemap/assetFile';

import pageAsset from '../../../assets/map/page.html';

export interface MapWebViewHandle {
  postMessage(text: string): void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  onMessage: (text: string) => void;
  /** The page could not be loaded. */
  onError: () => void;
}

/** Hosts the bundled map page, which sends `ready` after each load. */
export function MapWebView({ ref, onMessage, onError }: MapWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string>();
  const [terminationCount, setTerminationCount] = useState(0);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => webViewRef.current?.postMessage(text),
  }));

  // An Android release build cannot load an asset module as `source`, so the page is a file.
  useEffect(() => {
    loadAssetFileUri(pageAsset).then(setPageUri, onError);
  }, [onError]);

  // Android cannot reuse a WebView whose process has ended, so a new `key` replaces it.
  const handleTermination = () => setTerminationCount((count) => count + 1);

  if (pageUri === undefined) return null;
  return (
    <WebView
      key={terminationCount}
      ref={webViewRef}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={handleTermination}
      onRenderProcessGone={handleTermination}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
