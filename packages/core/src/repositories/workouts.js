import { workoutSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { defineRecordTable } from './recordTable.js';

export const workoutTable = defineRecordTable({
  tableName: 'workouts',
  topics: ['workouts'],
  shape: workoutSchema.shape,
});
