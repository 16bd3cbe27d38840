import { getFtpName } from '@lapwing/shared/athlete/profileHistory.js';
import { READY_MADE_WORKOUTS } from '@lapwing/shared/workouts/readyMadeWorkouts.js';
import { useSelector } from 'react-redux';
import { i18n } from '../../i18n/i18n.js';
import { api } from '../api.js';
import { selectRecordSettings } from '../record/recordSettingsSlice.js';
import { useGetAthleteProfileQuery, useListZoneSetsQuery } from '../settings/athleteApi.js';

const listReadyMadeWorkouts = () =>
  READY_MADE_WORKOUTS.map(workout => ({
    ...workout,
    name: i18n.t(`workouts:readyMade.${workout.id}`),
    isReadyMade: true,
  }));

export const { useListWorkoutsQuery, useSaveWorkoutMutation } = api.injectEndpoints({
  endpoints: build => ({
    listWorkouts: build.query({
      query: () => ['workouts.listWorkouts'],
      transformResponse: workouts => [...workouts, ...listReadyMadeWorkouts()],
      providesTags: ['workouts'],
    }),
    saveWorkout: build.mutation({
      query: ({ id, ...fields }) =>
        id ? ['workouts.updateWorkout', id, fields] : ['workouts.createWorkout', fields],
    }),
  }),
});

/** The athlete's values that turn a zone or a percentage into a range in `sport`. */
export function useTargetReferences(sport) {
  const { maxHr, [getFtpName(sport)]: ftpW } = useGetAthleteProfileQuery().data ?? {};
  const zoneSets = useListZoneSetsQuery().data?.filter(zoneSet => zoneSet.sport === sport) ?? [];
  const zoneBounds = Object.fromEntries(zoneSets.map(({ metric, bounds }) => [metric, bounds]));
  return { maxHr, ftpW, zoneBounds };
}

/** The workout of the next recording; null if none is chosen for its sport. */
export function useChosenWorkout() {
  const { workoutId, sport } = useSelector(selectRecordSettings);
  const { currentData: workouts } = useListWorkoutsQuery(undefined, { skip: !workoutId });
  return workouts?.find(workout => workout.id === workoutId && workout.sport === sport) ?? null;
}
