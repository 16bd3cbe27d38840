import { z } from 'zod';
import { KILOGRAMS_PER_POUND } from '../../calc/units.js';
import { groupBy } from '../../collections.js';
import { MILLISECONDS_PER_DAY } from '../../constants/time.js';
import { readCsvTable, requireColumns } from '../csvTable.js';
import { parseDateText } from '../dateText.js';
import { parseJson } from '../entryText.js';
import { addListing } from '../listings.js';
import { readDatedRows } from '../readDatedRows.js';
import { TimedSeries } from '../TimedSeries.js';
import {
  buildReading,
  buildSleepReading,
  describeSport,
  KILOGRAMS_BY_UNIT,
  listDayNumbers,
  optionalNumber,
  SECONDS_BY_UNIT,
} from './exportFields.js';

const ACTIVITIES_PATTERN = /(^|\/)activities\.csv$/i;
const WEIGHT_PATTERN = /(^|\/)weight\.csv$/i;
const SLEEP_PATTERN = /(^|\/)sleep\.csv$/i;
const SAMPLES_PATTERN =
  /(?:^|\/)raw_(?:hr|tracker|location)_(hr|latitude|longitude|altitude)\.csv$/i;

const SERIES_NAMES = { hr: 'hr', latitude: 'lat', longitude: 'lon', altitude: 'eleM' };
const ACTIVITY_COLUMN_NAMES = [
  'from',
  'to',
  'from (manual)',
  'to (manual)',
  'timezone',
  'activity type',
  'data',
];
const SLEEP_STAGE_NAMES = ['light (s)', 'deep (s)', 'rem (s)'];

/** Parses a workout's `data`, which the API has too, to device totals. */
export const withingsTotalsSchema = z
  .object({
    distance: optionalNumber,
    calories: optionalNumber,
    hr_average: optionalNumber,
    hr_max: optionalNumber,
  })
  .transform(data => ({
    distanceM: data.distance,
    calories: data.calories,
    avgHr: data.hr_average,
    maxHr: data.hr_max,
  }));

// Withings translates its headers, but keeps their order and their bracketed parts.
function getActivityColumnNames(names) {
  const [from, to, manualFrom, manualTo] = names;
  const isTranslated = manualFrom?.startsWith(`${from} (`) && manualTo?.startsWith(`${to} (`);
  return (
    requireColumns('from', 'to', 'activity type')(names) ??
    (isTranslated ? ACTIVITY_COLUMN_NAMES : null)
  );
}

function getSleepColumnNames(names) {
  const isTranslated = [2, 3, 4].every(index => names[index]?.endsWith('(s)'));
  return (
    requireColumns('to', 'light (s)')(names) ??
    (isTranslated ? ['from', 'to', ...SLEEP_STAGE_NAMES] : null)
  );
}

function getWeightColumnNames(names) {
  if (names.includes('date') && names.some(name => /^weight \((kg|lb)\)$/.test(name))) return names;
  const unit = /\((kg|lb)\)$/.exec(names[1])?.[0];
  return unit ? ['date', `weight ${unit}`] : null;
}

function readWorkout(row) {
  const [start, end] = ['from', 'to'].map(name =>
    parseDateText(row.getText(`${name} (manual)`) || row.getText(name)),
  );
  const series = new TimedSeries();
  function buildDrafts() {
    const deviceTotals = {
      elapsedS: (end.timeMs - start.timeMs) / 1000,
      ...parseJson(row.getText('data') || '{}', withingsTotalsSchema),
    };
    return [
      {
        ...describeSport(row.getText('activity type')),
        sourceId: `withings:${start.timeMs}`,
        startTimeMs: start.timeMs,
        utcOffsetS: start.utcOffsetS ?? 0,
        deviceTotals,
        series: series.buildSeries(),
      },
    ];
  }
  return { startMs: start.timeMs, endMs: end.timeMs, series, buildDrafts };
}

/** A row is `start,[durations],[values]`. The lists are not always quoted, so cells are rejoined. */
function listSamples(row, seriesName) {
  const [durations = [], values = []] = (row.cells.join().match(/\[[^[\]]*\]/g) ?? []).map(list =>
    list.slice(1, -1).split(',').map(parseFloat),
  );
  let timeMs = parseDateText(row.getText('start')).timeMs;
  // In a location row, any value after the first is not a coordinate.
  return values.slice(0, seriesName === 'hr' ? undefined : 1).map((value, index) => {
    const sample = { timeMs, value };
    timeMs += durations[index] * 1000;
    return sample;
  });
}

/** Each sample file covers the whole account, so only the samples inside a workout are kept. */
async function readSamples(archive, workouts) {
  const workoutsByDay = groupBy(
    workouts.flatMap(workout => listDayNumbers(workout).map(day => ({ ...workout, day }))),
    ({ day }) => day,
  );
  await archive.readEntries(SAMPLES_PATTERN, entry => {
    const seriesName = SERIES_NAMES[SAMPLES_PATTERN.exec(entry.name.toLowerCase())[1]];
    return readCsvTable(entry, requireColumns('start', 'value'), row => {
      for (const { timeMs, value } of listSamples(row, seriesName)) {
        const dayWorkouts = workoutsByDay.get(Math.floor(timeMs / MILLISECONDS_PER_DAY)) ?? [];
        for (const { startMs, endMs, series } of dayWorkouts) {
          if (timeMs >= startMs && timeMs <= endMs)
            series.addSample(seriesName, (timeMs - startMs) / 1000, value);
        }
      }
    });
  });
}

function readWeights(entry, readings) {
  const layout = { getColumnNames: getWeightColumnNames, dateColumnName: 'date' };
  return readDatedRows(entry, layout, (row, time) => {
    const weightKg =
      row.getQuantity('weight (kg)', KILOGRAMS_BY_UNIT) ??
      row.getQuantity('weight (lb)', { ...KILOGRAMS_BY_UNIT, '': KILOGRAMS_PER_POUND });
    readings.push(buildReading('weight', time, weightKg));
  });
}

function readNights(entry, readings) {
  const layout = { getColumnNames: getSleepColumnNames, dateColumnName: 'to' };
  return readDatedRows(entry, layout, (row, endTime) => {
    const [lightS, deepS, remS] = SLEEP_STAGE_NAMES.map(name =>
      row.getQuantity(name, SECONDS_BY_UNIT),
    );
    // Older trackers lack the other stages, but a night without light sleep is incomplete.
    if (lightS !== null) readings.push(buildSleepReading(endTime, lightS + deepS + remS));
  });
}

export const withingsExport = {
  entryPatterns: [ACTIVITIES_PATTERN, WEIGHT_PATTERN, SLEEP_PATTERN, SAMPLES_PATTERN],

  async readContents(archive, { listings, readings }) {
    const workouts = [];
    await archive.readEntries(ACTIVITIES_PATTERN, entry =>
      readCsvTable(entry, getActivityColumnNames, row => {
        const name = `${entry.name}:${row.rowNumber}`;
        try {
          workouts.push(readWorkout(row));
          addListing(listings, { name, buildDrafts: workouts.at(-1).buildDrafts });
        } catch (error) {
          addListing(listings, { name, buildDrafts: () => Promise.reject(error) });
        }
      }),
    );
    if (workouts.length > 0) await readSamples(archive, workouts);
    await archive.readEntries(WEIGHT_PATTERN, entry => readWeights(entry, readings));
    await archive.readEntries(SLEEP_PATTERN, entry => readNights(entry, readings));
  },
};
