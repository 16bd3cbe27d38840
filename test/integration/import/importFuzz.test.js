import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STRAVA_CSV } from '../../support/import/accountExports.js';
import { buildFileActivity, buildFit, buildGpx, buildTcx } from '../../support/activityFiles.js';
import { buildZip } from '../../support/buildZip.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';

const { FUZZ_SEED = 20_260_503, FUZZ_RUN_COUNT = 60 } = process.env;

const ACTIVITY = buildFileActivity({
  intervalS: 30,
  hr: 140,
  getPoint: t => ({ powerW: 200 + (t % 50), cadence: 85 }),
});

const TOKENS = [
  'NaN',
  'Infinity',
  '1e308',
  '-1',
  '99999999999',
  '',
  '<',
  '"',
  '&#0;',
  '<![CDATA[',
  '\n',
  ',',
];

// Each returns what replaces the bytes from `offset` on.
const MUTATORS = {
  truncate: () => [],
  setByte: (tail, seed) => [Uint8Array.of(seed), tail.subarray(1)],
  fillWord: (tail, seed) => [Buffer.alloc(4, seed % 2 ? 0xff : 0), tail.subarray(4)],
  deleteRange: (tail, seed) => [tail.subarray(seed)],
  repeatRange: (tail, seed) => [tail.subarray(0, seed), tail],
  replaceNumber: (tail, seed) => [
    Buffer.from(
      tail.toString('latin1').replace(/\d[\d.]*/, TOKENS[seed % TOKENS.length]),
      'latin1',
    ),
  ],
};

const mutationsArbitrary = fc.array(
  fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(MUTATORS)), fc.nat(), fc.nat(255))),
  { minLength: 1, maxLength: 4 },
);

function applyMutation(bytes, [mutatorName, position, seed]) {
  const offset = position % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, offset),
    ...MUTATORS[mutatorName](bytes.subarray(offset), seed),
  ]);
}

const listNumbers = value =>
  value instanceof Object
    ? Object.values(value).flatMap(listNumbers)
    : typeof value === 'number'
      ? [value]
      : [];

it.each([
  ['FIT', mutate => mutate(buildFit(ACTIVITY))],
  ['GPX', mutate => mutate(buildGpx(ACTIVITY))],
  ['TCX', mutate => mutate(buildTcx(ACTIVITY))],
  ['gzip', mutate => mutate(gzipSync(buildTcx(ACTIVITY)))],
  [
    'ZIP',
    async mutate =>
      mutate(await buildZip({ 'a.fit': buildFit(ACTIVITY) }, { lastModDate: new Date(0) })),
  ],
  ['CSV', mutate => buildZip({ 'activities.csv': mutate(STRAVA_CSV) })],
])('a mutated %s file gives a reason or finite values', async (_, buildContent) => {
  const { importContents, services } = await createImportHarness();
  const property = fc.asyncProperty(mutationsArbitrary, async mutations => {
    const content = await buildContent(original =>
      mutations.reduce(applyMutation, Buffer.from(original)),
    );
    const { files, activities, undoId } = await importContents({ file: content });
    const series = await Promise.all(activities.map(({ id }) => services.activities.getSeries(id)));

    expect(files).not.toHaveLength(0);
    expect(files.filter(({ reason }) => /unexpected|_error$/.test(reason))).toEqual([]);
    expect(listNumbers([activities, series]).filter(value => !Number.isFinite(value))).toEqual([]);
    if (undoId) await services.fileImport.undoImport(undoId);
  });
  await fc.assert(property, { seed: Number(FUZZ_SEED), numRuns: Number(FUZZ_RUN_COUNT) });
});
