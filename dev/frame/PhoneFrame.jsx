import './frame.css';
import { useSyncExternalStore } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const FRAME_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// frame.css and panel.css use the same width.
const frameQuery = window.matchMedia('(min-width: 760px)');

function subscribeToFrameQuery(listener) {
  frameQuery.addEventListener('change', listener);
  return () => frameQuery.removeEventListener('change', listener);
}

function FrameInsets({ children }) {
  const browserInsets = useSafeAreaInsets();
  const isFramed = useSyncExternalStore(subscribeToFrameQuery, () => frameQuery.matches);
  return (
    <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : browserInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** Provides a phone's safe area while the frame is drawn, and the browser's own otherwise. */
export function PhoneFrame({ children }) {
  return (
    <SafeAreaProvider>
      <FrameInsets>{children}</FrameInsets>
    </SafeAreaProvider>
  );
}
