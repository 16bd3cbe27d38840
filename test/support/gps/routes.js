import { randomUniform } from 'd3-random';

const buildStraight = lengthM => ({ lengthM, curvature: 0 });
const buildTurn = (radiusM, angle) => ({
  lengthM: radiusM * Math.abs(angle),
  curvature: Math.sign(angle) / radiusM,
});

/** Endless routes, as generators of arcs `{lengthM, curvature}`. `draw(min, max)` is random. */
const ARC_GENERATORS = {
  *openRoad(draw) {
    for (;;) yield* [buildStraight(draw(100, 900)), buildTurn(draw(80, 500), draw(-1, 1))];
  },
  // Lane 1 of a standard 400 m track.
  *track() {
    for (;;) yield* [buildStraight(84.39), buildTurn(36.8, Math.PI)];
  },
  *switchbacks(draw) {
    for (let side = 1; ; side = -side) {
      yield* [buildStraight(draw(60, 160)), buildTurn(draw(4, 9), side * 0.93 * Math.PI)];
    }
  },
  *cityBlocks(draw) {
    for (;;) {
      yield* [
        buildStraight(draw(80, 320)),
        buildTurn(draw(3, 8), (Math.sign(draw(-1, 1)) * Math.PI) / 2),
      ];
    }
  },
};

export const ROUTE_NAMES = Object.keys(ARC_GENERATORS);

const INTEGRATION_STEP_M = 0.25;

/** A position, in metres east and north of the start, that `advance` moves along a route. */
export function createRouteCursor(routeName, random) {
  const arcs = ARC_GENERATORS[routeName]((min, max) => randomUniform.source(random)(min, max)());
  const position = { eastM: 0, northM: 0 };
  let heading = random() * 2 * Math.PI;
  let arc = arcs.next().value;
  let remainingArcM = arc.lengthM;

  return {
    advance(distanceM) {
      for (let remainingM = distanceM; remainingM > 0;) {
        const stepM = Math.min(remainingM, remainingArcM, INTEGRATION_STEP_M);
        const midHeading = heading + (arc.curvature * stepM) / 2;
        position.eastM += stepM * Math.cos(midHeading);
        position.northM += stepM * Math.sin(midHeading);
        heading += arc.curvature * stepM;
        remainingM -= stepM;
        remainingArcM -= stepM;
        if (remainingArcM <= 0) {
          arc = arcs.next().value;
          remainingArcM = arc.lengthM;
        }
      }
      return { ...position };
    },
  };
}
