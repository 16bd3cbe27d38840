import polyline from '@mapbox/polyline';
import streetRoutes from '../../demo/streetRoutes.json' with { type: 'json' };

const FIRST_STRAVA_ID = 9_000_001;

// `range` holds fractions of the points of a street loop that the demo activities follow.
const DEFINITIONS = [
  { name: 'Opening stretch', sport: 'run', loopIndex: 9, range: [0.02, 0.14] },
  { name: 'Far side of the loop', sport: 'run', loopIndex: 9, range: [0.42, 0.58] },
  { name: 'Sprint for home', sport: 'ride', loopIndex: 11, range: [0.86, 0.98] },
  { name: 'Out of town', sport: 'ride', loopIndex: 12, range: [0.2, 0.35] },
];

export const DEMO_SEGMENTS = DEFINITIONS.map(({ name, sport, loopIndex, range }, index) => {
  const loopPoints = polyline.decode(streetRoutes.polylines.at(loopIndex));
  const points = loopPoints.slice(...range.map(fraction => fraction * loopPoints.length));
  return { stravaId: FIRST_STRAVA_ID + index, name, sport, points };
});
