import { reminderSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { requireActiveItem, requireRecord } from './catalogLookup.js';
import { assertNotFuture } from './mountPlans.js';

/** The user's edits of service reminders and the service log. Each resolves `{undoId}`. */
export function createReminderMethods({ clock, equipmentStore: { applyUndoableChange } }) {
  const getNowMs = () => Math.floor(clock.getTimeMs());

  const patchRecord = (tableKey, id, fields) =>
    applyUndoableChange(catalog => ({
      [tableKey]: [{ ...fields, id: requireRecord(catalog[tableKey], id).id }],
    }));

  return {
    /** The first interval starts now. Also resolves the `reminderId`. */
    async createReminder(equipmentId, input) {
      const reminder = { ...parseInput(reminderSchema, input), id: createUuid(), equipmentId };
      const { undoId } = await applyUndoableChange(catalog => {
        requireActiveItem(catalog, equipmentId);
        return { reminders: [{ ...reminder, createdAtMs: getNowMs() }] };
      });
      return { undoId, reminderId: reminder.id };
    },

    updateReminder: (reminderId, input) =>
      patchRecord('reminders', reminderId, parseInput(reminderSchema, input)),

    /** Its entries stay in the service log. */
    deleteReminder: reminderId => patchRecord('reminders', reminderId, { deleted: true }),

    /** Writes the service log, which restarts the interval. */
    completeReminder: reminderId =>
      applyUndoableChange(({ reminders }) => {
        const { equipmentId, name } = requireRecord(reminders, reminderId);
        const entry = { id: createUuid(), equipmentId, reminderId, name, timeMs: getNowMs() };
        return { serviceEntries: [entry] };
      }),

    setServiceTime(serviceEntryId, timeMs) {
      assertNotFuture(parseInput(timeMsSchema, timeMs), clock);
      return patchRecord('serviceEntries', serviceEntryId, { timeMs });
    },

    deleteServiceEntry: serviceEntryId =>
      patchRecord('serviceEntries', serviceEntryId, { deleted: true }),
  };
}
