import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/** An `appStateMonitor` that `setForeground(isForeground)` drives. */
export function createFakeAppStateMonitor() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isForeground: getValue, subscribe, setForeground: setValue };
}
