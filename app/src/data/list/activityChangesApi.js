import { api } from '../api.js';

export const {
  useUpdateActivityMutation,
  useAddManualActivityMutation,
  useEditActivitiesMutation,
  useDeleteActivitiesMutation,
  useUndoActivityChangeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    updateActivity: build.mutation({
      query: ({ activityId, changes }) => ['activities.updateActivity', activityId, changes],
    }),
    addManualActivity: build.mutation({ query: values => ['list.addManualActivity', values] }),
    editActivities: build.mutation({
      query: ({ activityIds, edit }) => ['list.editActivities', activityIds, edit],
    }),
    deleteActivities: build.mutation({
      query: ({ activityIds, ...options }) => ['activities.deleteActivities', activityIds, options],
    }),
    undoActivityChange: build.mutation({ query: undoId => ['undo.undoChange', undoId] }),
  }),
});
