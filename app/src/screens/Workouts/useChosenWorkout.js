import { useSelector } from 'react-redux';
import { selectRecordSettings } from '../../data/record/recordSettingsSlice.js';
import { useListWorkoutsQuery } from '../../data/workouts/workoutsApi.js';

/** The workout of the next recording; null if none is chosen for its sport. */
export function useChosenWorkout() {
  const { workoutId, sport } = useSelector(selectRecordSettings);
  const { currentData: workouts } = useListWorkoutsQuery(undefined, { skip: !workoutId });
  return workouts?.find(workout => workout.id === workoutId && workout.sport === sport) ?? null;
}
