import { NavigationBar } from '../layout/NavigationBar.jsx';
import { Screen } from '../layout/Screen.jsx';
import { QueryView } from '../status/QueryView.jsx';

/**
 * Renders the form `children(data)` once `query` has its initial values, and until then a loading
 * or error screen that can be closed. A failed refetch never unmounts the form.
 */
export function FormLoader({ title, query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen hasGradient={false} header={<NavigationBar isModal title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
