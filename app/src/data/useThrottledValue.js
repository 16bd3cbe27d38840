import { throttle } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';

/** Follows `value` at most once in `intervalMs`, so that a drag does not start a query at each frame. */
export function useThrottledValue(value, intervalMs) {
  const [throttledValue, setThrottledValue] = useState(value);
  const updateValue = useMemo(() => throttle(setThrottledValue, intervalMs), [intervalMs]);
  useEffect(() => void updateValue(value), [updateValue, value]);
  useEffect(() => updateValue.cancel, [updateValue]);
  return throttledValue;
}
