import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_LABELS = 900;
const MIN_WIDTH_FOR_PANE = 1260;
const SIDEBAR_WIDTHS = { labelled: 220, compact: 68 };
const PANE = { minWidth: 400, maxWidth: 640, widthFraction: 0.28 };

/** How the window's width is divided. `paneWidth` is 0 where the detail has no room beside the table. */
export function useWindowLayout() {
  const { width } = useWindowDimensions();
  const hasSidebarLabels = width >= MIN_WIDTH_FOR_LABELS;
  const sidebarWidth = SIDEBAR_WIDTHS[hasSidebarLabels ? 'labelled' : 'compact'];
  const paneWidth = clamp(width * PANE.widthFraction, PANE.minWidth, PANE.maxWidth);
  return {
    hasSidebarLabels,
    sidebarWidth,
    mainWidth: width - sidebarWidth,
    paneWidth: width >= MIN_WIDTH_FOR_PANE ? Math.round(paneWidth) : 0,
  };
}
