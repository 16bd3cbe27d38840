import { CHANGE_TOPICS } from '@lapwing/shared/constants/changeTopics.js';
import { api } from './api.js';
import { createTopicBatcher } from './createTopicBatcher.js';
import { setTaskProgress } from './tasks.js';

function invalidateTopics({ dispatch, getState }, topics) {
  const runningQueries = dispatch(api.util.getRunningQueriesThunk());
  dispatch(api.util.invalidateTags(topics));

  // RTK Query does not restart a running query, which may have read its rows before the change.
  for (const query of runningQueries) {
    query.then(() => {
      const staleEntries = api.util.selectInvalidatedBy(getState(), topics);
      if (staleEntries.some(entry => entry.queryCacheKey === query.queryCacheKey)) query.refetch();
    });
  }
}

/** Applies the events of `services` to `store`. Returns a function that disconnects. */
export function connectServiceEvents(store, services) {
  // Any result can depend on today's date.
  const batcher = createTopicBatcher(topics =>
    invalidateTopics(store, topics.includes('date') ? CHANGE_TOPICS : topics),
  );
  const unsubscribe = services.subscribe(event => {
    if (event.type === 'change') batcher.addChange(event);
    if (event.type === 'taskProgress') store.dispatch(setTaskProgress(event));
  });
  return () => {
    unsubscribe();
    batcher.cancelFlush();
  };
}
