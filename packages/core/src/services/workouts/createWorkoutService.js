import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { idSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  buildImportedWorkout,
  hasSimplifiedStep,
} from '@lapwing/shared/workouts/buildImportedWorkout.js';
import { MAX_WORKOUT_NAME_LENGTH, workoutSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { sortBy } from 'es-toolkit/array';
import { v4 as createUuid, v5 as createNameUuid } from 'uuid';
import { workoutTable } from '../../repositories/workouts.js';

// Two devices that import one workout then hold one record.
const ID_NAMESPACE = '3b6f0c52-8d1e-4a77-9c35-6e2f41a9d0b8';

/** Stores the workouts of one file, and resolves `[{id, name, status, partialReason}]`. */
export const createWorkoutItemImporter =
  ({ recordStore }) =>
  (items, { defaultName, batch }) =>
    recordStore.runTransaction(async transaction => {
      const outcomes = [];
      for (const fileItem of items) {
        const item = buildImportedWorkout(fileItem);
        const id = createNameUuid(JSON.stringify(item), ID_NAMESPACE);
        const [record] = await transaction.readRecords(workoutTable, [id]);
        const stored = workoutTable.toValues(record);
        const name = stored?.name ?? item.name ?? defaultName.slice(0, MAX_WORKOUT_NAME_LENGTH);
        const patch = { id, ...parseInput(workoutSchema, { ...item, name }) };
        if (!stored)
          await transaction.writePatches(workoutTable, [patch], { isEdit: false, batch });
        const partialReason = hasSimplifiedStep(fileItem.steps) ? 'simplified_steps' : null;
        outcomes.push({ id, name, status: stored ? 'skipped' : 'imported', partialReason });
      }
      return outcomes;
    });

export function createWorkoutService({ database, recordStore }) {
  async function patchWorkout(transaction, workoutId, patch) {
    const id = parseInput(idSchema, workoutId);
    const [workout] = await workoutTable.readByIds(database, [id]);
    if (!workout) throw new LapwingError('workout_not_found', `workoutId ${id} does not exist`);
    await transaction.writePatches(workoutTable, [{ id, ...patch }]);
  }

  return {
    /** `[{id, name, sport, steps}]`, by name. */
    listWorkouts: async () =>
      sortBy(await workoutTable.readAll(database), [({ name }) => foldText(name)]),

    /** Resolves the stored workout. */
    async createWorkout(input) {
      const workout = { id: createUuid(), ...parseInput(workoutSchema, input) };
      await recordStore.writePatches(workoutTable, [workout]);
      return workout;
    },

    updateWorkout: (workoutId, changes) =>
      recordStore.runTransaction(transaction =>
        patchWorkout(transaction, workoutId, parseInput(workoutSchema.partial(), changes)),
      ),

    /** Resolves `{undoId}`. */
    deleteWorkout: workoutId =>
      recordStore.runUndoableTransaction(transaction =>
        patchWorkout(transaction, workoutId, { deleted: true }),
      ),
  };
}
