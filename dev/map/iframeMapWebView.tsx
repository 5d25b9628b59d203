import { useEffect, useImperativeHandle, useRef, useState, type ComponentType } from 'react';

import type { MapWebViewProps } from '@/components/map/MapWebView';

import pageAsset from '../../assets/map/page.html';
import { fetchAsset } from './fetchAsset';

/** Hosts the production map page in a sandboxed iframe. */
export function createIframeMapWebView(): ComponentType<MapWebViewProps> {
  const pageHtmlPromise = fetchAsset(pageAsset).then((response) => response.text());

  return function IframeMapWebView({ ref, onMessage, onError }: MapWebViewProps) {
    const iframeRef = useRef<HTMLIFrameElement>(null);
    const [pageHtml, setPageHtml] = useState<string>();

    useImperativeHandle(ref, () => ({
      // A sandboxed frame has an opaque origin, which only '*' matches.
      postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text, '*'),
    }));

    useEffect(() => {
      pageHtmlPromise.then(setPageHtml, onError);
    }, [onError]);

    useEffect(() => {
      function handleMessage({ source, data }: MessageEvent<string>): void {
        if (source === iframeRef.current?.contentWindow) onMessage(data);
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    if (pageHtml === undefined) return null;
    return (
      <iframe
        ref={iframeRef}
        title="Station map"
        sandbox="allow-scripts"
        srcDoc={pageHtml}
        style={{ flex: 1, border: 0 }}
      />
    );
  };
}
