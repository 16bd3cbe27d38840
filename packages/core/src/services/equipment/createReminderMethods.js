import { reminderSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { pick } from 'es-toolkit/object';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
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

    /** Applies the fields that `input` has. */
    updateReminder: (reminderId, input) =>
      applyUndoableChange(({ reminders }) => {
        const changes = parseInput(z.looseObject({}), input);
        const stored = pick(
          requireRecord(reminders, reminderId),
          Object.keys(reminderSchema.shape),
        );
        const fields = parseInput(reminderSchema, { ...stored, ...changes });
        return { reminders: [{ ...pick(fields, Object.keys(changes)), id: reminderId }] };
      }),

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
