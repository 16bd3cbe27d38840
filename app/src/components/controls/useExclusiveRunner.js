import { useRef } from 'react';

/**
 * Returns `runExclusively(operation)`, which skips `operation` while the promise of an earlier one is
 * pending. Unlike an `isLoading` state, this takes effect before the next render.
 */
export function useExclusiveRunner() {
  const isPendingRef = useRef(false);
  return function runExclusively(operation) {
    if (isPendingRef.current) return undefined;
    const result = operation();
    if (!result?.finally) return result;
    isPendingRef.current = true;
    return result.finally(() => (isPendingRef.current = false));
  };
}
