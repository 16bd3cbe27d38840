// A shape is the true line of a route: `{eastM, northM}` at each metre along it.
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { createRouteCursor } from '../gps/routes.js';
import { ROUTE_ORIGIN } from '../gps/simulateMotion.js';

export function traceRoad(routeName, lengthM, random) {
  const cursor = createRouteCursor(routeName, random);
  return Array.from({ length: lengthM + 1 }, (_, index) => cursor.advance(Math.min(index, 1)));
}

/** The shape of straight lines through `corners`, each `[eastM, northM]`. */
export const traceCorners = corners =>
  corners.slice(1).flatMap(([endEastM, endNorthM], index) => {
    const [eastM, northM] = corners[index];
    const length = Math.round(Math.hypot(endEastM - eastM, endNorthM - northM));
    return Array.from({ length }, (_, step) => ({
      eastM: eastM + ((endEastM - eastM) * step) / length,
      northM: northM + ((endNorthM - northM) * step) / length,
    }));
  });

/** The shape through `text`, corners written as "eastM,northM". */
export const traceText = text =>
  traceCorners(text.split(' ').map(pair => pair.split(',').map(Number)));

const addReturn = shape => [...shape, ...shape.toReversed().slice(1)];

/** By name, functions of a random number generator. */
export const ROUTE_SHAPES = {
  outAndBack: random => addReturn(traceRoad('openRoad', 3000, random)),
  cityOutAndBack: random => addReturn(traceRoad('cityBlocks', 3000, random)),
  switchbacks: random => addReturn(traceRoad('switchbacks', 3000, random)),
  figureOfEight: () => traceText('0,0 1600,1100 1600,0 0,1100 0,0'),
  trackLaps: random => traceRoad('track', 6000, random),
};

export const toPosition = offset => offsetPosition(ROUTE_ORIGIN, offset);

/** The columns that a planner's file of `shape` would hold. */
export function toColumns(shape) {
  const positions = shape
    .filter((_, index) => index % 5 === 0 || index === shape.length - 1)
    .map(toPosition);
  return { lat: positions.map(({ lat }) => lat), lon: positions.map(({ lon }) => lon) };
}
