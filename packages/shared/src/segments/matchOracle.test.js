import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import { matchSeries } from '@lapwing/test/support/segments/matchSeries.js';
import { toPositions } from '@lapwing/test/support/segments/segmentRoutes.js';
import { clamp, range } from 'es-toolkit/math';
import { expect, it } from 'vitest';

const ORIGINS = [
  { lat: 51.45, lon: -2.6 },
  { lat: -16.8, lon: 179.999 },
  { lat: 70.2, lon: 15.6 },
];

function measureEdgeDistanceM([x, y], [fromX, fromY], [toX, toY]) {
  const [edgeX, edgeY] = [toX - fromX, toY - fromY];
  const projection = ((x - fromX) * edgeX + (y - fromY) * edgeY) / (edgeX ** 2 + edgeY ** 2);
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(fromX + edgeX * fraction - x, fromY + edgeY * fraction - y);
}

/** The fraction of `points` within 25 m of `line`, by comparing every point with every edge. */
function computeNearFraction(points, line) {
  const isNear = point =>
    line.some((to, index) => index > 0 && measureEdgeDistanceM(point, line[index - 1], to) <= 25);
  return points.filter(isNear).length / points.length;
}

/** A winding road north with a point every 10 m, and a track beside it that strays once. */
function generateCase(random) {
  let [heading, x, y] = [0, 0, 0];
  const road = range(100).map(() => {
    heading = clamp(heading + 0.5 * (random() - 0.5), -0.8, 0.8);
    return [(x += 10 * Math.sin(heading)), (y += 10 * Math.cos(heading))];
  });
  const [offsetM, strayM] = [60 * (random() - 0.5), 120 * (random() - 0.5)];
  const [strayIndex, strayPointCount] = [100 * random(), 8 + 15 * random()];
  const track = road.map(([eastM, northM], index) => {
    const weight = Math.max(0, 1 - Math.abs(index - strayIndex) / strayPointCount);
    return [eastM + offsetM + strayM * weight, northM];
  });
  return { segment: road.slice(10, 90), track };
}

/** Puts `track` after `leadCount` points that are elsewhere, a third of them without a position. */
function buildSeries(track, leadCount, origin) {
  const lead = range(leadCount).map(index => (index % 3 ? [index, -500] : [NaN, NaN]));
  const positions = toPositions([...lead, ...track], origin);
  return {
    t: range(positions.length),
    lat: positions.map(([lat]) => lat),
    lon: positions.map(([, lon]) => lon),
  };
}

it('agrees with a brute-force check of the rule, across block and chunk boundaries', () => {
  const random = createRandom(1);
  const outcomeCounts = [0, 0];
  for (const caseIndex of range(300)) {
    const { segment, track } = generateCase(random);
    const nearFraction = Math.min(
      computeNearFraction(segment, track),
      computeNearFraction(track.slice(10, 90), segment),
    );
    // The matcher samples the segment at other points, which moves a fraction by a point or two.
    if (Math.abs(nearFraction - 0.9) < 0.025) continue;
    const isEffort =
      nearFraction > 0.9 && computeNearFraction([segment[0], segment.at(-1)], track) === 1;
    const origin = ORIGINS[caseIndex % ORIGINS.length];
    const leadCount = Math.floor(random() * 130) + (caseIndex % 10 ? 0 : 3980);
    const efforts = matchSeries(
      toPositions(segment, origin),
      buildSeries(track, leadCount, origin),
    );

    const effort = { startS: expect.closeTo(leadCount + 10, -1), elapsedS: expect.closeTo(79, -1) };
    expect(efforts, `case ${caseIndex}`).toMatchObject(isEffort ? [effort] : []);
    outcomeCounts[efforts.length]++;
  }
  expect(Math.min(...outcomeCounts)).toBeGreaterThan(80);
});
