import { z } from 'zod';
import { METRES_PER_KILOMETRE } from '../../calc/units.js';
import { appendToGroup } from '../../collections.js';
import { itemFieldsSchema } from '../../equipment/equipmentSchemas.js';
import { readJson } from '../entryJson.js';
import { createMissingValueError, createRowGuard } from '../rowErrors.js';
import {
  defineOptional,
  numberSchema,
  optionalNumber,
  optionalText,
  parseItem,
} from './exportFields.js';

export const GARMIN_GEAR_TYPE = { pattern: /_gear\.json$/i };

const TYPES_BY_NAME = new Map([
  ['shoes', 'shoe'],
  ['bike', 'bike'],
]);

export const garminIdSchema = numberSchema.pipe(z.int().positive());

// Gear that has been in use "always" begins on 1970-01-01, which counts as no date.
const dateSchema = defineOptional(
  z
    .string()
    .transform(text => text.slice(0, 10))
    .pipe(z.iso.date())
    .transform(date => itemFieldsSchema.shape.startDate.safeParse(date).data),
);

const gearSchema = z.object({
  gearPk: garminIdSchema,
  displayName: optionalText,
  customMakeModel: optionalText,
  gearTypeName: optionalText,
  gearStatusName: optionalText,
  dateBegin: dateSchema,
  dateEnd: dateSchema,
  maximumMeters: optionalNumber,
});
const linkSchema = z.object({ activityId: garminIdSchema });

// An account without gear has one empty object.
const gearFileSchema = z.array(
  z.union([
    z.strictObject({}),
    z.object({
      gearDTOS: z.array(z.unknown()),
      gearActivityDTOs: z.record(z.string(), z.array(z.unknown())).optional(),
    }),
  ]),
);

function toEquipment(gear) {
  const [nickname, product, typeName] = [
    gear.displayName,
    gear.customMakeModel,
    gear.gearTypeName,
  ].map(text => text?.trim() ?? '');
  const status = gear.gearStatusName;
  if (!(nickname || product || typeName)) throw createMissingValueError('name');
  return {
    name: nickname || product || `${typeName} ${gear.gearPk}`,
    fullName: nickname && product && nickname !== product ? `${product} ${nickname}` : null,
    type: typeName ? (TYPES_BY_NAME.get(typeName.toLowerCase()) ?? 'other') : null,
    startDate: gear.dateBegin,
    endDate: gear.dateEnd,
    limitKm: gear.maximumMeters > 0 ? gear.maximumMeters / METRES_PER_KILOMETRE : null,
    retired: /retired/i.test(status) || (Boolean(gear.dateEnd) && !/active/i.test(status)),
  };
}

/** Adds the export's gear to the archive, and resolves a Map from each activity id to its items. */
export async function readGarminGear(archive) {
  const itemsByActivityId = new Map();
  const gearIds = new Set();

  function addLink(item, link) {
    const activityId = parseItem(linkSchema, link).activityId;
    appendToGroup(itemsByActivityId, activityId, item);
  }

  await archive.readEntries(GARMIN_GEAR_TYPE, async entry => {
    const { guardRow, assertAllRead } = createRowGuard();
    for (const { gearDTOS = [], gearActivityDTOs = {} } of await readJson(entry, gearFileSchema)) {
      for (const [index, unparsedGear] of gearDTOS.entries()) {
        guardRow(index + 1, () => {
          const gear = parseItem(gearSchema, unparsedGear);
          if (gearIds.has(gear.gearPk)) return;
          gearIds.add(gear.gearPk);
          const item = archive.addEquipment(toEquipment(gear));
          for (const link of gearActivityDTOs[gear.gearPk] ?? [])
            guardRow(index + 1, () => addLink(item, link));
        });
        await archive.yieldIfDue();
      }
    }
    assertAllRead();
  });
  return itemsByActivityId;
}
