import { z } from 'zod';
import { toLocalDate } from '../../calc/localTime.js';
import { METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../calc/units.js';
import { selectLargestGroup } from '../../collections.js';
import { MILLISECONDS_PER_DAY } from '../../constants/time.js';
import { readCsvTable, requireColumns } from '../csvTable.js';
import { parseDateText } from '../dateText.js';
import { readJson } from '../entryText.js';
import { addListing } from '../listings.js';
import { TimedSeries } from '../TimedSeries.js';
import {
  defineOptional,
  describeSport,
  listDayNumbers,
  optionalNumber,
  optionalText,
  scaleValue,
} from './exportFields.js';
import { FITBIT_READING_PATTERNS, parseFitbitDate, readFitbitReadings } from './fitbitReadings.js';

const EXERCISES_PATTERN = /(^|\/)exercise-\d+\.json$/i;
// One file for each kind of sample and UTC day.
const DAY_FILE_PATTERN = /(?:^|\/)((?:gps_location|heart_rate)_\d{4}-\d\d-\d\d)\.csv$/i;

const COLUMN_NAMES_BY_KIND = {
  gps_location: { lat: 'latitude', lon: 'longitude', eleM: 'altitude' },
  heart_rate: { hr: 'beats per minute' },
};

const DISTANCE_UNITS = [
  [/kilomet/i, METRES_PER_KILOMETRE],
  [/mile/i, METRES_PER_MILE],
];

// `activityName` is in the account's language, so the common types are also known by their id.
const SPORT_NAMES_BY_TYPE_ID = {
  90001: 'bike',
  90009: 'run',
  90012: 'hike',
  90013: 'walk',
  90024: 'swim',
};

const exerciseSchema = z.object({
  activityName: z.string().catch(''),
  activityTypeId: optionalNumber,
  startTime: z.string().catch(''),
  duration: z.coerce.number().catch(0),
  activeDuration: optionalNumber,
  distance: optionalNumber,
  distanceUnit: optionalText,
  calories: optionalNumber,
  averageHeartRate: optionalNumber,
  source: defineOptional(z.object({ name: optionalText })),
});

/** The rows inside `period`. When phone and tracker both recorded, only the fuller source counts. */
async function readRows(entries, { startMs, endMs }) {
  const samples = [];
  for (const entry of entries) {
    await readCsvTable(entry, requireColumns('timestamp'), row => {
      const { timeMs } = parseDateText(row.getText('timestamp'));
      if (timeMs < startMs || timeMs > endMs) return;
      samples.push({ timeS: (timeMs - startMs) / 1000, row });
    });
  }
  return selectLargestGroup(samples, ({ row }) => row.getText('data source'));
}

async function readSeries(dayEntriesByName, period) {
  const series = new TimedSeries();
  const dates = listDayNumbers(period).map(day => toLocalDate(day * MILLISECONDS_PER_DAY, 0));
  for (const [kind, columnNames] of Object.entries(COLUMN_NAMES_BY_KIND)) {
    const entries = dates.flatMap(date => dayEntriesByName.get(`${kind}_${date}`) ?? []);
    for (const { timeS, row } of await readRows(entries, period)) {
      for (const [seriesName, columnName] of Object.entries(columnNames)) {
        series.addSample(seriesName, timeS, row.getNumber(columnName));
      }
    }
  }
  return series.buildSeries();
}

async function toDraft(exercise, dayEntriesByName) {
  const sportFields = describeSport(exercise.activityName);
  const typeName = SPORT_NAMES_BY_TYPE_ID[exercise.activityTypeId];
  const [, unitM] = DISTANCE_UNITS.find(([pattern]) => pattern.test(exercise.distanceUnit)) ?? [];
  const startMs = parseFitbitDate(exercise.startTime).timeMs;
  return {
    ...(sportFields.sport === 'other' && typeName ? describeSport(typeName) : sportFields),
    // Newer values of `logId` exceed 2^53, so JSON.parse cannot keep them apart.
    sourceId: `fitbit:${startMs}`,
    startTimeMs: startMs,
    deviceName: exercise.source?.name,
    deviceTotals: {
      elapsedS: exercise.duration / 1000,
      durationS: scaleValue(exercise.activeDuration, 0.001),
      distanceM: scaleValue(exercise.distance, unitM),
      calories: exercise.calories,
      avgHr: exercise.averageHeartRate,
    },
    series: await readSeries(dayEntriesByName, { startMs, endMs: startMs + exercise.duration }),
  };
}

export const fitbitExport = {
  entryPatterns: [EXERCISES_PATTERN, DAY_FILE_PATTERN, ...FITBIT_READING_PATTERNS],

  async readContents(archive, { listings, readings }) {
    const dayEntriesByName = new Map(
      archive
        .listEntries(DAY_FILE_PATTERN)
        .map(entry => [DAY_FILE_PATTERN.exec(entry.name.toLowerCase())[1], entry]),
    );
    await archive.readEntries(EXERCISES_PATTERN, async entry => {
      (await readJson(entry, z.array(exerciseSchema))).forEach((exercise, index) => {
        const buildDrafts = async () => [await toDraft(exercise, dayEntriesByName)];
        addListing(listings, { name: `${entry.name}:${index + 1}`, buildDrafts });
      });
    });
    await readFitbitReadings(archive, readings);
  },
};
