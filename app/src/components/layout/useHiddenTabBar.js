import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Hides the tab bar while `isHidden`. The caller's own bar then pads for the bottom inset. */
export function useHiddenTabBar(isHidden) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isHidden || !isFocused) return undefined;
    const tabNavigation = navigation.getParent();
    tabNavigation?.setOptions({ isTabBarHidden: true });
    return () => tabNavigation?.setOptions({ isTabBarHidden: false });
  }, [navigation, isHidden, isFocused]);
}
