import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playLongPressHaptic, playSelectionHaptic } from './haptics';

jest.mock('expo-haptics');

function getHapticCalls() {
  return {
    android: Haptics.performAndroidHapticsAsync.mock.calls,
    impact: Haptics.impactAsync.mock.calls,
    selection: Haptics.selectionAsync.mock.calls,
  };
}

beforeEach(() => jest.clearAllMocks());

it('plays a selection without the Android Vibrator', () => {
  playSelectionHaptic();
  expect(getHapticCalls()).toEqual(
    Platform.select({
      android: { android: [['clock-tick']], impact: [], selection: [] },
      ios: { android: [], impact: [], selection: [[]] },
    }),
  );
});

it('plays a long press without the Android Vibrator', () => {
  playLongPressHaptic();
  expect(getHapticCalls()).toEqual(
    Platform.select({
      android: { android: [['long-press']], impact: [], selection: [] },
      ios: { android: [], impact: [[]], selection: [] },
    }),
  );
});
