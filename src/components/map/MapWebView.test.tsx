import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { loadAssetFileUri } from '@/services/basemap/assetFile';

import { MapWebView } from './MapWebView';

const PAGE_URI = 'file:///cache/page.html';

jest.mock('@/services/basemap/assetFile', () => ({ loadAssetFileUri: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderWebView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onError: jest.fn() };
  const nativeViews = [];
  function createNodeMock() {
    nativeViews.push({ postMessage: jest.fn() });
    return nativeViews.at(-1);
  }
  loadAssetFileUri.mockResolvedValue(PAGE_URI);
  render(<MapWebView {...props} />, { createNodeMock });
  const webView = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  return { ...props, webView, nativeViews };
}

it('loads the page as a local file', async () => {
  const { webView } = await renderWebView();

  expect(webView.props).toMatchObject({
    source: { uri: PAGE_URI },
    allowFileAccess: true,
    allowingReadAccessToURL: PAGE_URI,
    originWhitelist: ['file://*'],
  });
});

it('passes on the text of a message from the page', async () => {
  const { webView, onMessage } = await renderWebView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'posts to a new WebView after %s',
  async (eventName) => {
    const { webView, ref, nativeViews } = await renderWebView();

    fireEvent(webView, eventName);
    ref.current.postMessage('text');

    expect(nativeViews.map(({ postMessage }) => postMessage.mock.calls)).toEqual([[], [['text']]]);
  },
);

it('reports a page asset that cannot be loaded', async () => {
  const onError = jest.fn();
  loadAssetFileUri.mockRejectedValue(new Error('The disk is full.'));

  render(<MapWebView ref={createRef()} onMessage={jest.fn()} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalled());
});
