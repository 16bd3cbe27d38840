import { useWindowDimensions } from 'react-native';
import { MIN_REGULAR_WIDTH } from '../../theme/tokens.js';

/** Whether a line holds less text than on a regular phone: the window is small or the text large. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
