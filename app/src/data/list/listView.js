import {
  DEFAULT_FILTER,
  DEFAULT_SORT,
  filterSchema,
  TEXT_SORT_FIELDS,
} from '@lapwing/shared/list/listQuery.js';
import { bindActionCreators, createSelector, createSlice } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit/object';
import { createContext, useContext, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useListSavedViewsQuery } from './listApi.js';

/** Both directions of a sort field, the usual one first: text from A, numbers from the highest. */
export const listSortDirections = field =>
  TEXT_SORT_FIELDS.includes(field) ? ['asc', 'desc'] : ['desc', 'asc'];

export const listViewSlice = createSlice({
  name: 'listView',
  initialState: {
    filter: {},
    sort: DEFAULT_SORT,
    viewType: 'list',
    totalsUnit: 'month',
    totalsField: 'distanceM',
  },
  reducers: {
    changeFilter(state, { payload: changes }) {
      Object.assign(state.filter, changes);
    },
    clearFilter: {
      // Used as a press handler, whose event must not become the payload.
      prepare: () => ({ payload: undefined }),
      reducer: state => ({ ...state, filter: {} }),
    },
    /** Replaces those values of the state that the payload has. */
    setView: (state, { payload }) => mapValues(state, (value, key) => payload[key] ?? value),
  },
});

// The stored filter holds only what was changed, and may come from another version of the app.
const selectFilter = createSelector(
  state => state.listView.filter,
  filter => filterSchema.safeParse(filter).data ?? DEFAULT_FILTER,
);

/** The list's `filter`, `sort` and `viewType`, which survive a restart, and the slice's actions. */
export function useListView() {
  const dispatch = useDispatch();
  const actions = useMemo(() => bindActionCreators(listViewSlice.actions, dispatch), [dispatch]);
  return {
    filter: useSelector(selectFilter),
    sort: useSelector(state => state.listView.sort),
    viewType: useSelector(state => state.listView.viewType),
    ...actions,
  };
}

const serializeView = ({ filter, sort, viewType }) =>
  JSON.stringify([filter, sort.field, sort.direction, viewType]);

/** The saved views, and the one that the list shows, if any. */
export function useSavedViews() {
  const listView = useListView();
  const { data: views = [] } = useListSavedViewsQuery();
  const currentView = views.find(view => serializeView(view) === serializeView(listView));
  return { views, currentView };
}

/** Holds the `onlySport` of the list's summary. */
export const OnlySportContext = createContext(null);

/** The sport of all matches if they share one, so that totals can use that sport's units. */
export const useOnlySport = () => useContext(OnlySportContext) ?? undefined;
