import { z } from 'zod';
import { KILOGRAMS_PER_POUND } from '../../calc/units.js';
import { findTimeZoneOffsetS } from '../../calc/timeZone.js';
import {
  findHeader,
  isPlausibleHeader,
  nameByPosition,
  readCsvTable,
  requireColumns,
} from '../csvTable.js';
import { parseLenientJson } from '../JsonSliceParser.js';
import { createMissingValueError, createValueError } from '../rowErrors.js';
import {
  buildReading,
  buildSleepReading,
  describeSport,
  KILOGRAMS_BY_UNIT,
  optionalNumber,
  parseItem,
  SECONDS_BY_UNIT,
  sumSleepStagesS,
} from './exportFields.js';
import { defineCsvReadings, readReadings } from './readingSources.js';
import { createSourceIdAssigner } from './startTimeIds.js';
import { readWithingsSeries, WITHINGS_SAMPLE_TYPE } from './withingsSeries.js';

// Withings translates some or all names of a header, but keeps their order and their units.
const WORKOUT_COLUMN_NAMES = [
  'from',
  'to',
  'from (manual)',
  'to (manual)',
  'timezone',
  'activity type',
  'data',
];
const SLEEP_STAGE_NAMES = ['light (s)', 'deep (s)', 'rem (s)'];

function getWorkoutColumnNames(names, rows) {
  const [from, to, manualFrom, manualTo] = names;
  const isWithings =
    ['from (manual)', 'to (manual)'].some(name => names.includes(name)) ||
    requireColumns('from', 'to', 'activity type')(names) ||
    (manualFrom?.startsWith(`${from} (`) && manualTo?.startsWith(`${to} (`)) ||
    (isPlausibleHeader(names, WORKOUT_COLUMN_NAMES.length) &&
      rows.some(cells => /^\{"[^]*"(calories|intensity)"/.test(cells[6])));
  return isWithings
    ? requireColumns('from', 'to')(nameByPosition(names, WORKOUT_COLUMN_NAMES))
    : null;
}

function getSleepColumnNames(names) {
  const hasStages = names.slice(2, 5).filter(name => /\([sс秒]\)$/.test(name)).length > 1;
  const columnNames = hasStages
    ? nameByPosition(names, ['from', 'to', ...SLEEP_STAGE_NAMES])
    : names;
  return requireColumns('to', ...SLEEP_STAGE_NAMES)(columnNames);
}

function getWeightColumnNames(names) {
  const weightName =
    names.find(name => /^(weight|gewicht|poids|peso) \(/.test(name)) ??
    (names.indexOf('date') > 0 ? '' : names[1]);
  const unit = /\((kg|кг|lb)s?\)$/.exec(weightName)?.[1];
  if (!unit || weightName.includes('mass (')) return null;
  const layoutNames = ['date', unit === 'lb' ? 'pounds' : 'kilograms'];
  const englishNames = names.map(name => (name === weightName ? layoutNames[1] : name));
  return requireColumns('date')(nameByPosition(englishNames, layoutNames));
}

function toWeightReading(row) {
  const weightKg =
    row.getQuantity('kilograms', KILOGRAMS_BY_UNIT) ??
    row.getQuantity('pounds', { ...KILOGRAMS_BY_UNIT, '': KILOGRAMS_PER_POUND });
  return buildReading('weight', row.getTime('date'), weightKg);
}

function toSleepReading(row) {
  const stagesS = SLEEP_STAGE_NAMES.map(name => row.getQuantity(name, SECONDS_BY_UNIT));
  return buildSleepReading(row.getTime('to'), sumSleepStagesS(...stagesS));
}

const WORKOUTS_TYPE = {
  pattern: /(^|\/)activities\.csv$/i,
  matchesHead: head => findHeader(head, getWorkoutColumnNames),
  isList: true,
};
const READING_SOURCES = [
  defineCsvReadings(/(^|\/)weight\.csv$/i, getWeightColumnNames, toWeightReading),
  defineCsvReadings(/(^|\/)sleep\.csv$/i, getSleepColumnNames, toSleepReading),
];

/** A workout's `data`, which the API has too. */
export const withingsDataSchema = z.object({
  calories: optionalNumber,
  manual_calories: optionalNumber,
  distance: optionalNumber,
  manual_distance: optionalNumber,
  pause_duration: optionalNumber,
  hr_average: optionalNumber,
  hr_max: optionalNumber,
});

/** The totals and corrections of a draft. A manual value of 0 means that the user has typed none. */
export const describeWithingsData = (data, elapsedS) => ({
  deviceTotals: {
    elapsedS,
    distanceM: data.distance,
    calories: data.manual_calories || data.calories,
    avgHr: data.hr_average,
    maxHr: data.hr_max,
  },
  corrections: {
    distanceM: data.manual_distance || null,
    durationS:
      data.pause_duration > 0 && data.pause_duration < elapsedS
        ? elapsedS - data.pause_duration
        : null,
  },
});

/** A spreadsheet that rewrites a time drops its offset, which the time zone then supplies. */
function readWorkoutTime(row, columnName) {
  const manualName = `${columnName} (manual)`;
  const usedName = row.getText(manualName) ? manualName : columnName;
  const { timeMs, utcOffsetS } = row.getTime(usedName);
  const zoneOffsetS = findTimeZoneOffsetS(row.getText('timezone'), timeMs) ?? utcOffsetS ?? 0;
  const hasOffset = utcOffsetS !== null || /(z|\+00:?00)$/i.test(row.getText(usedName));
  return { timeMs: hasOffset ? timeMs : timeMs - zoneOffsetS * 1000, utcOffsetS: zoneOffsetS };
}

function readData(row, listing) {
  const text = row.getText('data');
  if (!text) throw createMissingValueError('totals');
  const onError = () => listing.addWarning(createValueError('invalid_value', text));
  return listing.tryReading(
    () => parseItem(withingsDataSchema, parseLenientJson(text), listing.addWarning),
    onError,
  );
}

function fillListing(listing, row) {
  const sportName = row.getText('activity type');
  const draft = (listing.draft = describeSport(sportName));
  row.assertIntact();
  if (!sportName) listing.addWarning(createMissingValueError('sport'));
  const { timeMs, utcOffsetS } = readWorkoutTime(row, 'from');
  Object.assign(draft, { startTimeMs: timeMs, utcOffsetS });
  const elapsedS = (readWorkoutTime(row, 'to').timeMs - timeMs) / 1000;
  const data = listing.tryReading(() => readData(row, listing)) ?? {};
  Object.assign(draft, describeWithingsData(data, elapsedS));
}

/** A watch's workout mode has a row without data, beside that of the workout itself. */
async function identifyWorkouts(listings, modeListings, yieldIfDue) {
  const assignSourceId = createSourceIdAssigner('withings');
  const getRank = listing => (modeListings.has(listing) ? 2 : Number(!listing.draft.sport));
  const startTimesMs = new Set();
  // Of two rows for one workout, the one that names its sport is kept.
  for (const rank of [0, 1, 2]) {
    for (const listing of listings) {
      if (getRank(listing) !== rank || listing.error) continue;
      const { startTimeMs } = listing.draft;
      if (modeListings.has(listing) && startTimesMs.has(startTimeMs))
        listing.skipReason = 'listed_twice';
      startTimesMs.add(startTimeMs);
      assignSourceId(listing);
      await yieldIfDue();
    }
  }
}

export const withingsExport = {
  entryTypes: [WORKOUTS_TYPE, WITHINGS_SAMPLE_TYPE, ...READING_SOURCES],

  async readContents(archive) {
    const listings = [];
    const modeListings = new Set();
    await archive.readEntries(WORKOUTS_TYPE, entry =>
      readCsvTable(entry, getWorkoutColumnNames, row => {
        listings.push(
          archive.addListing(entry, row.rowNumber, listing => fillListing(listing, row)),
        );
        if (row.getText('data') === '{}') modeListings.add(listings.at(-1));
      }),
    );
    await identifyWorkouts(listings, modeListings, archive.yieldIfDue);
    await readWithingsSeries(archive, listings);
    await readReadings(archive, READING_SOURCES);
  },
};
