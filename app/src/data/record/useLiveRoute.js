import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../dependencies.js';

function createRouteLoader(recorder) {
  const points = [];
  async function loadNewPoints(getColorIndex) {
    const startIndex = points.length;
    const newPoints = await recorder.getRoutePoints(startIndex);
    newPoints.forEach((point, offset) => {
      points[startIndex + offset] = { ...point, colorIndex: getColorIndex(point) };
    });
    return points.length;
  }
  return { points, loadNewPoints };
}

/** The route of one recording, as the props of TrackMap. Each point is read only once. */
export function useLiveRoute(routePointCount, getColorIndex) {
  const { recorder } = useServices();
  const [loader] = useState(() => createRouteLoader(recorder));
  const [livePointCount, setLivePointCount] = useState(0);
  const loadNewPoints = useEffectEvent(() => loader.loadNewPoints(getColorIndex));
  useEffect(() => {
    // The next change of `routePointCount` repeats a failed read.
    loadNewPoints().then(setLivePointCount, console.error);
  }, [routePointCount]);
  return { livePoints: loader.points, livePointCount };
}
