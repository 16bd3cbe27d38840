import { RoutePath } from '@lapwing/shared/routes/RoutePath.js';
import { useMemo } from 'react';

/** The `track` of a TrackMap that shows the whole of `geometry`, which may be missing. */
export function useRouteTrack(geometry) {
  const polyline = geometry?.polyline;
  return useMemo(() => (polyline ? new RoutePath(polyline) : null), [polyline]);
}
