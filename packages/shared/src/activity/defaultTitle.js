import { toWallClockDate } from '../calc/localTime.js';

// A default title is stored, searched and sorted like one that the user typed.
const SPORT_NOUNS = { strength: 'workout', other: 'activity' };
const DAY_PERIODS = [
  { endHour: 4, name: 'Night' },
  { endHour: 12, name: 'Morning' },
  { endHour: 17, name: 'Afternoon' },
  { endHour: 22, name: 'Evening' },
  { endHour: 24, name: 'Night' },
];

export function buildDefaultTitle({ sport, startTimeMs, utcOffsetS }) {
  const hour = toWallClockDate(startTimeMs, utcOffsetS).getUTCHours();
  const period = DAY_PERIODS.find(({ endHour }) => hour < endHour);
  return `${period.name} ${SPORT_NOUNS[sport] ?? sport}`;
}
