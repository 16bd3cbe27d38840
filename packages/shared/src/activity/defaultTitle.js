import { toWallClockDate } from '../calc/localTime.js';

// A default title is stored, searched and sorted like one that the user typed.
const SPORT_NOUNS = { strength: 'workout', other: 'activity' };
const SUB_SPORT_NOUNS = {
  crossCountrySki: 'cross-country ski',
  downhillSki: 'ski',
  snowboard: 'snowboard',
  skating: 'skate',
  paddling: 'paddle',
  yoga: 'yoga',
  climbing: 'climb',
};
const DAY_PERIODS = [
  { endHour: 4, name: 'Night' },
  { endHour: 12, name: 'Morning' },
  { endHour: 17, name: 'Afternoon' },
  { endHour: 22, name: 'Evening' },
  { endHour: 24, name: 'Night' },
];

// "Tennis" becomes "tennis", whereas "HIIT" and "Tai Chi" keep their capitals.
const toNoun = name => (name.slice(1) === name.slice(1).toLowerCase() ? name.toLowerCase() : name);

function getSportNoun({ sport, subSport, customSportName }) {
  if (subSport === 'custom' && customSportName) return toNoun(customSportName);
  return SUB_SPORT_NOUNS[subSport] ?? SPORT_NOUNS[sport] ?? sport;
}

/** `sportFields` are `{sport, subSport, customSportName}`. */
export function buildDefaultTitle({ startTimeMs, utcOffsetS, ...sportFields }) {
  const hour = toWallClockDate(startTimeMs, utcOffsetS).getUTCHours();
  const period = DAY_PERIODS.find(({ endHour }) => hour < endHour);
  return `${period.name} ${getSportNoun(sportFields)}`;
}
