import { getMonthCursor } from '@lapwing/shared/list/periods.js';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { createTopicBatcher } from '../createTopicBatcher.js';
import { useServiceEvent, useServices } from '../dependencies.js';
import { createRowWindow } from './createRowWindow.js';
import { LIST_TOPICS } from './listApi.js';

/**
 * The state of createRowWindow for `filter` and `sort`, with its actions. A change to the data is
 * read at once while `isActive`, and otherwise when the list becomes active again.
 */
export function useRowWindow({ filter, sort, isActive }) {
  const { list } = useServices();
  const [rowWindow] = useState(() => createRowWindow(request => list.getPage(request)));
  const [batcher] = useState(() => createTopicBatcher(rowWindow.refreshRows));
  const isStaleRef = useRef(false);

  useEffect(() => void rowWindow.loadQuery({ filter, sort }), [rowWindow, filter, sort]);

  useServiceEvent('change', change => {
    if (!change.topics.some(topic => LIST_TOPICS.includes(topic))) return;
    if (isActive) batcher.addChange(change);
    else isStaleRef.current = true;
  });
  useEffect(() => batcher.cancelFlush, [batcher]);

  useEffect(() => {
    if (!isActive || !isStaleRef.current) return;
    isStaleRef.current = false;
    rowWindow.refreshRows();
  }, [rowWindow, isActive]);

  const actions = useMemo(
    () => ({
      refreshRows: rowWindow.refreshRows,
      setVisibleRows: rowWindow.setVisibleRows,
      scrollToTop: () => rowWindow.loadQuery({ filter, sort }),
      scrollToRow: row => rowWindow.loadQuery({ filter, sort }, { ...row, id: undefined }),
      scrollToMonth: month =>
        rowWindow.loadQuery({ filter, sort }, getMonthCursor(month, sort.direction)),
    }),
    [rowWindow, filter, sort],
  );
  return { ...useSyncExternalStore(rowWindow.subscribe, rowWindow.getState), ...actions };
}
