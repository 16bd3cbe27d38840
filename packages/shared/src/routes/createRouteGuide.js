import { computeOffset, computeSeparationM } from '../calc/geo.js';
import { getUnit } from '../calc/units.js';
import { createRouteMatcher } from './createRouteMatcher.js';
import { createRace } from './race.js';
import { createAscentLookup } from './routeGeometry.js';
import { RoutePath } from './RoutePath.js';

const OFF_ROUTE_DELAY_S = 5;
const OFF_ROUTE_FIX_COUNT = 3;
const JOIN_RADIUS_M = 25;
const FINISH_ZONE_M = 12;
// Leaving the route this near to its end is finishing it.
const FINISH_EXIT_ZONE_M = 50;
const MAX_FINAL_STRETCH_M = 300;
// Less progress than this is a crossing on the way to the start.
const MIN_FOLLOWED_M = 100;
const MAX_FIX_ADVANCE_M = 200;
const RETURN_SEARCH_M = 500;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const SIDES = ['ahead', 'right', 'behind', 'left'];

const getSectorName = (names, angle) =>
  names.at(Math.round((angle / (2 * Math.PI)) * names.length) % names.length);

const measureDistanceToEndM = (path, progressM) =>
  computeSeparationM(path.getPosition(progressM), path.getPosition(path.lengthM));

/** The length of the stretch that stays near the end. A recorded route can meander there. */
function measureFinalStretchM(path) {
  const isNearEnd = lengthM =>
    measureDistanceToEndM(path, path.lengthM - lengthM) < FINISH_EXIT_ZONE_M;
  let lengthM = FINISH_EXIT_ZONE_M;
  while (lengthM < MAX_FINAL_STRETCH_M && isNearEnd(lengthM)) lengthM++;
  return lengthM;
}

/** `status` is 'approaching' until the route is first joined, then 'on', 'off' or 'finished'. */
function createFollower({ geometry, rival }, { addCue, getOptions }) {
  const path = new RoutePath(geometry.polyline);
  const { lengthM } = path;
  const finalStretchM = measureFinalStretchM(path);
  const matcher = createRouteMatcher(path);
  const getRemainingAscentM = createAscentLookup(geometry);
  const race = rival && createRace(rival.trace);
  let status = 'approaching';
  let progressM = 0;
  let earliestM = Infinity;
  let followedM = 0;
  let leadS = null;
  let announcedUnitCount = 0;
  let lastFix = null;
  let matchedFix = null;
  let miss = null;

  const hasFollowed = () => followedM >= Math.min(MIN_FOLLOWED_M, lengthM / 2);
  const isOnFinalStretch = () => lengthM - progressM < finalStretchM;
  // An athlete who joined a loop midway may carry on past its end.
  const isOver = () => status === 'finished' && earliestM < MIN_FOLLOWED_M;

  function findWayBack() {
    const reachM = matchedFix
      ? RETURN_SEARCH_M + 3 * computeSeparationM(matchedFix, lastFix)
      : Infinity;
    const nearest = path.findNearest(lastFix, progressM - RETURN_SEARCH_M, progressM + reachM);
    const position = path.getPosition(nearest.progressM);
    const { eastM, northM } = computeOffset(lastFix, position);
    const bearing = Math.atan2(eastM, northM);
    const heading = matcher.getHeading();
    return {
      position,
      distanceM: computeSeparationM(lastFix, position),
      compassPoint: getSectorName(COMPASS_POINTS, bearing),
      side: heading === null ? null : getSectorName(SIDES, bearing - heading),
    };
  }

  function finishRoute() {
    status = 'finished';
    progressM = lengthM;
    addCue({ type: 'routeEnd', pulseCount: 2, leadS, isBest: rival?.isBest });
  }

  function handleMiss(fix) {
    miss ??= { startS: fix.t, fixCount: 0 };
    miss.fixCount++;
    if (fix.t - miss.startS < OFF_ROUTE_DELAY_S || miss.fixCount < OFF_ROUTE_FIX_COUNT) return;
    if (!hasFollowed()) matcher.reset();
    else if (isOnFinalStretch()) return finishRoute();
    status = 'off';
    addCue({ type: 'offRoute', pulseCount: 3, isUrgent: true, ...findWayBack() });
  }

  function updateRace(durationS) {
    leadS = race.measureLeadS(progressM, durationS);
    const unit = getUnit('distance', getOptions().unitSystem);
    const unitCount = Math.floor(unit.fromStored(followedM));
    if (unitCount <= announcedUnitCount) return;
    announcedUnitCount = unitCount;
    addCue({ type: 'lead', leadS, isBest: rival.isBest });
  }

  function handleMatch(match, fix, durationS) {
    const remainingM = lengthM - match.progressM;
    if (status === 'on') {
      const advanceM = match.progressM - progressM;
      if (Math.abs(advanceM) < MAX_FIX_ADVANCE_M) followedM += advanceM;
    } else {
      if (status === 'finished' && Math.min(remainingM, match.progressM) < MIN_FOLLOWED_M) return;
      if (status === 'off') addCue({ type: 'onRoute', pulseCount: 1, isUrgent: true, remainingM });
    }
    status = 'on';
    miss = null;
    matchedFix = fix;
    ({ progressM } = match);
    earliestM = Math.min(earliestM, progressM);
    if (race) updateRace(durationS);
    if (!isOnFinalStretch() || measureDistanceToEndM(path, progressM) >= FINISH_ZONE_M) return;
    // The last metres of a loop also lead to its start.
    if (hasFollowed()) finishRoute();
    else matcher.reset();
  }

  const describeRace = durationS => ({
    isBest: rival.isBest,
    localDate: rival.localDate,
    leadS,
    position: leadS === null ? null : path.getPosition(race.getRivalProgressM(durationS)),
  });

  return {
    handleEntry({ type }) {
      if (type === 'pause') matcher.addPause();
      if (type === 'pause' || type === 'interruption') race?.addPause();
    },

    handleFix(fix, { durationS }) {
      if (isOver()) return;
      lastFix = fix;
      const match = matcher.matchFix(fix);
      // An athlete who has left the route has to come nearer than it takes to stay on it.
      const hasLeft = status !== 'on' || miss?.fixCount >= OFF_ROUTE_FIX_COUNT;
      const maxOffsetM = hasLeft ? Math.max(JOIN_RADIUS_M, fix.accuracyM) : Infinity;
      if (match?.offsetM <= maxOffsetM) handleMatch(match, fix, durationS);
      else if (status === 'on') handleMiss(fix);
    },

    getSnapshot: ({ durationS }) => ({
      geometry,
      status,
      lengthM,
      progressM,
      remainingAscentM: getRemainingAscentM(progressM / lengthM),
      heading: isOver() ? null : matcher.getHeading(),
      wayBack: lastFix && (status === 'approaching' || status === 'off') ? findWayBack() : null,
      race: race ? describeRace(durationS) : null,
    }),
  };
}

/** Guides along the route plan of the start entry, or of the latest 'route' entry. */
export function createRouteGuide({ route }, host) {
  let follower = route ? createFollower(route, host) : null;
  return {
    handleEntry(entry) {
      follower?.handleEntry(entry);
      if (entry.type === 'route') follower = entry.route && createFollower(entry.route, host);
    },
    handleFix: (fix, mark) => follower?.handleFix(fix, mark),
    getSnapshot: mark => follower?.getSnapshot(mark) ?? null,
  };
}
