import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * True while another screen has the focus. Always false unless `isTracked`, so that, unlike with
 * useIsFocused, a caller that does not need the value is not rendered again on each navigation.
 */
export function useIsHidden(isTracked: boolean): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromBlur = navigation.addListener('blur', onChange);
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromBlur();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => isTracked && !navigation.isFocused());
}
