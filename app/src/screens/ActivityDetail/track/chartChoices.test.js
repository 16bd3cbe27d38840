import { expect, it } from 'vitest';
import { resolveChoices } from './chartChoices.js';

const resolveForSeries = (names, choices) =>
  resolveChoices(choices, {
    sport: 'ride',
    metrics: names.map(name => ({ name, isStandard: name !== 'gpsAccuracy' })),
  });
const listPlottedNames = (...args) =>
  resolveForSeries(...args).plottedMetrics.map(({ name }) => name);

it.each([[['powerW']], [['hr', 'powerW']]])(
  'keeps the choice %j when the series are changed on a ride without power',
  seriesNames => {
    const { seriesField } = resolveForSeries(['hr', 'speedMps'], { seriesNames });
    const choices = { seriesNames, [seriesField]: ['speedMps'] };
    expect(listPlottedNames(['hr', 'speedMps'], choices)).toEqual(['speedMps']);
    expect(listPlottedNames(['hr', 'speedMps', 'powerW'], choices)).toEqual(seriesNames);
  },
);

it("plots a device's own series by default only if there is no other", () => {
  expect(listPlottedNames(['speedMps', 'gpsAccuracy'], {})).toEqual(['speedMps']);
  expect(listPlottedNames(['gpsAccuracy'], {})).toEqual(['gpsAccuracy']);
});
