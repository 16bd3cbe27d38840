import { useEffect, useEffectEvent } from 'react';
import { useIsScreenFocused } from '../layout/useIsScreenFocused.js';

const registrations = new Set();

/** Handles "submit", "submitSheet" or "close" while the screen is focused and `handler` is set. */
export function useScreenCommand(name, handler) {
  const isEnabled = useIsScreenFocused() && Boolean(handler);
  const handleCommand = useEffectEvent(() => handler());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const registration = { name, runHandler: () => handleCommand() };
    registrations.add(registration);
    return () => registrations.delete(registration);
  }, [name, isEnabled]);
}

/** The desktop calls this for a key. The handler that was registered last runs. */
export function runScreenCommand(name) {
  [...registrations].findLast(registration => registration.name === name)?.runHandler();
}
