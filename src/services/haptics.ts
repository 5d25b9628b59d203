import {
  AndroidHaptics,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, selectionAsync and impactAsync drive the Vibrator, which needs the VIBRATE permission
// that app.json blocks. Clock_Tick and Long_Press need no permission and exist on every API level.

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

export function playLongPressHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  else void impactAsync();
}
