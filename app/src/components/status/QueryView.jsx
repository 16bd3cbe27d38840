import { ErrorState } from './ErrorState.jsx';
import { LoadingState } from './LoadingState.jsx';

const isNullOrEmptyArray = data => data === null || data.length === 0;

/** Renders an RTK Query result: loading, an error with Retry, `empty`, or `children(data)`. */
export function QueryView({ query, empty, isEmpty = isNullOrEmptyArray, children }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return empty && isEmpty(query.data) ? empty : children(query.data);
}
