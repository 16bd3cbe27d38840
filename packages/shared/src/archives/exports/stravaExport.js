import { METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../calc/units.js';
import { findSportByName } from '../../formats/sportNames.js';
import { findHeader, readCsvTable } from '../csvTable.js';
import { createMissingValueError } from '../rowErrors.js';
import { BEATS_BY_UNIT, METRES_BY_UNIT, SECONDS_BY_UNIT } from './exportFields.js';
import { getStravaColumnNames } from './stravaColumns.js';
import { readStravaGear, STRAVA_GEAR_TYPE } from './stravaGear.js';

const ACTIVITIES_TYPE = {
  pattern: /(^|\/)activities\.csv$/i,
  matchesHead: head => findHeader(head, getStravaColumnNames),
  isList: true,
};

// The display distance of these sports is in metres, and nobody covers this many kilometres.
const METRE_SPORTS = ['swim', 'row'];
const MIN_METRE_SPORT_DISTANCE_M = 100;

const OPTIONAL_TOTALS = [
  ['ascentM', 'elevation gain', METRES_BY_UNIT],
  ['descentM', 'elevation loss', METRES_BY_UNIT],
  ['avgHr', 'average heart rate', BEATS_BY_UNIT],
  ['maxHr', 'max heart rate', BEATS_BY_UNIT],
  ['avgPowerW', 'average watts', { '': 1, w: 1 }],
  ['calories', 'calories', { '': 1, kcal: 1 }],
];

const isSet = (row, columnName) =>
  /^(true|wahr|vrai|waar|ver|yes|1)/i.test(row.getText(columnName));

/** Either of two columns with one name can be empty. */
const getRepeatedQuantity = (row, columnName, factorsByUnit) =>
  row.getQuantity(`second ${columnName}`, factorsByUnit) ??
  row.getQuantity(columnName, factorsByUnit);

/** Learns the unit of the display distance from the activities whose metres are known. */
function createUnitDetector() {
  const voteCounts = { [METRES_PER_KILOMETRE]: 0, [METRES_PER_MILE]: 0, 1: 0 };
  const unitsM = [METRES_PER_KILOMETRE, METRES_PER_MILE, 1];
  return {
    addSample(displayDistance, distanceM) {
      const unitM = unitsM.find(value => Math.abs(distanceM / displayDistance / value - 1) < 0.2);
      if (unitM) voteCounts[unitM]++;
    },
    hasSamples: () => unitsM.some(unitM => voteCounts[unitM] > 0),
    getUnitM: () =>
      unitsM.reduce((best, unitM) => (voteCounts[unitM] > voteCounts[best] ? unitM : best)),
  };
}

/** Returns `{distanceM, displayDistance}`. The first is null where only the second is known. */
function readDistance(row, sport) {
  const distanceM = row.getQuantity('metres', METRES_BY_UNIT);
  const text = row.getText('distance');
  if (/\d\s*[a-z]+$/i.test(text))
    return { distanceM: distanceM ?? row.getQuantity('distance', METRES_BY_UNIT) };
  // Kilometres and miles have two decimals, so three digits follow a group separator.
  const isGrouped = METRE_SPORTS.includes(sport) && /^[1-9]\d?[.,]\d{3}$/.test(text);
  const displayDistance = isGrouped ? Number(text.replace(/\D/, '')) : row.getQuantity('distance');
  if (METRE_SPORTS.includes(sport) && displayDistance >= MIN_METRE_SPORT_DISTANCE_M)
    return { distanceM: distanceM ?? displayDistance };
  // The user may have moved the columns, and metres are never the far smaller number.
  return distanceM > 0 && displayDistance > (METRES_PER_KILOMETRE / 2) * distanceM
    ? { distanceM: displayDistance, displayDistance: distanceM }
    : { distanceM, displayDistance };
}

function fillListing(listing, row, findGear) {
  const readRequired = readValue => listing.tryReading(readValue, listing.addError);
  const readOptional = (columnName, factorsByUnit) =>
    listing.tryReading(() => getRepeatedQuantity(row, columnName, factorsByUnit));
  const { draft } = listing;
  draft.title = row.getText('activity name');
  // In a damaged row, the name of the file can stand in any column.
  listing.fileName =
    row.cells.find(cell => /^activities\/\S+$/.test(cell)) ?? (row.getText('filename') || null);
  listing.matchesByTime = !row.hasColumn('filename');
  const isIntact = readRequired(() => row.assertIntact()) !== null;
  draft.startTimeMs = readRequired(() => row.getTime('activity date').timeMs);
  if (!isIntact) return;

  const sportName = row.getText('activity type');
  const sportFields = findSportByName(sportName);
  const [elapsedS, movingTimeS] = ['elapsed time', 'moving time'].map(columnName =>
    readRequired(() => getRepeatedQuantity(row, columnName, SECONDS_BY_UNIT)),
  );
  const { distanceM = null, displayDistance = null } =
    readRequired(() => readDistance(row, sportFields?.sport)) ?? {};
  if (!sportName) listing.addWarning(createMissingValueError('sport'));
  if ((distanceM ?? displayDistance) === null)
    listing.addWarning(createMissingValueError('distance'));
  const deviceTotals = { elapsedS, movingTimeS, durationS: movingTimeS || elapsedS, distanceM };
  for (const [totalName, ...column] of OPTIONAL_TOTALS)
    deviceTotals[totalName] = readOptional(...column);

  const notes = ['activity description', 'activity private note'].map(name => row.getText(name));
  const gearName = row.getText('activity gear');
  listing.unknownSportName = sportFields ? null : sportName;
  listing.displayDistance = displayDistance;
  listing.equipment = gearName ? [findGear(gearName, sportFields?.sport)] : [];
  Object.assign(draft, sportFields, {
    source: listing.fileName ? 'file' : 'manual',
    notes: notes.filter(Boolean).join('\n\n'),
    tags: isSet(row, 'commute') || isSet(row, 'second commute') ? ['commute'] : [],
    race: isSet(row, 'competition') ? { officialTimeS: null } : null,
    rpe: readOptional('perceived exertion') || null,
    weatherTempC: readOptional('weather temperature'),
    deviceTotals,
  });
}

/** Sets what depends on other rows: whether the id is unique, and the unit of a display distance. */
function completeListing(listing, { id, idCounts, unitDetector }) {
  const { draft, displayDistance } = listing;
  const { startTimeMs, sport = 'other', deviceTotals = {} } = draft;
  // A spreadsheet rounds long ids, which makes different activities share one.
  if (/^\d+$/.test(id) && idCounts.get(id) === 1) draft.sourceId = `strava:${id}`;
  else if (startTimeMs) draft.sourceId = `strava:${startTimeMs}:${sport}:${deviceTotals.durationS}`;
  if (deviceTotals.distanceM !== null || displayDistance === null || listing.error) return;

  function applyUnit() {
    deviceTotals.distanceM = displayDistance * unitDetector.getUnitM();
    listing.checkDraft();
  }
  if (unitDetector.hasSamples()) applyUnit();
  listing.addFileDistance = distanceM => unitDetector.addSample(displayDistance, distanceM);
  listing.buildDrafts = async () => {
    applyUnit();
    if (displayDistance > 0 && !unitDetector.hasSamples())
      listing.addWarning(createMissingValueError('distance_unit'));
    return [draft];
  };
}

async function readActivities(entry, archive, findGear) {
  const idsByListing = new Map();
  const idCounts = new Map();
  const rowKeys = new Set();
  const unitDetector = createUnitDetector();

  function addRow(row) {
    const listing = archive.addListing(entry, row.rowNumber, newListing =>
      fillListing(newListing, row, findGear),
    );
    const { title, startTimeMs, deviceTotals } = listing.draft;
    const id = row.getText('activity id').replace(/\.0$/, '');
    const rowKey = [id, title, startTimeMs, deviceTotals?.elapsedS].join();
    if (rowKeys.has(rowKey) && !listing.error) listing.skipReason = 'listed_twice';
    else idCounts.set(id, (idCounts.get(id) ?? 0) + 1);
    rowKeys.add(rowKey);
    idsByListing.set(listing, id);
    unitDetector.addSample(listing.displayDistance, deviceTotals?.distanceM);
  }

  try {
    await readCsvTable(entry, getStravaColumnNames, addRow);
  } finally {
    for (const [listing, id] of idsByListing) {
      completeListing(listing, { id, idCounts, unitDetector });
      await archive.yieldIfDue();
    }
  }
}

export const stravaExport = {
  entryTypes: [ACTIVITIES_TYPE, STRAVA_GEAR_TYPE],

  async readContents(archive) {
    if (archive.listEntries(ACTIVITIES_TYPE).length === 0) return;
    const findGear = await readStravaGear(archive);
    await archive.readEntries(ACTIVITIES_TYPE, entry => readActivities(entry, archive, findGear));
  },
};
