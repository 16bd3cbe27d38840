import Papa from 'papaparse';
import { toWallClockDate } from '../calc/localTime.js';
import { roundOrNull } from '../calc/rounding.js';
import { getUnit } from '../calc/units.js';
import { SECONDS_PER_DAY } from '../constants/time.js';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's own pattern misses a formula that has several lines or follows white space, and it
// matches a negative number with a decimal comma.
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;
const LIST_SEPARATOR = '; ';
const UNIT_LABELS = { kmh: 'km/h', celsius: '°C', fahrenheit: '°F' };
const PACE_UNIT_LABELS = {
  perKm: '/km',
  perMi: '/mi',
  per100m: '/100m',
  per100yd: '/100yd',
  per500m: '/500m',
};

const CSV_OPTIONS = {
  escapeFormulae: FORMULA_PATTERN,
  // A spreadsheet that splits at both separators would otherwise start a cell inside the text.
  quotes: value => typeof value === 'string',
};

// Not a string, which would be quoted.
const toDecimalCommaCell = value =>
  typeof value === 'number' ? { toString: () => String(value).replace('.', ',') } : value;

const formatTimeOfDay = date => date.toISOString().slice(11, 19);

// With hours, because a spreadsheet reads 5:30 as five and a half of them.
function formatPace(unit, speedMps) {
  const paceS = Math.round(unit.fromStored(speedMps));
  return unit.isPace && paceS < SECONDS_PER_DAY ? formatTimeOfDay(new Date(paceS * 1000)) : null;
}

/** `[heading, getValue(activity)]` for each column. */
function listColumns(unitSystem) {
  const defineField = (heading, name) => [heading, activity => activity[name]];
  const getSpeedUnit = ({ sport }) => getUnit('speed', unitSystem, sport);
  function defineQuantity(heading, name, quantity, decimalCount) {
    const unit = getUnit(quantity, unitSystem);
    return [
      `${heading} (${UNIT_LABELS[unit.name] ?? unit.name})`,
      activity => roundOrNull(unit.fromStored(activity[name] ?? NaN), decimalCount),
    ];
  }
  return [
    defineField('Date', 'localDate'),
    [
      'Time',
      ({ startTimeMs, utcOffsetS }) => formatTimeOfDay(toWallClockDate(startTimeMs, utcOffsetS)),
    ],
    defineField('Title', 'title'),
    defineField('Sport', 'sport'),
    ['Sub-sport', activity => activity.customSportName ?? activity.subSport],
    defineField('Indoor', 'isIndoor'),
    defineField('Place', 'place'),
    defineQuantity('Distance', 'distanceM', 'distance', 3),
    defineField('Duration (s)', 'durationS'),
    defineField('Moving time (s)', 'movingTimeS'),
    defineField('Elapsed time (s)', 'elapsedS'),
    defineQuantity('Average speed', 'avgSpeedMps', 'speed', 2),
    ['Average pace', activity => formatPace(getSpeedUnit(activity), activity.avgSpeedMps)],
    ['Pace unit', activity => PACE_UNIT_LABELS[getSpeedUnit(activity).name]],
    defineQuantity('Ascent', 'ascentM', 'elevation', 1),
    defineQuantity('Descent', 'descentM', 'elevation', 1),
    defineField('Average heart rate (bpm)', 'avgHr'),
    defineField('Maximum heart rate (bpm)', 'maxHr'),
    defineField('Average power (W)', 'avgPowerW'),
    defineField('Weighted power (W)', 'normalizedPowerW'),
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

/**
 * The `header`, then `formatActivities` of described activities that also have `equipmentNames`.
 * Where the decimal separator is a comma, spreadsheets expect semicolons between cells.
 */
export function createActivityCsvFormat({ unitSystem, hasDecimalComma }) {
  const columns = listColumns(unitSystem);
  const options = { delimiter: hasDecimalComma ? ';' : ',', ...CSV_OPTIONS };
  const formatRows = rows => `${Papa.unparse(rows, options)}\r\n`;
  const toCell = hasDecimalComma ? toDecimalCommaCell : value => value;
  const toRow = activity => columns.map(([, getValue]) => toCell(getValue(activity)));
  return {
    header: BYTE_ORDER_MARK + formatRows([columns.map(([heading]) => heading)]),
    formatActivities: activities =>
      activities.length > 0 ? formatRows(activities.map(toRow)) : '',
  };
}
