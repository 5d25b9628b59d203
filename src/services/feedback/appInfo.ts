import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppInfo } from '@/domain/feedback';

export function getAppInfo(): AppInfo {
  return { appVersion: Constants.expoConfig?.version ?? 'unknown', platform: Platform.OS };
}
