import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useServices } from './dependencies.js';

/** The latest progress event of each running task. */
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: {},
  reducers: {
    setTaskProgress(state, { payload: progress }) {
      const key = `${progress.kind}:${progress.taskId}`;
      if (progress.isFinished) delete state[key];
      else state[key] = progress;
    },
  },
});

export const { setTaskProgress } = tasksSlice.actions;

/** Returns the running task of `kind`: its progress event, `fraction` and `cancelTask`; or null. */
export function useRunningTask(kind) {
  const services = useServices();
  const progress = useSelector(state =>
    Object.values(state.tasks).find(task => task.kind === kind),
  );
  if (!progress) return null;
  return {
    ...progress,
    fraction: progress.totalCount ? progress.completedCount / progress.totalCount : 0,
    cancelTask: () => services.tasks.cancelTask(progress.taskId),
  };
}
