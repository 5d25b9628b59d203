import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { AppDependencies } from '@/dependencies';
import { createPlatformDependencies } from '@/platformDependencies';
import { createNoaaCatalogSource } from '@/services/catalog/noaaCatalogSource';
import { createExpoLocationProvider } from '@/services/expoLocationProvider';
import { createHttpFeedbackClient } from '@/services/feedback/feedbackClient';
import { createNetInfoMonitor } from '@/services/netInfoMonitor';
import { createNoaaPredictionSource, NOAA_BASE_URL } from '@/services/noaa/noaaPredictionSource';
import { createSystemClock } from '@/services/systemClock';

import { App } from './App';

const relayUrl = process.env.EXPO_PUBLIC_FEEDBACK_URL;

const dependencies: AppDependencies = {
  ...createPlatformDependencies(),
  predictionSource: createNoaaPredictionSource({ baseUrl: NOAA_BASE_URL }),
  catalogSource: createNoaaCatalogSource({ baseUrl: NOAA_BASE_URL }),
  feedbackClient: relayUrl ? createHttpFeedbackClient(relayUrl) : null,
  locationProvider: createExpoLocationProvider(),
  networkMonitor: createNetInfoMonitor(),
  clock: createSystemClock(),
};

registerRootComponent(() => createElement(App, { dependencies }));
