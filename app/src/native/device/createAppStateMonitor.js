import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

// iOS reports 'inactive' under a system dialog, while the app is still on screen.
const isForegroundState = state => state !== 'background';

export function createAppStateMonitor(AppState) {
  const foreground = createObservableValue(isForegroundState(AppState.currentState));
  AppState.addEventListener('change', state => foreground.setValue(isForegroundState(state)));
  return { isForeground: foreground.getValue, subscribe: foreground.subscribe, pausesTimers: true };
}
