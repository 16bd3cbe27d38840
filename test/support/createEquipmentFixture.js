import { buildDraft } from './buildDraft.js';
import { createTestServices } from './createTestServices.js';

/** Noon UTC on `monthDay` ("06-15") of 2026. The fake clock stands at noon on 6 October 2026. */
export const getNoonMs = monthDay => Date.parse(`2026-${monthDay}T12:00:00Z`);

/** createTestServices, with shorthands for arranging equipment and activities. */
export async function createEquipmentFixture(adapterOverrides) {
  const dependencies = await createTestServices(adapterOverrides);
  const { activities, equipment } = dependencies.services;

  /** Resolves the id of a one-hour activity that starts at 07:00 UTC. */
  const createActivityAdder = sport => async (monthDay, distanceKm, equipmentIds, fields) => {
    const startTime = `2026-${monthDay}T07:00:00Z`;
    const values = { source: 'manual', sport, startTime, durationS: 3600, equipmentIds };
    const draft = buildDraft({ ...values, distanceM: distanceKm * 1000, ...fields });
    return (await activities.saveDrafts([draft]))[0].activity.id;
  };

  return {
    ...dependencies,
    activities,
    equipment,
    addRun: createActivityAdder('run'),
    addRide: createActivityAdder('ride'),

    /** Resolves the id of an item that is named after its type and starts on 1 January. */
    addItem: async (type, fields) =>
      (await equipment.createEquipment({ name: type, type, startDate: '2026-01-01', ...fields }))
        .id,

    /** `bikeIdsByPartId` has null for the shelf. */
    moveParts: (monthDay, bikeIdsByPartId) =>
      equipment.moveParts({
        placements: Object.entries(bikeIdsByPartId).map(([partId, bikeId]) => ({ partId, bikeId })),
        timeMs: getNoonMs(monthDay),
      }),

    async readUsedKm(...equipmentIds) {
      const items = await equipment.listEquipment();
      return equipmentIds.map(id => items.find(item => item.id === id).usedKm);
    },

    readLinkedIds: async activityId => (await activities.getActivity(activityId)).equipmentIds,

    takeNoticeKinds: async () => (await equipment.takeWearNotices()).map(notice => notice.kind),
  };
}
