import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createGazetteer } from './gazetteer.js';

const CASES_URL = new URL('../../../../shared/place-cases.json', import.meta.url);
const gazetteer = createGazetteer();

describe('gazetteer', () => {
  it.each([
    ['the city instead of its nearest district', 52.51, 13.35, 'Berlin, Germany'],
    ['a town instead of the larger city across the border', 48.57, 7.82, 'Kehl, Germany'],
    ['a territory as GeoNames does', 18.46, -66.11, 'San Juan, Puerto Rico'],
    ['an island region by its country', 28.12, -15.43, 'Las Palmas de Gran Canaria, Spain'],
    ['nothing on the open sea', 30, -40, null],
    ['nothing at the pole', 90, 180, null],
  ])('names %s', (description, lat, lon, expectedPlace) => {
    expect(gazetteer.findPlace({ lat, lon })).toBe(expectedPlace);
  });

  it('names every position in place-cases.json', ({ skip }) => {
    skip(!existsSync(CASES_URL), '../shared/place-cases.json is absent');
    for (const { label, expectedPlaces, ...position } of JSON.parse(readFileSync(CASES_URL))) {
      expect(expectedPlaces, label).toContain(gazetteer.findPlace(position));
    }
  });
});
