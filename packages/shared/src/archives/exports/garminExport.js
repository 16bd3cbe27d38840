import { z } from 'zod';
import { findSportByName } from '../../formats/sportNames.js';
import { readJsonItems } from '../entryJson.js';
import { createMissingValueError } from '../rowErrors.js';
import {
  defineOptional,
  numberSchema,
  optionalNumber,
  optionalText,
  parseItem,
  scaleValue,
} from './exportFields.js';
import { GARMIN_GEAR_TYPE, garminIdSchema, readGarminGear } from './garminGear.js';
import { GARMIN_READING_SOURCES } from './garminReadings.js';
import { readReadings } from './readingSources.js';

const SUMMARIES_TYPE = {
  pattern: /summarizedActivities\.json$/i,
  matchesHead: head => head.includes('"summarizedActivitiesExport"'),
  isList: true,
};

// The legs of a multisport activity have summaries of their own.
const CONTAINER_TYPE_PATTERN = /^multi_?sport|transition/i;
const DISTANCE_SPORTS = ['run', 'walk', 'hike'];
const RACE_EVENT_TYPE_ID = 1;
// Garmin's own factor, which gives back the whole kilocalories of the device.
const KILOJOULES_PER_KILOCALORIE = 4.19002;

// An earlier time is in seconds.
const timeMsSchema = defineOptional(numberSchema.pipe(z.number().min(Date.UTC(1971, 0))));

const summarySchema = z.object({
  activityId: defineOptional(garminIdSchema),
  name: optionalText,
  description: optionalText,
  activityType: optionalText,
  eventTypeId: optionalNumber,
  workoutRpe: optionalNumber,
  startTimeGmt: timeMsSchema,
  startTimeLocal: timeMsSchema,
  beginTimestamp: timeMsSchema,
  duration: optionalNumber,
  elapsedDuration: optionalNumber,
  movingDuration: optionalNumber,
  distance: optionalNumber,
  elevationGain: optionalNumber,
  elevationLoss: optionalNumber,
  avgHr: optionalNumber,
  maxHr: optionalNumber,
  avgPower: optionalNumber,
  calories: optionalNumber,
});

// Durations are in milliseconds, lengths in centimetres, and energy in kilojoules.
const toTotals = summary => ({
  durationS: scaleValue(summary.duration, 0.001),
  elapsedS: scaleValue(summary.elapsedDuration, 0.001),
  movingTimeS: scaleValue(summary.movingDuration, 0.001),
  distanceM: scaleValue(summary.distance, 0.01),
  ascentM: scaleValue(summary.elevationGain, 0.01),
  descentM: scaleValue(summary.elevationLoss, 0.01),
  avgHr: summary.avgHr,
  maxHr: summary.maxHr,
  avgPowerW: summary.avgPower,
  calories: summary.calories && Math.round(summary.calories / KILOJOULES_PER_KILOCALORIE),
});

function fillListing(listing, item, itemsByActivityId) {
  const summary = parseItem(summarySchema, item, listing.addWarning);
  const { activityId, activityType, startTimeLocal } = summary;
  const startTimeMs = summary.startTimeGmt ?? summary.beginTimestamp;
  const sportFields = findSportByName(activityType);
  if (!activityId) listing.addWarning(createMissingValueError('id'));
  if (!activityType) listing.addWarning(createMissingValueError('sport'));
  if (summary.distance == null && DISTANCE_SPORTS.includes(sportFields?.sport))
    listing.addWarning(createMissingValueError('distance'));
  listing.unknownSportName = sportFields ? null : activityType;
  listing.skipReason = CONTAINER_TYPE_PATTERN.test(activityType) ? 'multisport_part' : null;
  listing.matchesByTime = listing.copiesDeviceTotals = true;
  listing.equipment = itemsByActivityId.get(activityId) ?? [];
  listing.draft = {
    ...sportFields,
    // Without a file it was entered by hand, unless its file is in another part of the export.
    source: summary.maxHr ? 'file' : 'manual',
    sourceId: `garmin:${activityId || `${startTimeMs}:${summary.duration}`}`,
    startTimeMs,
    utcOffsetS: startTimeLocal && Math.round((startTimeLocal - startTimeMs) / 1000),
    title: summary.name,
    notes: summary.description,
    rpe: summary.workoutRpe && Math.round(summary.workoutRpe / 10),
    race: summary.eventTypeId === RACE_EVENT_TYPE_ID ? { officialTimeS: null } : null,
    deviceTotals: toTotals(summary),
  };
}

/** A multisport activity is not imported, so its race mark passes to its legs. */
function markRaceLegs(listings) {
  for (const { skipReason, draft: event } of listings) {
    if (!skipReason || !event.race) continue;
    const { elapsedS, durationS } = event.deviceTotals;
    for (const { draft } of listings) {
      const offsetS = (draft.startTimeMs - event.startTimeMs) / 1000;
      if (offsetS >= 0 && offsetS < (elapsedS ?? durationS)) draft.race = event.race;
    }
  }
}

const selectSummaryLists = root => [root].flat().map(part => part?.summarizedActivitiesExport);

export const garminExport = {
  entryTypes: [SUMMARIES_TYPE, GARMIN_GEAR_TYPE, ...GARMIN_READING_SOURCES],

  async readContents(archive) {
    const itemsByActivityId = await readGarminGear(archive);
    const listings = [];
    await archive.readEntries(SUMMARIES_TYPE, entry => {
      const addItem = (item, itemNumber) =>
        listings.push(
          archive.addListing(entry, itemNumber, listing =>
            fillListing(listing, item, itemsByActivityId),
          ),
        );
      return readJsonItems(entry, addItem, selectSummaryLists);
    });
    markRaceLegs(listings);
    await readReadings(archive, GARMIN_READING_SOURCES);
  },
};
