import { LapwingError } from '../../LapwingError.js';
import { METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../calc/units.js';
import { classifySportName } from '../../formats/sportNames.js';
import { readCsvTable } from '../csvTable.js';
import { detectDayFirst, parseDateText } from '../dateText.js';
import { readText } from '../entryText.js';
import { addListing } from '../listings.js';
import { scaleValue, SECONDS_BY_UNIT } from './exportFields.js';
import { getStravaColumnNames } from './stravaColumns.js';
import { readStravaGear, STRAVA_GEAR_PATTERN } from './stravaGear.js';

const ACTIVITIES_PATTERN = /(^|\/)activities\.csv$/i;
const FILE_NAME_PATTERN = /activities\/\d+\.(fit|gpx|tcx)/;
// The display distance of a swim is in metres, and nobody swims this many kilometres.
const MIN_SWIM_DISTANCE_M = 100;

const COLUMN_NAMES_BY_TOTAL = {
  ascentM: 'elevation gain',
  descentM: 'elevation loss',
  avgHr: 'average heart rate',
  maxHr: 'max heart rate',
  avgPowerW: 'average watts',
  calories: 'calories',
};

/** Returns `{totals}`, or the `totalsError` that fails the activity if it has no file. */
function readTotals(row) {
  try {
    const totals = {
      elapsedS: row.getQuantity('elapsed time', SECONDS_BY_UNIT),
      movingTimeS: row.getQuantity('moving time', SECONDS_BY_UNIT),
      // Of the two distances, in display units and in metres, the second is never the smaller.
      distanceM: Math.max(0, row.getQuantity('distance'), ...row.listNumbers('distance')),
    };
    for (const [total, name] of Object.entries(COLUMN_NAMES_BY_TOTAL))
      totals[total] = row.getNumber(name);
    return { totals };
  } catch (totalsError) {
    return { totalsError };
  }
}

function readRow(row, columnNames) {
  const sportName = row.getText('activity type');
  const sportFields = classifySportName(sportName);
  // In a translated export, "other" may only mean that the sport's name is unknown.
  const isSportKnown =
    sportFields.sport !== 'other' || (sportName && !columnNames.includes(undefined));
  const notes = ['activity description', 'activity private note'].map(name => row.getText(name));
  return {
    rowNumber: row.rowNumber,
    id: row.getText('activity id'),
    dateText: row.getText('activity date'),
    fileName: row.getText('filename'),
    gearName: row.getText('activity gear'),
    ...readTotals(row),
    fields: {
      sourceId: null,
      ...(isSportKnown && sportFields),
      title: row.getText('activity name'),
      notes: notes.filter(Boolean).join('\n\n'),
      tags: /^(true|1)/i.test(row.getText('commute')) ? ['commute'] : null,
      rpe: row.getNumber('perceived exertion') || null,
      weatherTempC: row.getNumber('weather temperature'),
    },
  };
}

/** Old exports give only the display distance. The activities that have a file show its unit. */
function detectDistanceUnitM(distancesByListing) {
  const ratios = [...distancesByListing]
    .map(([{ totals }, distanceM]) => distanceM / totals?.distanceM)
    .filter(ratio => ratio > 0 && ratio < Infinity);
  const mileCount = ratios.filter(
    ratio => ratio > (METRES_PER_KILOMETRE + METRES_PER_MILE) / 2,
  ).length;
  return mileCount > ratios.length / 2 ? METRES_PER_MILE : METRES_PER_KILOMETRE;
}

class StravaListing {
  constructor({ rowNumber, id, dateText, fileName, gearName, totals, totalsError, fields }, table) {
    Object.assign(this, { rowNumber, dateText, fileName, totals, totalsError, fields, table });
    this.isManual = !fileName;
    this.equipment = gearName ? [table.getGear(gearName, fields.sport ?? 'other')] : [];
    // A spreadsheet rounds long ids, which makes different activities share one.
    if (/^\d+$/.test(id) && table.idCounts.get(id) === 1) fields.sourceId = `strava:${id}`;
    try {
      this.startTimeMs = parseDateText(dateText, table.isDayFirst).timeMs;
    } catch {
      // An activity with a file needs no date. For any other, buildDrafts reports this error.
    }
  }

  get name() {
    return this.fileName || `${this.table.entryName}:${this.rowNumber}`;
  }

  /** Only where the unit of the distance is certain. */
  get deviceTotals() {
    return this.table.hasMetres ? this.totals : undefined;
  }

  buildDrafts(distancesByListing) {
    const { table, totals, totalsError, fields } = this;
    if (totalsError) throw totalsError;
    const startTimeMs = parseDateText(this.dateText, table.isDayFirst).timeMs;
    table.distanceUnitM ??= detectDistanceUnitM(distancesByListing);
    const isInMetres = fields.sport === 'swim' && totals.distanceM >= MIN_SWIM_DISTANCE_M;
    const durationS = totals.movingTimeS || totals.elapsedS;
    const distanceM = scaleValue(totals.distanceM, isInMetres ? 1 : table.distanceUnitM);
    return [
      {
        source: this.isManual ? 'manual' : 'file',
        sourceId: `strava:${startTimeMs}:${fields.sport}:${durationS}`,
        sport: 'other',
        startTimeMs,
        deviceTotals: { ...totals, durationS, distanceM },
      },
    ];
  }
}

async function readActivities(entry, archive, { listings, equipment }) {
  const rows = [];
  const idCounts = new Map();
  const columnNames = await readCsvTable(entry, getStravaColumnNames, (csvRow, names) => {
    const row = readRow(csvRow, names);
    // A row of sums or a note that the user added.
    if (!/\d/.test(row.dateText) && !row.fileName.includes('.')) return;
    addListing(rows, row);
    idCounts.set(row.id, (idCounts.get(row.id) ?? 0) + 1);
  });
  if (!columnNames) {
    if (!FILE_NAME_PATTERN.test(await readText(entry))) return;
    throw new LapwingError(
      'unknown_layout',
      'No row has the columns Activity ID and Activity Date',
    );
  }
  const hasMetres = columnNames.indexOf('distance') < columnNames.lastIndexOf('distance');
  const table = {
    entryName: entry.name,
    idCounts,
    isDayFirst: detectDayFirst(rows.map(({ dateText }) => dateText)),
    hasMetres,
    distanceUnitM: hasMetres ? 1 : null,
    getGear: await readStravaGear(archive, equipment),
  };
  for (const row of rows) listings.push(new StravaListing(row, table));
}

export const stravaExport = {
  entryPatterns: [ACTIVITIES_PATTERN, STRAVA_GEAR_PATTERN],
  readContents: (archive, contents) =>
    archive.readEntries(ACTIVITIES_PATTERN, entry => readActivities(entry, archive, contents)),
};
