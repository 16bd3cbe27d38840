import { z } from 'zod';
import { METRES_PER_KILOMETRE } from '../../calc/units.js';
import { classifySportName } from '../../formats/sportNames.js';
import { readJson } from '../entryText.js';
import { addListing } from '../listings.js';
import { optionalId, optionalNumber, optionalText, scaleValue } from './exportFields.js';

const SUMMARIES_PATTERN = /summarizedActivities\.json$/i;
const GEAR_PATTERN = /_gear\.json$/i;

// The legs of a multisport activity have summaries of their own.
const CONTAINER_TYPE_PATTERN = /^multi_?sport|transition/i;

const GEAR_KINDS = new Map([
  ['shoes', { type: 'shoe', sport: 'run' }],
  ['bike', { type: 'bike', sport: 'ride' }],
]);

const summarySchema = z.object({
  activityId: optionalId,
  name: optionalText,
  description: optionalText,
  activityType: optionalText,
  startTimeGmt: optionalNumber,
  startTimeLocal: optionalNumber,
  beginTimestamp: optionalNumber,
  duration: optionalNumber,
  elapsedDuration: optionalNumber,
  movingDuration: optionalNumber,
  distance: optionalNumber,
  elevationGain: optionalNumber,
  avgHr: optionalNumber,
  maxHr: optionalNumber,
});
const summaryFileSchema = z.array(z.object({ summarizedActivitiesExport: z.array(summarySchema) }));

const gearSchema = z.object({
  gearPk: optionalId,
  displayName: optionalText,
  customMakeModel: optionalText,
  gearTypeName: z.string().trim().catch('Other'),
  gearStatusName: optionalText,
  dateBegin: optionalText,
  maximumMeters: optionalNumber,
});
const gearFileSchema = z.array(
  z.object({
    gearDTOS: z.array(gearSchema).catch([]),
    gearActivityDTOs: z.record(z.string(), z.array(z.object({ activityId: optionalId }))).catch({}),
  }),
);

function toEquipment(gear) {
  return {
    name:
      gear.displayName?.trim() ||
      gear.customMakeModel?.trim() ||
      `${gear.gearTypeName} ${gear.gearPk}`,
    ...(GEAR_KINDS.get(gear.gearTypeName.toLowerCase()) ?? { type: 'other', sport: 'other' }),
    startDate: z.iso.date().safeParse(gear.dateBegin?.slice(0, 10)).data,
    limitKm: gear.maximumMeters > 0 ? gear.maximumMeters / METRES_PER_KILOMETRE : null,
    retired: gear.gearStatusName?.toLowerCase() === 'retired',
  };
}

async function readGear(archive, equipment) {
  const itemsByActivityId = new Map();
  await archive.readEntries(GEAR_PATTERN, async entry => {
    for (const { gearDTOS, gearActivityDTOs } of await readJson(entry, gearFileSchema)) {
      for (const gear of gearDTOS) {
        const item = toEquipment(gear);
        equipment.push(item);
        for (const link of gearActivityDTOs[gear.gearPk] ?? []) {
          const activityId = String(link.activityId);
          itemsByActivityId.set(activityId, [...(itemsByActivityId.get(activityId) ?? []), item]);
        }
      }
    }
  });
  return itemsByActivityId;
}

// Durations are in milliseconds, and lengths in centimetres.
const toTotals = summary => ({
  durationS: scaleValue(summary.duration, 0.001),
  elapsedS: scaleValue(summary.elapsedDuration, 0.001),
  movingTimeS: scaleValue(summary.movingDuration, 0.001),
  distanceM: scaleValue(summary.distance, 0.01),
  ascentM: scaleValue(summary.elevationGain, 0.01),
  avgHr: summary.avgHr,
  maxHr: summary.maxHr,
});

function toListing(summary) {
  const { activityId, activityType, startTimeGmt, startTimeLocal } = summary;
  const startTimeMs = startTimeGmt ?? summary.beginTimestamp;
  // Without a file it was entered by hand, unless its file is in another part of the export.
  const source = summary.maxHr ? 'file' : 'manual';
  const deviceTotals = toTotals(summary);
  return {
    startTimeMs,
    deviceTotals,
    fields: {
      ...(activityType && classifySportName(activityType)),
      sourceId: activityId && `garmin:${activityId}`,
      title: summary.name,
      notes: summary.description,
      utcOffsetS:
        startTimeGmt && startTimeLocal && Math.round((startTimeLocal - startTimeGmt) / 1000),
    },
    buildDrafts: () => [{ source, sport: 'other', startTimeMs, deviceTotals }],
  };
}

export const garminExport = {
  entryPatterns: [SUMMARIES_PATTERN, GEAR_PATTERN],

  async readContents(archive, { listings, equipment }) {
    const itemsByActivityId = await readGear(archive, equipment);
    await archive.readEntries(SUMMARIES_PATTERN, async entry => {
      const parts = await readJson(entry, summaryFileSchema);
      for (const summary of parts.flatMap(part => part.summarizedActivitiesExport)) {
        if (CONTAINER_TYPE_PATTERN.test(summary.activityType)) continue;
        addListing(listings, {
          ...toListing(summary),
          name: `${entry.name}:${summary.activityId}`,
          equipment: itemsByActivityId.get(String(summary.activityId)),
        });
      }
    });
  },
};
