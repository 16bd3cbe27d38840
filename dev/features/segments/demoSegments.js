import polyline from '@mapbox/polyline';
import streetRoutes from '../../demo/streetRoutes.json' with { type: 'json' };

const FIRST_STRAVA_ID = 9_000_001;

// `range` holds fractions of the points of a street loop that the demo activities follow.
const DEFINITIONS = [
  { name: 'Opening stretch', sport: 'run', loopIndex: 2, range: [0.03, 0.22] },
  { name: 'Back straight', sport: 'run', loopIndex: 4, range: [0.4, 0.6] },
  { name: 'Sprint for home', sport: 'run', loopIndex: 3, range: [0.86, 0.97] },
  { name: 'Out of town', sport: 'ride', loopIndex: -1, range: [0.08, 0.3] },
];

export const DEMO_SEGMENTS = DEFINITIONS.map(({ name, sport, loopIndex, range }, index) => {
  const loopPoints = polyline.decode(streetRoutes.polylines.at(loopIndex));
  const points = loopPoints.slice(...range.map(fraction => fraction * loopPoints.length));
  return { stravaId: FIRST_STRAVA_ID + index, name, sport, points };
});
