import { useListSavedViewsQuery } from './listApi.js';
import { useListView } from './listView.js';

const serializeView = ({ filter, sort, viewType }) =>
  JSON.stringify([filter, sort.field, sort.direction, viewType]);

/** The saved views, and the one that the list shows, if any. */
export function useSavedViews() {
  const listView = useListView();
  const { data: views = [] } = useListSavedViewsQuery();
  const currentView = views.find(view => serializeView(view) === serializeView(listView));
  return { views, currentView };
}
