import { useListSavedViewsQuery } from './listApi.js';
import { useListView } from './listView.js';

const serializeView = ({ filter, sort }) => JSON.stringify([filter, sort.field, sort.direction]);

/** The saved views, and the one whose filter and sort the list has, if any. */
export function useSavedViews() {
  const { filter, sort } = useListView();
  const { data: views = [] } = useListSavedViewsQuery();
  const currentView = views.find(view => serializeView(view) === serializeView({ filter, sort }));
  return { views, currentView };
}
