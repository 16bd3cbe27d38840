import { workoutSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { defineRecordTable } from './defineRecordTable.js';

export const workoutTable = defineRecordTable({
  tableName: 'workouts',
  topics: ['workouts'],
  shape: workoutSchema.shape,
});
