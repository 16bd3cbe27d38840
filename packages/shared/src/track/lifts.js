import { replaceRangeDistances } from './distances.js';

// Momentum carries a skier up a smaller rise.
const MIN_LIFT_ASCENT_M = 15;
// Level ground at either station is no part of the lift.
const STATION_HEIGHT_M = 1;

/** The `{startS, endS}` of each uninterrupted climb of an elevation profile. */
function listLifts({ times, ascentsM, descentsM }) {
  const lifts = [];
  for (let index = 0; index < times.length; index++) {
    let startIndex = index;
    while (descentsM[index + 1] === descentsM[startIndex]) index++;
    let endIndex = index;
    const [bottomM, topM] = [ascentsM[startIndex], ascentsM[endIndex]];
    if (topM - bottomM < MIN_LIFT_ASCENT_M) continue;
    while (ascentsM[startIndex + 1] < bottomM + STATION_HEIGHT_M) startIndex++;
    while (ascentsM[endIndex - 1] > topM - STATION_HEIGHT_M) endIndex--;
    lifts.push({ startS: times[startIndex], endS: times[endIndex] });
  }
  return lifts;
}

/** Takes the climbs out of `distancesM` and out of the ascent of `profile`, in place. */
export function removeLifts(t, distancesM, profile) {
  let index = 0;
  function advanceTo(timeS) {
    while (index < t.length - 1 && t[index] < timeS) index++;
    return index;
  }
  const ranges = listLifts(profile).map(({ startS, endS }) => ({
    startIndex: advanceTo(startS),
    endIndex: advanceTo(endS),
    distanceM: 0,
  }));
  replaceRangeDistances(t, distancesM, ranges);
  profile.getAscentM = () => 0;
}
