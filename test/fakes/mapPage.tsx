import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import { parseAppMessage } from '@/domain/map/messages';

/** A `MapWebView` with no page behind it. The test sends the page's messages. */
export function createFakeMapPage() {
  /** The app's messages as the page parses them; an invalid one is null. */
  const messages = [];
  let hostProps;

  function MapWebView({ ref, onMessage, onError }) {
    useImperativeHandle(ref, () => ({
      postMessage: (text) => messages.push(parseAppMessage(text)),
    }));
    useEffect(() => {
      hostProps = { onMessage, onError };
    });
    return null;
  }

  return {
    MapWebView,
    messages,
    findLastMessage: (type) => messages.findLast((message) => message.type === type),
    sendMessage: (message) => act(async () => hostProps.onMessage(JSON.stringify(message))),
    failLoading: () => act(async () => hostProps.onError()),
  };
}
