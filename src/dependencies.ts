import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { MapWebViewProps } from '@/components/map/MapWebView';
import type { AppInfo } from '@/domain/feedback';
import type { TileReader } from '@/services/basemap/tileReader';
import type { CatalogSource } from '@/services/catalog/catalogSource';
import type { Clock } from '@/services/clock';
import type { GlobalErrorUtils } from '@/services/feedback/crashHandler';
import type { FeedbackClient } from '@/services/feedback/feedbackClient';
import type { LocationProvider } from '@/services/location';
import type { NetworkMonitor } from '@/services/networkMonitor';
import type { PredictionSource } from '@/services/predictionSource';
import type { ShareSheet } from '@/services/shareSheet';
import type { KeyValueStorage } from '@/services/storage';

/** Everything that a browser or a test cannot supply. Each entry point passes its own to App. */
export interface AppDependencies {
  predictionSource: PredictionSource;
  catalogSource: CatalogSource;
  /** Null in a build without a relay address. */
  feedbackClient: FeedbackClient | null;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  storage: KeyValueStorage;
  tileReader: TileReader;
  MapWebView: ComponentType<MapWebViewProps>;
  shareSheet: ShareSheet;
  errorUtils: GlobalErrorUtils;
  appInfo: AppInfo;
  generateUuid: () => string;
  setColorScheme: (colorScheme: ColorSchemeName) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
}
