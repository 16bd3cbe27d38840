// LAPWING_REPAIR_RUN_COUNT sets the number of random sequences, each on one corpus activity.
import { BEST_DISTANCES_M } from '@lapwing/shared/constants/training.js';
import { randomLcg } from 'd3-random';
import { range, sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { expect, test } from 'vitest';
import { saveActivity } from '../../support/buildDraft.js';
import { HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../../support/corpus.js';
import { createEquipmentFixture } from '../../support/createEquipmentFixture.js';
import { listCorpusDrafts } from '../../support/repair/corpusDrafts.js';

const RUN_COUNT = Number(process.env.LAPWING_REPAIR_RUN_COUNT ?? 12);
const STEP_COUNT = 6;
const SUM_NAMES = ['durationS', 'movingTimeS', 'distanceM', 'ascentM', 'descentM', 'calories'];
const REFUSAL_PATTERN = /^(empty_trim_range|join_|segment_)/;

/** Resolves null if the service refuses, as it does for a range inside a pause. */
const allowRefusal = promise =>
  promise.catch(error => (REFUSAL_PATTERN.test(error.code) ? null : Promise.reject(error)));

/** A library of `draft` and a second recording that follows it, with shoes and a segment. */
async function createLibrary(draft, random) {
  const { services, addItem, readUsedKm } = await createEquipmentFixture();
  const itemId = await addItem('shoe', { startDate: '1990-01-01' });
  const saveCopy = startTimeMs =>
    saveActivity(services, { ...draft, startTimeMs, equipmentIds: [itemId] });
  const { id, startTimeMs, elapsedS, distanceM } = await saveCopy(draft.startTimeMs);
  await saveCopy(startTimeMs + 1000 * elapsedS + 90_000);
  if (random() < 0.3 && distanceM > 0)
    await services.activities.updateActivity(id, { distanceM: Math.round(1.05 * distanceM) });
  const segmentRange = { startS: 0.3 * elapsedS, endS: 0.5 * elapsedS };
  const segment = await allowRefusal(
    services.segments.createSegment({ activityId: id, name: 'Segment', ...segmentRange }),
  );

  async function readLibrary() {
    await services.tasks.waitForJobs();
    const { rows } = await services.list.getPage({ sort: { field: 'date', direction: 'asc' } });
    return {
      activities: await Promise.all(rows.map(row => services.activities.getActivity(row.id))),
      usedKm: (await readUsedKm(itemId))[0],
      efforts: segment ? (await services.segments.getSegment(segment.id)).efforts : [],
    };
  }
  return { services, readLibrary };
}

/** `[methodName, ...args]` of the service `repair`. */
async function drawRepair(services, activities, random) {
  const drawItem = items => items[Math.floor(random() * items.length)];
  const index = drawItem([...activities.keys()]);
  const { id, elapsedS } = activities[index];
  const [startS, endS] = [random(), random()].sort().map(fraction => fraction * elapsedS);
  const timeRange = { startS: drawItem([0, startS, Math.floor(startS)]), endS };
  const { ignorableSeriesNames } = await services.sources.getSources(id);
  return drawItem(
    [
      ['trimActivity', id, timeRange],
      ['removeRange', id, timeRange],
      ['splitActivity', id, startS],
      ['splitActivity', id, Math.round(endS)],
      ['excludeActivity', id],
      ignorableSeriesNames.length > 0 && ['ignoreSeries', id, drawItem(ignorableSeriesNames)],
      activities[index + 1] && ['joinActivities', [activities[index + 1].id, id]],
    ].filter(Boolean),
  );
}

function expectConsistentLibrary({ activities, usedKm, efforts }) {
  expect(usedKm).toBeCloseTo(sumBy(activities, ({ distanceM }) => distanceM) / 1000, 2);
  for (const { id, movingTimeS, durationS, elapsedS, bests, isExcluded } of activities) {
    expect(movingTimeS).toBeLessThanOrEqual(durationS);
    expect(durationS).toBeLessThanOrEqual(elapsedS);
    const ownEfforts = efforts.filter(({ activityId }) => activityId === id);
    if (isExcluded) expect([...bests, ...ownEfforts]).toEqual([]);
    for (const { valueS = 0 } of bests) expect(valueS).toBeLessThanOrEqual(elapsedS + 1);
  }
}

/** The shortest time between two points inside a stretch of `distanceM`, so no best can be shorter. */
function findMinTimeS({ t, distM }, distanceM) {
  let minTimeS = Infinity;
  for (let startIndex = 0, endIndex = 0; ; startIndex++) {
    while (distM[endIndex] - distM[startIndex] < distanceM - 1) endIndex++;
    if (endIndex >= t.length) return minTimeS;
    minTimeS = Math.min(minTimeS, t[endIndex - 1] - t[startIndex + 1]);
  }
}

/** Each best and each effort must lie on the points that its activity has kept. */
async function expectResultsOnKeptPoints(services, { activities, efforts }) {
  for (const { id, bests } of activities) {
    const series = await services.activities.getSeries(id);
    for (const { key, valueS } of bests.filter(({ kind }) => kind === 'distance'))
      expect(valueS + 1).toBeGreaterThan(findMinTimeS(series, BEST_DISTANCES_M[key]));
    for (const { startS, elapsedS } of efforts.filter(({ activityId }) => activityId === id)) {
      expect(startS + 1).toBeGreaterThan(series.t[0]);
      expect(series.t.some(timeS => timeS + 1 > startS + elapsedS)).toBe(true);
    }
  }
}

/** Reverts repairs in random order, until only corrections and the automatic cleaning are left. */
async function revertRepairs({ services, readLibrary }, random) {
  for (;;) {
    const choices = [];
    for (const { id } of (await readLibrary()).activities) {
      const { repairs } = await services.sources.getSources(id);
      const ownRepairs = repairs.filter(({ kind }) => !['cleaning', 'correction'].includes(kind));
      choices.push(...ownRepairs.map(repair => [id, repair.id]));
    }
    if (choices.length === 0) return;
    await services.repair.revertRepair(...choices[Math.floor(random() * choices.length)]);
  }
}

test.for(range(RUN_COUNT))(
  'repairs equal their previews, keep the sums and revert to the original, seed %i',
  { timeout: 60_000 },
  async (seed, { skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    const random = randomLcg((seed * Math.SQRT2) % 1);
    const drafts = listCorpusDrafts();
    const draft = drafts[(37 * seed) % drafts.length];
    const library = await createLibrary(draft, random);
    const { services, readLibrary } = library;
    async function readEveryValue() {
      const { activities, ...others } = await readLibrary();
      const addTrack = async activity => ({
        ...omit(activity, ['updatedAt']),
        // Vitest compares long arrays slowly.
        series: JSON.stringify(await services.activities.getOverviewSeries(activity.id)),
        splits: await services.detail.listSplits(activity.id, 1000),
      });
      return { ...others, activities: await Promise.all(activities.map(addTrack)) };
    }
    const original = await readEveryValue();

    let { activities } = original;
    let hasIgnoredSeries = false;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const [methodName, ...args] = await drawRepair(services, activities, random);
      const label = `${draft.title}: ${methodName} ${JSON.stringify(args)}`;
      const previews = await allowRefusal(services.repair.previewRepair(methodName, ...args));
      const result = await allowRefusal(services.repair[methodName](...args));
      expect(result?.activityId, label).toBe(previews?.at(-1).id);
      const next = await readLibrary();
      for (const preview of previews ?? []) {
        const saved = next.activities.find(({ id }) => id === preview.id);
        expect(saved, label).toMatchObject(omit(preview, ['trainingLoad', 'place', 'updatedAt']));
      }
      // A series that one piece ignores is ignored in the whole of a join.
      hasIgnoredSeries ||= methodName === 'ignoreSeries';
      const keepsSums =
        methodName === 'splitActivity' || (methodName === 'joinActivities' && !hasIgnoredSeries);
      for (const name of keepsSums ? SUM_NAMES : []) {
        const sumTotal = list => sumBy(list, activity => activity[name] ?? 0);
        expect(sumTotal(next.activities), `${name}, ${label}`).toBeCloseTo(sumTotal(activities), 1);
      }
      expectConsistentLibrary(next);
      await expectResultsOnKeptPoints(services, next);
      ({ activities } = next);
    }

    await revertRepairs(library, random);
    expect(await readEveryValue(), draft.title).toEqual(original);
  },
);

test(
  'cutting one second changes no total by more than one second can',
  { timeout: 120_000 },
  async ({ skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    // Each is the most that a second holds in the corpus, or one unit of rounding.
    const maxChanges = { distanceM: 30, ascentM: 2, descentM: 2, avgCadence: 0.5 };
    const unitNames = ['durationS', 'movingTimeS', 'calories', 'avgHr', 'avgPowerW'];
    for (const name of unitNames) maxChanges[name] = 1;
    const { services } = await createEquipmentFixture();
    const faults = [];
    for (const [index, draft] of listCorpusDrafts().entries()) {
      const whole = await saveActivity(services, {
        ...draft,
        startTimeMs: Date.UTC(2000, 2 * index),
      });
      const { id, elapsedS } = whole;
      for (const startS of [0, Math.floor(elapsedS / 2), elapsedS - 1]) {
        const timeRange = { startS, endS: startS + 1 };
        const [cut] = await services.repair.previewRepair('removeRange', id, timeRange);
        for (const [name, maxChange] of Object.entries(maxChanges)) {
          // A second weighs more in the average of few points.
          const limit = name.startsWith('avg')
            ? maxChange + (4 * whole[name]) / (whole.pointCount || Infinity)
            : maxChange;
          if (
            Math.abs(cut[name] - whole[name]) > limit ||
            (cut[name] === null) !== (whole[name] === null)
          )
            faults.push(`${draft.title} at ${startS} s: ${name} ${whole[name]} to ${cut[name]}`);
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
