import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { iso1A2Codes } from '@rapideditor/country-coder';
import { createLocalityRepository } from '../repositories/localityRepository.js';

const SEARCH_RADIUS_M = 30_000;
// Without the offset, a hamlet at distance 0 would beat the city around it.
const DISTANCE_OFFSET_M = 250;
const MIN_POPULATION = 1000;
const POPULATION_EXPONENT = 0.4;

const countryNames = new Intl.DisplayNames(['en'], { type: 'region' });

// The nearest entry is often a suburb, so population discounts distance. The lowest score wins.
function computeScore(locality, lat, lon) {
  const distanceM = computeDistanceM(lat, lon, locality.lat, locality.lon);
  if (distanceM > SEARCH_RADIUS_M) return Infinity;
  const population = Math.max(locality.population, MIN_POPULATION);
  return (distanceM + DISTANCE_OFFSET_M) / population ** POPULATION_EXPONENT;
}

/** Reverse geocodes positions from bundled data. The desktop host uses it in process. */
export function createGazetteer() {
  const repository = createLocalityRepository();

  return {
    /** Returns "locality, country", or null if the position's country has no locality in range. */
    findPlace({ lat, lon }) {
      // The codes run from the smallest region up, so Hong Kong precedes China. The open sea has none.
      const countryCode = iso1A2Codes([lon, lat]).find(repository.hasCountry);
      let bestLocality = null;
      let bestScore = Infinity;
      for (const locality of repository.listInBox(lat, lon, SEARCH_RADIUS_M)) {
        if (countryCode && locality.countryCode !== countryCode) continue;
        const score = computeScore(locality, lat, lon);
        if (score < bestScore) {
          bestScore = score;
          bestLocality = locality;
        }
      }
      return bestLocality && `${bestLocality.name}, ${countryNames.of(bestLocality.countryCode)}`;
    },
  };
}
