import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/dependencies';
import { createPlatformDependencies } from '@/platformDependencies';
import { createNoaaCatalogSource } from '@/services/catalog/noaaCatalogSource';
import { createHttpFeedbackClient } from '@/services/feedback/feedbackClient';

import { App } from '../App';
import { createBrowserErrorUtils } from './browserErrorUtils';
import { createDevDependencies } from './createDevDependencies';
import { createBrowserTileReader } from './map/browserTileReader';
import { createIframeMapWebView } from './map/iframeMapWebView';
import { DevFrame } from './panel/DevFrame';
import { browserShareSheet } from './share/browserShareSheet';

function createBrowserStandIns(): Partial<AppDependencies> {
  return {
    tileReader: createBrowserTileReader(),
    MapWebView: createIframeMapWebView(),
    shareSheet: browserShareSheet,
    errorUtils: createBrowserErrorUtils(),
    // react-native-web has no Appearance.setColorScheme, and always reports a screen reader.
    setColorScheme: () => {},
    isScreenReaderEnabled: () => Promise.resolve(false),
  };
}

const { devStore, noaaBaseUrl, feedbackRelayUrl, ...simulators } = createDevDependencies();

const dependencies: AppDependencies = {
  ...createPlatformDependencies(),
  ...(Platform.OS === 'web' && createBrowserStandIns()),
  ...simulators,
  catalogSource: createNoaaCatalogSource({ baseUrl: noaaBaseUrl }),
  feedbackClient: createHttpFeedbackClient(feedbackRelayUrl),
};

function DevApp() {
  return (
    <DevFrame devStore={devStore} clock={simulators.clock}>
      <App dependencies={dependencies} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
