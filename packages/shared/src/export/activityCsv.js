import Papa from 'papaparse';
import { toWallClockDate } from '../calc/localTime.js';
import { roundOrNull } from '../calc/rounding.js';
import { getUnit } from '../calc/units.js';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's own pattern misses a formula that has several lines or follows white space.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const LIST_SEPARATOR = '; ';
const UNIT_LABELS = { kmh: 'km/h', celsius: '°C', fahrenheit: '°F' };

const CSV_OPTIONS = {
  escapeFormulae: FORMULA_PATTERN,
  // A spreadsheet that also splits at semicolons would otherwise start a cell inside the text.
  quotes: value => typeof value === 'string',
};

const formatRows = rows => `${Papa.unparse(rows, CSV_OPTIONS)}\r\n`;

const formatLocalTime = ({ startTimeMs, utcOffsetS }) =>
  toWallClockDate(startTimeMs, utcOffsetS).toISOString().slice(11, 19);

/** `[heading, getValue(activity)]` for each column. */
function listColumns(unitSystem) {
  const defineField = (heading, name) => [heading, activity => activity[name]];
  function defineQuantity(heading, name, quantity, decimalCount) {
    const unit = getUnit(quantity, unitSystem);
    return [
      `${heading} (${UNIT_LABELS[unit.name] ?? unit.name})`,
      activity => roundOrNull(unit.fromStored(activity[name] ?? NaN), decimalCount),
    ];
  }
  return [
    defineField('Date', 'localDate'),
    ['Time', formatLocalTime],
    defineField('Title', 'title'),
    defineField('Sport', 'sport'),
    defineField('Sub-sport', 'subSport'),
    defineField('Indoor', 'isIndoor'),
    defineField('Place', 'place'),
    defineQuantity('Distance', 'distanceM', 'distance', 3),
    defineField('Duration (s)', 'durationS'),
    defineField('Moving time (s)', 'movingTimeS'),
    defineField('Elapsed time (s)', 'elapsedS'),
    defineQuantity('Average speed', 'avgSpeedMps', 'speed', 2),
    defineQuantity('Ascent', 'ascentM', 'elevation', 1),
    defineQuantity('Descent', 'descentM', 'elevation', 1),
    defineField('Average heart rate (bpm)', 'avgHr'),
    defineField('Maximum heart rate (bpm)', 'maxHr'),
    defineField('Average power (W)', 'avgPowerW'),
    defineField('Normalized power (W)', 'normalizedPowerW'),
    defineField('Maximum power (W)', 'maxPowerW'),
    [
      'Average cadence (/min)',
      ({ avgCadence, sport }) =>
        roundOrNull(getUnit('cadence', unitSystem, sport).fromStored(avgCadence ?? NaN)),
    ],
    defineField('Calories (kcal)', 'calories'),
    ['Training load', ({ trainingLoad }) => roundOrNull(trainingLoad, 1)],
    defineField('Effort (1-10)', 'rpe'),
    defineQuantity('Temperature', 'weatherTempC', 'temperature', 1),
    ['Tags', ({ tags }) => tags.join(LIST_SEPARATOR)],
    ['Equipment', ({ equipmentNames }) => equipmentNames.join(LIST_SEPARATOR)],
    defineField('Notes', 'notes'),
    defineField('Device', 'deviceName'),
    defineField('Source', 'source'),
    defineField('Start (UTC)', 'startTime'),
    defineField('Activity ID', 'id'),
  ];
}

/** The `header`, then `formatActivities` of described activities that also have `equipmentNames`. */
export function createActivityCsvFormat(unitSystem) {
  const columns = listColumns(unitSystem);
  const toRow = activity => columns.map(([, getValue]) => getValue(activity));
  return {
    header: BYTE_ORDER_MARK + formatRows([columns.map(([heading]) => heading)]),
    formatActivities: activities =>
      activities.length > 0 ? formatRows(activities.map(toRow)) : '',
  };
}
