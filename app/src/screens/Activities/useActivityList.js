import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useGetListSummaryQuery } from '../../data/list/listApi.js';
import { useListView } from '../../data/list/listView.js';
import { useRowWindow } from '../../data/list/useRowWindow.js';
import { useSelection } from '../../data/list/useSelection.js';

function getStatus({ query, rows, error }, summaryQuery) {
  if (error || summaryQuery.isError) return 'error';
  if (rows.length > 0) return 'rows';
  if (!query || !summaryQuery.data || summaryQuery.data.totals.count > 0) return 'loading';
  return summaryQuery.data.isLibraryEmpty ? 'empty' : 'noMatches';
}

/**
 * Everything that a layout of the activity list shows. `status` is loading, rows, noMatches, empty or
 * error, or the type of a view other than the list. The route's
 * `filter` parameter replaces the current filter.
 */
export function useActivityList() {
  const navigation = useNavigation();
  const requestedFilter = useRoute().params?.filter;
  const isFocused = useIsFocused();
  const { filter, sort, viewType, setView } = useListView();

  useLayoutEffect(() => {
    if (!requestedFilter) return;
    setView({ filter: requestedFilter, viewType: 'list' });
    navigation.setParams({ filter: undefined });
  }, [navigation, requestedFilter, setView]);

  const rowWindow = useRowWindow({ filter, sort, isActive: isFocused });
  // The database answers one query at a time, so totals are requested once the rows are there.
  const summaryQuery = useGetListSummaryQuery(rowWindow.query?.filter, {
    skip: !rowWindow.query || !isFocused,
  });
  const status = getStatus(rowWindow, summaryQuery);
  const isOtherView =
    viewType !== 'list' && summaryQuery.data && !['empty', 'error'].includes(status);
  return {
    status: isOtherView ? viewType : status,
    rowWindow,
    summary: summaryQuery.data,
    selection: useSelection(filter, viewType === 'list'),
    error: rowWindow.error ?? summaryQuery.error,
    retryLoad() {
      rowWindow.refreshRows();
      if (summaryQuery.isError) summaryQuery.refetch();
    },
  };
}
