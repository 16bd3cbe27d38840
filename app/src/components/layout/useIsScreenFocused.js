import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** React Navigation's `useIsFocused`, but true outside a navigator, where that throws. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(type => navigation?.addListener(type, listener));
      return () => removers.forEach(removeListener => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
