import { sumBy } from 'es-toolkit/math';
import { MILLISECONDS_PER_HOUR } from '../constants/time.js';
import { getEndTimeMs } from '../sources/intervals.js';

const KINDS_BY_SPORTS = {
  'swim ride run': 'triathlon',
  'run ride run': 'duathlon',
  'ride run': 'brick',
};

const LEG_SPORTS = ['swim', 'ride', 'run'];

const MAX_TRANSITION_MS = MILLISECONDS_PER_HOUR;
const MAX_SEPARATE_TRANSITION_MS = 900_000;
// The clocks of two devices differ, and a bike computer is often stopped after the watch has started.
const MAX_SEPARATE_OVERLAP_MS = 60_000;

const getKind = legs => KINDS_BY_SPORTS[legs.map(({ sport }) => sport).join(' ')];

/**
 * The `multisport` field of each of one origin's activities, `{sport, startTimeMs, elapsedS}` in start
 * order. They are legs if they follow each other and the sport changes; a file of many days is no event.
 */
export function linkLegs(key, activities) {
  const isEvent =
    activities.some(({ sport }) => sport !== activities[0].sport) &&
    activities
      .slice(1)
      .every(
        ({ startTimeMs }, index) =>
          startTimeMs > activities[index].startTimeMs &&
          startTimeMs - getEndTimeMs(activities[index]) <= MAX_TRANSITION_MS,
      );
  return activities.map((_, legIndex) =>
    isEvent ? { key, legIndex, legCount: activities.length } : null,
  );
}

/**
 * The triathlon, duathlon or brick that includes `activityId`, among separate recordings in start order.
 * Other sports are passed over, because some services list each transition as an activity.
 */
export function findSeparateLegs(activities, activityId) {
  const candidates = activities.filter(({ sport }) => LEG_SPORTS.includes(sport));
  const isEvent = legs =>
    getKind(legs) &&
    legs.slice(1).every(({ startTimeMs }, index) => {
      const transitionMs = startTimeMs - getEndTimeMs(legs[index]);
      return transitionMs >= -MAX_SEPARATE_OVERLAP_MS && transitionMs <= MAX_SEPARATE_TRANSITION_MS;
    });
  for (let index = 0; index < candidates.length;) {
    const legs = [3, 2].map(count => candidates.slice(index, index + count)).find(isEvent);
    if (legs?.some(({ id }) => id === activityId)) return legs;
    index += legs?.length ?? 1;
  }
  return [];
}

/**
 * `{kind, legs, overallTimeS, transitionTimeS, distanceM}` for `legs` in start order. Each leg gains the
 * `transitionS` before it, which is null for the first.
 */
export function summarizeMultisport(unmeasuredLegs) {
  const legs = unmeasuredLegs.map((leg, index) => ({
    ...leg,
    transitionS:
      index === 0
        ? null
        : Math.max(
            0,
            Math.round((leg.startTimeMs - getEndTimeMs(unmeasuredLegs[index - 1])) / 1000),
          ),
  }));
  // The parts of a split leg count as one.
  const distinctLegs = legs.filter(({ sport }, index) => sport !== legs[index - 1]?.sport);
  return {
    kind: getKind(distinctLegs) ?? 'multisport',
    legs,
    overallTimeS: Math.round((Math.max(...legs.map(getEndTimeMs)) - legs[0].startTimeMs) / 1000),
    transitionTimeS: sumBy(legs, ({ transitionS }) => transitionS ?? 0),
    distanceM: sumBy(legs, ({ distanceM }) => distanceM),
  };
}
