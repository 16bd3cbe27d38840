export const ROW_HEIGHT = 32;
export const ROW_PADDING = 8;

// A column with `flexGrow` shares the spare width. The lowest `priority` is hidden first.
// `isIndented` keeps text apart from the right-aligned number before it.
const COLUMNS = [
  { field: 'title', width: 212, flexGrow: 3, priority: Infinity },
  { field: 'sport', width: 72, priority: 5 },
  { field: 'place', width: 86, flexGrow: 1, priority: 4 },
  { field: 'distanceM', width: 66, isNumeric: true, priority: 9 },
  { field: 'durationS', width: 68, isNumeric: true, priority: 8 },
  { field: 'avgSpeedMps', width: 92, isNumeric: true, priority: 7 },
  { field: 'avgHr', width: 42, isNumeric: true, priority: 3 },
  { field: 'avgPowerW', width: 62, isNumeric: true, priority: 6 },
  { field: 'ascentM', width: 62, isNumeric: true, priority: 2 },
  { field: 'trainingLoad', width: 50, isNumeric: true, priority: 1 },
  // These are off by default, so one that is turned on takes the room of a standard column.
  { field: 'avgCadence', width: 78, isNumeric: true, priority: 6.1 },
  { field: 'rpe', width: 58, isNumeric: true, priority: 6.2 },
  { field: 'equipment', width: 110, isIndented: true, flexGrow: 1, priority: 6.5 },
  { field: 'tags', width: 90, isIndented: true, flexGrow: 1, priority: 6.4 },
  { field: 'deviceName', width: 110, isIndented: true, flexGrow: 1, priority: 6.3 },
];

/** The columns that are not turned off in `choices` and that fit into `tableWidth`. */
export function fitColumns(choices, tableWidth, hasMonthHeaders) {
  // Without month headers, a date includes its year.
  const dateColumn = { field: 'date', width: hasMonthHeaders ? 94 : 104, priority: Infinity };
  const chosenColumns = [dateColumn, ...COLUMNS.filter(({ field }) => choices[field] !== false)];
  const getRequiredWidth = minPriority =>
    chosenColumns
      .filter(({ priority }) => priority >= minPriority)
      .reduce((total, { width }) => total + width, 2 * ROW_PADDING);
  return chosenColumns.filter(
    ({ priority }) => priority === Infinity || getRequiredWidth(priority) <= tableWidth,
  );
}

export const getCellStyle = ({ width, flexGrow = 0, isIndented }) => ({
  width,
  flexGrow,
  flexShrink: flexGrow,
  paddingLeft: isIndented ? 16 : 5,
  paddingRight: 5,
});
