import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_LABELS = 900;
const MIN_WIDTH_FOR_PANE = 1140;
const SIDEBAR_WIDTHS = { labelled: 220, compact: 68 };
const PANE = { minWidth: 400, maxWidth: 640, widthFraction: 0.3 };

/** How the window's width is divided. `paneWidth` is 0 where the detail has no room beside the table. */
export function useWindowLayout() {
  const { width } = useWindowDimensions();
  const hasSidebarLabels = width >= MIN_WIDTH_FOR_LABELS;
  const sidebarWidth = SIDEBAR_WIDTHS[hasSidebarLabels ? 'labelled' : 'compact'];
  const paneWidth = Math.min(PANE.maxWidth, Math.max(PANE.minWidth, width * PANE.widthFraction));
  return {
    hasSidebarLabels,
    sidebarWidth,
    mainWidth: width - sidebarWidth,
    paneWidth: width >= MIN_WIDTH_FOR_PANE ? Math.round(paneWidth) : 0,
  };
}
