import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defineSteps } from '../steps.js';
import { normalizeSeries } from './normalizeSeries.js';
import { decodeChunks, encodeChunks, parseChunks } from './trackCodec.js';

const encodeTexts = series => encodeChunks(series).map(({ text }) => text);

const SERIES_NAMES = ['t', 'lat', 'lon', 'eleM', 'hr', 'Form "power"\n'];

test('decoding returns exactly the normalized series', () => {
  const value = fc.option(
    fc.oneof(
      fc.double(),
      fc.integer(),
      fc.integer().map(n => n / 2e7),
    ),
  );
  const point = fc.array(value, { minLength: SERIES_NAMES.length });
  const property = fc.property(fc.array(point), points => {
    const columns = SERIES_NAMES.map((name, index) => [name, points.map(values => values[index])]);
    const series = normalizeSeries(Object.fromEntries(columns));
    expect(decodeChunks(encodeTexts(series))).toEqual(series);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('parsing gives the block states of encoding', () => {
  const t = Array.from({ length: 5000 }, (_, index) => index);
  const hr = t.map(timeS => (timeS % 300 < 140 ? null : 100 + (timeS % 70)));
  const encodedChunks = encodeChunks(normalizeSeries({ t, hr }));
  const parsed = defineSteps(parseChunks)(encodedChunks.map(({ text }) => text));
  const listStates = chunks =>
    chunks.map(({ lines }) => [lines.t.blockStates, lines.hr.blockStates]);
  expect(listStates(parsed.encodedChunks)).toEqual(listStates(encodedChunks));
});

test('the widest possible differences fill several chunks', () => {
  const t = Float64Array.from({ length: 10_000 }, (_, index) => index);
  const custom = t.map(index => (index % 2 ? 5e9 : -5e9));
  const chunks = encodeTexts({ t, custom });

  expect(chunks).toHaveLength(3);
  expect(decodeChunks(chunks)).toEqual({ t, custom });
});
