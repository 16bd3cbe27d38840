import { ROUTE_NAMES } from '@lapwing/test/support/gps/routes.js';
import { simulateOuting } from '@lapwing/test/support/gps/simulateOuting.js';
import { replayFixes } from '@lapwing/test/support/recorder/replayFixes.js';
import { describe, expect, it } from 'vitest';
import { summarizeActivity } from '../activity/summarizeActivity.js';
import { offsetPosition } from '../calc/geo.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { validateDraft } from '../schemas/activityDraft.js';

const DURATION_S = 3500;

function recordOuting({ sport = 'run', options, ...outingOptions }) {
  const outing = simulateOuting({
    seed: 7,
    durationS: DURATION_S,
    routeName: 'openRoad',
    sport,
    ...outingOptions,
  });
  const recording = replayFixes(outing.fixes, { sport, options });
  const liveTotals = recording.getSnapshot(DURATION_S).totals;
  recording.applyEntry({ type: 'pause', t: DURATION_S });
  return { outing, liveTotals, draft: recording.buildDrafts()[0] };
}

const summarizeTotals = draft =>
  summarizeActivity(validateDraft(draft), () => 0).measurement.totals;

describe('a recording of noisy fixes', () => {
  it.each(ROUTE_NAMES)('measures a run on %s within 1%', routeName => {
    const { outing, liveTotals } = recordOuting({ routeName });
    expect(Math.abs(liveTotals.distanceM / outing.distanceM - 1)).toBeLessThan(0.01);
  });

  it.each([null, 0])('measures within 2% when an unknown speed is reported as %s', missingSpeed => {
    const { outing, liveTotals } = recordOuting({ missingSpeed });
    expect(Math.abs(liveTotals.distanceM / outing.distanceM - 1)).toBeLessThan(0.02);
  });

  it('finds almost no ascent on a flat route, and the ascent of a hilly one', () => {
    expect(recordOuting({}).liveTotals.ascentM).toBeLessThan(20);
    const { outing, liveTotals } = recordOuting({ hillHeightM: 100 });
    expect(Math.abs(liveTotals.ascentM / outing.ascentM - 1)).toBeLessThan(0.1);
  });

  it.each([{}, { missingSpeed: null }, { options: { hasAutoPause: true } }])(
    'saves the live numbers, and points that add up to them, with %j',
    variant => {
      const { liveTotals, draft } = recordOuting({ ...variant, hillHeightM: 50 });
      const savedTotals = summarizeTotals(draft);
      const pointTotals = summarizeTotals({ ...draft, deviceTotals: {} });
      for (const name of ['durationS', 'movingTimeS', 'distanceM', 'ascentM']) {
        expect(savedTotals[name], name).toBeCloseTo(liveTotals[name], 1);
        expect(pointTotals[name] / liveTotals[name], name).toBeCloseTo(1, 2);
      }
    },
  );
});

describe('a shuttle run', () => {
  it('keeps the distance of its U-turns when speed is reported', () => {
    const fixes = Array.from({ length: 601 }, (_, t) => ({
      t,
      ...offsetPosition(
        { lat: 60, lon: 179.9998 },
        { eastM: Math.abs(((3 * t) % 60) - 30), northM: 0 },
      ),
      accuracyM: 5,
      speedMps: 3,
    }));
    expect(replayFixes(fixes, { sport: 'run' }).getSnapshot(600).totals.distanceM).toBeCloseTo(
      1800,
    );
  });
});

describe('a recording beyond the point limit', () => {
  it('thins its points and keeps its totals', () => {
    const durationS = MAX_POINT_COUNT + 500;
    const recording = replayFixes([], { sport: 'ride', isIndoor: true });
    for (let t = 0; t <= durationS; t += 1) {
      recording.applyEntry({ type: 'reading', t, values: { hr: 120 } });
    }
    recording.applyEntry({ type: 'pause', t: durationS });
    const { series, deviceTotals } = validateDraft(recording.buildDrafts()[0]);
    expect([series.t.length, series.t.at(-1)]).toEqual([MAX_POINT_COUNT, durationS]);
    expect(deviceTotals).toMatchObject({ durationS, avgHr: 120 });
  });
});
