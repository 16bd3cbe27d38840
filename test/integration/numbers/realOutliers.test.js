import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { beforeEach, expect, it } from 'vitest';
import {
  getCorpusPath,
  HAS_CORPUS,
  listCorpusEntries,
  MISSING_CORPUS_MESSAGE,
} from '../../support/corpus.js';
import { readActivityFile } from '../../support/import/readActivityFile.js';
import { listChanges, selectResults } from '../../support/numbers/compareNumbers.js';
import { deriveNumbers } from '../../support/numbers/deriveNumbers.js';
import { omitSamples, plantOutliers } from '../../support/numbers/plantOutliers.js';

const TRIAL_COUNT = Number(process.env.OUTLIER_RUN_COUNT ?? 24);
const FIRST_SEED = Number(process.env.OUTLIER_SEED ?? 0);
// A shorter activity has no room for the faults at separate times.
const MIN_POINT_COUNT = 200;
const MIN_DURATION_S = 900;

const deriveResults = draft => selectResults(deriveNumbers(draft));

/** As a GPX export holds `draft`, so that no total or distance of the device hides a fault. */
const removeDeviceResults = ({ series, ...draft }) => ({
  ...draft,
  deviceTotals: {},
  laps: [],
  series: series.lat ? omit(series, ['distM', 'speedMps']) : series,
});

const listSubjects = once(() =>
  listCorpusEntries()
    .filter(entry => entry.expectedOutcome === 'import')
    .flatMap(({ file }) =>
      readActivityFile(readFileSync(getCorpusPath(file)))
        .drafts.filter(draft => draft.series.t.length >= MIN_POINT_COUNT)
        .filter(draft => deriveNumbers(draft).durationS >= MIN_DURATION_S)
        .flatMap(draft => [draft, removeDeviceResults(draft)])
        .map(draft => ({ file, draft })),
    ),
);

function runTrial(seed) {
  const { file, draft } = listSubjects()[seed % listSubjects().length];
  const { draft: faultyDraft, faults } = plantOutliers(draft, seed);
  return {
    file,
    clean: deriveResults(draft),
    faulty: deriveResults(faultyDraft),
    deriveIncomplete: () => deriveResults(omitSamples(draft, faults)),
  };
}

beforeEach(({ skip }) => skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE));

// A fault can overwrite the only samples that hold a result, such as the highest heart rate. If the clean
// track without those samples is itself over 2% off, the result may lie between the two.
it.for(range(FIRST_SEED, FIRST_SEED + TRIAL_COUNT))(
  'real track %i keeps its numbers with outliers',
  async (seed, { annotate }) => {
    const { file, clean, faulty, deriveIncomplete } = runTrial(seed);
    const reference = { ...clean };
    for (const { name, value } of listChanges(deriveIncomplete(), clean)) reference[name] = value;
    expect(listChanges(faulty, clean, reference), file).toEqual([]);
    const changes = listChanges(faulty, clean);
    if (changes.length > 0) await annotate(`${file}, overwritten: ${JSON.stringify(changes)}`);
  },
);

it.for([
  ['a first elevation of 0 near sea level', 1080],
  ['a wrong first elevation among whole metres', 1078],
  ['a hill at the reversal threshold', 564],
  ['a steep change within displaced elevations', 345],
  ['displaced elevations that end in a pause', 1478],
  ['displaced elevations that end in a signal gap', 1697],
  ['displaced elevations after a real change across a pause', 1629],
  ['a heart rate spike among sparse samples', 7301],
  ['a heart rate that is held and then jumps', 3035],
  ['a held heart rate with missing samples in it', 5_004_823],
  ['a drift against the direction of a fast ride', 113],
  ['a drift with a slow turning point', 793],
  ['a drift after a real delayed step', 2345],
  ['a drift that returns in a signal gap', 704],
  ['a drift that ends in a pause', 983],
  ['a drift that turns within a long step', 1_004_573],
  ['fixes that settle after a pause', 1_001_937],
  ['a heart rate spike of several sparse samples', 2_006_801],
  ['a wrong first fix after a pause', 141],
  ['a displaced path that returns in a signal gap', 343],
  ['a displaced path that ends in a pause', 1576],
  ['a displaced path before a larger fault', 1572],
  ['wrong fixes while braking', 1995],
  ['displaced elevations on a steep descent', 9_303_336],
  ['a drift during a fast descent', 9_101_405],
  ['displaced elevations that return in two jumps', 7_000_495],
])('%s changes no number of a real track', ([, seed]) => {
  const { file, clean, faulty } = runTrial(seed);
  expect(listChanges(faulty, clean), file).toEqual([]);
});
