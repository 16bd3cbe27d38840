import { useState } from 'react';

/** Whether a sheet or dialog is shown: `{isVisible, open, close}`. */
export function useOverlay() {
  const [isVisible, setIsVisible] = useState(false);
  return { isVisible, open: () => setIsVisible(true), close: () => setIsVisible(false) };
}
