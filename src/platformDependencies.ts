import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, Appearance } from 'react-native';

import { MapWebView } from '@/components/map/MapWebView';
import { createFileTileReader } from '@/services/basemap/fileTileReader';
import { getAppInfo } from '@/services/feedback/appInfo';
import { generateUuid } from '@/services/feedback/uuid';
import { systemShareSheet } from '@/services/systemShareSheet';

/** The phone's facilities that the production and dev entry points both use. */
export function createPlatformDependencies() {
  return {
    storage: AsyncStorage,
    tileReader: createFileTileReader(),
    MapWebView,
    shareSheet: systemShareSheet,
    errorUtils: ErrorUtils,
    appInfo: getAppInfo(),
    generateUuid,
    setColorScheme: Appearance.setColorScheme,
    isScreenReaderEnabled: AccessibilityInfo.isScreenReaderEnabled,
  };
}
