import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { idSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { workoutSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { sortBy } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import { workoutTable } from '../../repositories/workouts.js';

export function createWorkoutService({ database, recordStore }) {
  const patchWorkout = (workoutId, patch, options) =>
    recordStore.write(async transaction => {
      const id = parseInput(idSchema, workoutId);
      const [workout] = await workoutTable.readByIds(database, [id]);
      if (!workout) throw new LapwingError('workout_not_found', `No workout has the id ${id}`);
      await transaction.writePatches(workoutTable, [{ id, ...patch }]);
    }, options);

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

    updateWorkout: async (workoutId, changes) =>
      patchWorkout(workoutId, parseInput(workoutSchema.partial(), changes)),

    /** Resolves `{undoId}`. */
    deleteWorkout: workoutId => patchWorkout(workoutId, { deleted: true }, { isUndoable: true }),
  };
}
