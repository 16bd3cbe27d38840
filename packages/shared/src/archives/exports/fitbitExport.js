// Fitbit lists most exercises twice: in exercise-*.json, and in UserExercises_*.csv, which adds the
// UTC offset, more distances, and exercises that the first lacks.
import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { METRES_PER_KILOMETRE, METRES_PER_MILE, METRES_PER_YARD } from '../../calc/units.js';
import { appendToGroup } from '../../collections.js';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../constants/time.js';
import { findSportByName } from '../../formats/sportNames.js';
import { findHeader, readCsvTable, requireColumns } from '../csvTable.js';
import { readJsonItems } from '../entryJson.js';
import { createMissingValueError, createValueError } from '../rowErrors.js';
import {
  BEATS_BY_UNIT,
  defineOptional,
  describeSport,
  getListedPeriod,
  indexByDay,
  listDayNumbers,
  METRES_BY_UNIT,
  optionalNumber,
  optionalText,
  parseItem,
  scaleValue,
} from './exportFields.js';
import { FITBIT_READING_TYPES, parseFitbitDate, readFitbitReadings } from './fitbitReadings.js';
import { createFitbitSeriesReader, FITBIT_SAMPLE_TYPES } from './fitbitSeries.js';
import { createSourceIdAssigner } from './startTimeIds.js';

const getColumnNames = requireColumns('exercise start', 'exercise end');

const LOG_TYPE = {
  pattern: /(^|\/)exercise-\d+\.json$/i,
  matchesHead: head => head.includes('"logId"') && head.includes('"activeDuration"'),
  isList: true,
};
const TABLE_TYPE = {
  pattern: /(^|\/)UserExercises[\d_-]*\.csv$/i,
  matchesHead: head => findHeader(head, getColumnNames),
  isList: true,
};

const DISTANCE_UNITS = [
  [/kilom|^km$/i, METRES_PER_KILOMETRE],
  [/mile|^mi$/i, METRES_PER_MILE],
  [/^met(er|re)/i, 1],
  [/^yard/i, METRES_PER_YARD],
];
const METRES_BY_TABLE_UNIT = { ...METRES_BY_UNIT, '': METRES_BY_UNIT.mm };

// `activityName` is in the account's language, but these ids are the same in all.
const TYPE_IDS_BY_SPORT_NAME = {
  bike: [1071, 90001],
  spinning: [55001],
  run: [90009],
  treadmill: [20049, 90019],
  hike: [90012],
  walk: [90013],
  swim: [90024],
  weights: [2131, 91042, 91044],
  yoga: [52000, 52001],
  elliptical: [20047],
  tennis: [15675],
  'martial arts': [15430],
};

const logSchema = z.object({
  activityName: optionalText,
  activityTypeId: optionalNumber,
  startTime: z.string().catch(''),
  duration: optionalNumber,
  activeDuration: optionalNumber,
  distance: optionalNumber,
  distanceUnit: optionalText,
  calories: optionalNumber,
  averageHeartRate: optionalNumber,
  source: defineOptional(z.object({ name: optionalText })),
});

function describeLogSport({ activityName, activityTypeId }, listing) {
  const [typeName] =
    Object.entries(TYPE_IDS_BY_SPORT_NAME).find(([, ids]) => ids.includes(activityTypeId)) ?? [];
  if (!typeName && !activityName) listing.addWarning(createMissingValueError('sport'));
  return findSportByName(typeName) ?? describeSport(activityName ?? '');
}

function readLogDistanceM({ distance, distanceUnit }) {
  if (distance == null && distanceUnit) throw createMissingValueError('distance');
  if (!distance) return distance;
  const [, unitM] = DISTANCE_UNITS.find(([pattern]) => pattern.test(distanceUnit?.trim())) ?? [];
  if (!unitM) throw createValueError('invalid_value', `${distance} ${distanceUnit ?? ''}`.trim());
  return distance * unitM;
}

function fillFromLog(listing, item) {
  const log = parseItem(logSchema, item, listing.addWarning);
  listing.draft = {
    ...describeLogSport(log, listing),
    startTimeMs: listing.tryReading(() => parseFitbitDate(log.startTime).timeMs, listing.addError),
    deviceName: log.source?.name,
    deviceTotals: {
      elapsedS: scaleValue(log.duration ?? log.activeDuration, 0.001),
      durationS: scaleValue(log.activeDuration, 0.001),
      distanceM: listing.tryReading(() => readLogDistanceM(log)),
      calories: log.calories,
      avgHr: log.averageHeartRate,
    },
  };
}

function parseOffsetS(text) {
  if (!text) throw createMissingValueError('time_zone');
  const [, sign, hours, minutes] = /^'?([-−+]?)(\d\d?):(\d\d)(?::00)?$/.exec(text) ?? [];
  if (!(hours <= 14)) throw createValueError('invalid_value', text);
  const offsetS = hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE;
  return /[-−]/.test(sign) ? -offsetS : offsetS;
}

function fillFromRow(listing, row) {
  // What the user has typed replaces what the tracker measured.
  const readTotal = (name, factorsByUnit) =>
    listing.tryReading(
      () =>
        row.getQuantity(`manually logged ${name}`, factorsByUnit) ||
        row.getQuantity(`tracker ${name}`, factorsByUnit),
    );
  const sportName = row.getText('activity name');
  const draft = (listing.draft = describeSport(sportName));
  row.assertIntact();
  if (!sportName) listing.addWarning(createMissingValueError('sport'));
  if (!row.hasColumn('tracker total distance mm'))
    listing.addWarning(createMissingValueError('distance'));
  if (!/^(unspecified)?$/i.test(row.getText('deletion reason')))
    listing.skipReason = 'deleted_at_service';
  draft.startTimeMs = row.getTime('exercise start').timeMs;
  draft.utcOffsetS = listing.tryReading(() => parseOffsetS(row.getText('utc offset')));
  draft.deviceTotals = {
    elapsedS: (row.getTime('exercise end').timeMs - draft.startTimeMs) / 1000,
    distanceM: readTotal('total distance mm', METRES_BY_TABLE_UNIT),
    ascentM: readTotal('total altitude mm', METRES_BY_TABLE_UNIT) || null,
    calories: readTotal('total calories'),
    avgHr: readTotal('avg heart rate', BEATS_BY_UNIT),
    maxHr: readTotal('peak heart rate', BEATS_BY_UNIT),
  };
}

/** The log can hold what the tracker detected by itself during an exercise that the user started. */
function isSameExercise(row, log) {
  const [rowPeriod, { startMs, endMs }] = [row, log].map(getListedPeriod);
  const overlapMs = Math.min(rowPeriod.endMs, endMs) - Math.max(rowPeriod.startMs, startMs);
  return rowPeriod.startMs === startMs || overlapMs > (endMs - startMs) / 2;
}

const measureDifferenceS = ({ draft }, { draft: other }) =>
  Math.abs(draft.startTimeMs - other.startTimeMs) / 1000 +
  Math.abs(draft.deviceTotals.elapsedS - other.deviceTotals.elapsedS);

function completeFromLog(row, log) {
  const { draft } = row;
  const { deviceTotals, ...logFields } = log.draft;
  row.logStartTimeMs = logFields.startTimeMs;
  row.warning ??= log.warning;
  row.draft = { ...logFields, ...draft, ...((draft.sport ?? logFields.sport) && { title: null }) };
  if (draft.startTimeMs !== logFields.startTimeMs) return;
  for (const [name, value] of Object.entries(deviceTotals)) draft.deviceTotals[name] ||= value;
}

/** Merges each of `logs` into the row of the same exercise, and resolves those that were merged. */
async function mergeLogs(rows, logs, yieldIfDue) {
  const rowsByDay = await indexByDay(
    rows.filter(({ error }) => !error),
    yieldIfDue,
  );
  const logsByRow = new Map();
  for (const log of logs.filter(({ error }) => !error)) {
    const candidates = listDayNumbers(getListedPeriod(log)).flatMap(
      day => rowsByDay.get(day) ?? [],
    );
    const [row] = sortBy(
      candidates.filter(candidate => isSameExercise(candidate, log)),
      [
        ({ skipReason }) => Boolean(skipReason),
        candidate => measureDifferenceS(candidate, log),
        candidate => logsByRow.has(candidate),
      ],
    );
    if (row) appendToGroup(logsByRow, row, log);
    await yieldIfDue();
  }
  const mergedLogs = new Set();
  for (const [row, rowLogs] of logsByRow) {
    const [log, ...otherLogs] = sortBy(rowLogs, [candidate => measureDifferenceS(row, candidate)]);
    completeFromLog(row, log);
    mergedLogs.add(log);
    for (const otherLog of otherLogs) otherLog.skipReason = 'listed_twice';
    await yieldIfDue();
  }
  return mergedLogs;
}

async function readExercises(archive) {
  const [rows, logs] = [[], []];
  await archive.readEntries(TABLE_TYPE, entry =>
    readCsvTable(entry, getColumnNames, row =>
      rows.push(archive.addListing(entry, row.rowNumber, listing => fillFromRow(listing, row))),
    ),
  );
  await archive.readEntries(LOG_TYPE, entry =>
    readJsonItems(entry, (item, itemNumber) =>
      logs.push(archive.addListing(entry, itemNumber, listing => fillFromLog(listing, item))),
    ),
  );
  const mergedLogs = await mergeLogs(rows, logs, archive.yieldIfDue);
  archive.removeListings(mergedLogs);
  return [...rows, ...logs.filter(log => !mergedLogs.has(log))];
}

export const fitbitExport = {
  entryTypes: [LOG_TYPE, TABLE_TYPE, ...FITBIT_SAMPLE_TYPES, ...FITBIT_READING_TYPES],

  async readContents(archive) {
    const readSeries = createFitbitSeriesReader(archive);
    // The two lists have different ids, and those of the log exceed what JSON.parse keeps apart.
    const assignSourceId = createSourceIdAssigner('fitbit');
    for (const listing of await readExercises(archive)) {
      assignSourceId(listing, listing.logStartTimeMs);
      listing.buildDrafts = async () => [
        { ...listing.draft, series: await readSeries(getListedPeriod(listing)) },
      ];
      await archive.yieldIfDue();
    }
    await readFitbitReadings(archive);
  },
};
