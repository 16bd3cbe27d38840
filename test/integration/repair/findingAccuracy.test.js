// Each run plants in a sample of the corpus and in a new demo history.
// LAPWING_FINDING_SEED is the first run's seed, and LAPWING_FINDING_RUN_COUNT the number of runs.
// `--reporter verbose` prints the rates.
import { generateDemoDrafts } from '@lapwing/dev/demo/generateDemoDrafts.js';
import { randomLcg } from 'd3-random';
import { sortBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../../support/corpus.js';
import { createTestServices } from '../../support/createTestServices.js';
import { listCorpusDrafts } from '../../support/repair/corpusDrafts.js';
import { PLANTERS_BY_REASON } from '../../support/repair/plantFaults.js';

const FIRST_SEED = Number(process.env.LAPWING_FINDING_SEED ?? 1);
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.LAPWING_FINDING_RUN_COUNT ?? 1));
const DEMO_COUNT = 16;
const CORPUS_HOST_COUNT = 14;
const NOW_MS = Date.parse('2026-10-06T12:00Z');
// A proposal counts if it removes this much of the planted time, and keeps this much of the workout's
// time or distance.
const MIN_REMOVED_FRACTION = 0.8;
const MIN_KEPT_FRACTION = 0.9;

// Model-labelled as holding a real journey: a walk with 2 km at 30 km/h, and a ride that ends at 100.
const FAULTY_TITLES = ['gpx/gpsbabel-multiple-tracks.gpx', 'tcx/navigr8-ride-no-lap-totals.tcx'];

/** Resolves the `activities` of each list of drafts, and the `items` of Needs attention for them. */
async function inspectDrafts(draftLists) {
  const { services } = await createTestServices();
  const results = [];
  for (const drafts of draftLists)
    results.push((await services.activities.saveDrafts(drafts)).map(({ activity }) => activity));
  const { items } = await services.attention.listItems();
  await services.close();
  return results.map(activities => ({
    activities,
    items: items.filter(item => item.activities[0].id === activities[0].id),
  }));
}

async function inspectOriginals(drafts) {
  const results = await inspectDrafts(drafts.map(draft => [draft]));
  return results.map(({ activities: [activity], items }, index) => ({
    draft: drafts[index],
    activity,
    items: items.filter(({ reason }) => reason in PLANTERS_BY_REASON),
  }));
}

const canHoldFault = ({
  activity: { lat, isIndoor, subSport, distanceM, durationS, pointCount },
}) =>
  lat !== null &&
  !isIndoor &&
  subSport !== 'virtual' &&
  distanceM >= 1000 &&
  durationS >= 600 &&
  pointCount >= 60;

function fitsFault({ proposal }, fault, original) {
  if (!proposal) return true;
  const { startS, endS } = fault.range;
  const removedS = sumBy(proposal.ranges, cut =>
    Math.max(0, Math.min(endS, cut.endS) - Math.max(startS, cut.startS)),
  );
  const lostS = sumBy(proposal.ranges, cut => cut.endS - cut.startS) - removedS;
  return (
    removedS >= MIN_REMOVED_FRACTION * (endS - startS) &&
    Math.max(1 - lostS / original.elapsedS, proposal.totals.distanceM / original.distanceM) >=
      MIN_KEPT_FRACTION
  );
}

async function listMisses(hosts, reason, random) {
  const faults = hosts.map(({ draft }) => PLANTERS_BY_REASON[reason](draft, random));
  const results = await inspectDrafts(faults.map(({ drafts }) => drafts));
  return hosts.flatMap(({ activity }, index) => {
    const isProposed = results[index].items.some(
      item => item.reason === reason && fitsFault(item, faults[index], activity),
    );
    return isProposed ? [] : `${activity.title} ${faults[index].variant ?? ''}`;
  });
}

test(
  'at least 95% of planted faults are proposed, and under 1% of clean activities get a proposal',
  { timeout: SEEDS.length * 120_000 },
  async ({ skip, annotate }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    // Copies of one recording in two formats would merge.
    const corpus = await inspectOriginals(
      listCorpusDrafts().map((draft, index) => ({
        ...draft,
        startTimeMs: Date.UTC(2000, 2 * index),
      })),
    );
    const isFaulty = ({ activity }) => FAULTY_TITLES.includes(activity.title);
    expect(corpus.filter(isFaulty).filter(({ items }) => items.length === 0)).toHaveLength(0);
    const cleanCorpus = corpus.filter(original => !isFaulty(original));

    const originals = [...cleanCorpus];
    const missesByReason = { vehicle: [], idle: [], continuation: [] };
    let hostCount = 0;
    for (const seed of SEEDS) {
      const random = randomLcg((seed * Math.SQRT2) % 1);
      // The date varies the season, and with it the sports.
      const nowMs = NOW_MS - Math.round(random() * 365) * 86_400_000;
      const drafts = [...generateDemoDrafts({ count: DEMO_COUNT, seed, nowMs, isRealSize: true })];
      const demo = await inspectOriginals(drafts.map(draft => ({ ...draft, sourceId: null })));
      originals.push(...demo);
      const hosts = [
        ...sortBy(
          cleanCorpus.filter(canHoldFault).map(host => ({ ...host, rank: random() })),
          ['rank'],
        ).slice(0, CORPUS_HOST_COUNT),
        ...demo.filter(canHoldFault),
      ];
      hostCount += hosts.length;
      for (const [reason, misses] of Object.entries(missesByReason))
        misses.push(...(await listMisses(hosts, reason, random)));
    }

    const flaggedTitles = originals.flatMap(({ activity, items }) =>
      items[0] ? activity.title : [],
    );
    await annotate(`clean: ${flaggedTitles.length} of ${originals.length} with a proposal`);
    for (const [reason, misses] of Object.entries(missesByReason))
      await annotate(`${reason}: ${hostCount - misses.length} of ${hostCount} proposed`);
    expect(flaggedTitles.length / originals.length, flaggedTitles.join('\n')).toBeLessThan(0.01);
    for (const misses of Object.values(missesByReason))
      expect(misses.length / hostCount, misses.join('\n')).toBeLessThanOrEqual(0.05);
  },
);
