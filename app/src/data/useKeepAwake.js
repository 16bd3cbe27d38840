import { useEffect } from 'react';
import { usePlatformAdapters } from './dependencies.js';

// The adapter has no reference count.
let referenceCount = 0;

/** Keeps a phone's screen on while any caller is mounted with `isEnabled`. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = usePlatformAdapters();
  useEffect(() => {
    if (!isEnabled || !keepAwake) return undefined;
    keepAwake.setEnabled(++referenceCount > 0);
    return () => keepAwake.setEnabled(--referenceCount > 0);
  }, [keepAwake, isEnabled]);
}
