import { MAX_LAP_COUNT } from '../../constants/limits.js';
import {
  MAX_FILE_ACTIVITY_COUNT,
  MAX_FILE_POINT_COUNT,
  appendWithinLimit,
  assertPointCount,
} from '../fileLimits.js';
import { appendRoute, buildRouteItem } from '../routeItems.js';
import { TrackCollector } from './TrackCollector.js';
import { buildTcxDraft } from './tcxDrafts.js';
import { createTcxWorkoutCollector } from './tcxWorkouts.js';
import { SUMMARY_ELEMENT_NAME, defineAncestor, defineElement, defineLeaf } from './xmlElements.js';
import { parseNumber, parseText } from './xmlText.js';
import { parseTime } from './xmlTime.js';

// Keeps the sums of lap totals finite.
const MAX_LAP_TOTAL = 1e9;

const SERIES_NAMES = {
  latitudedegrees: 'lat',
  longitudedegrees: 'lon',
  altitudemeters: 'eleM',
  distancemeters: 'distM',
  heartratebpm: 'hr',
  cadence: 'cadence',
  runcadence: 'cadence',
  speed: 'speedMps',
  watts: 'powerW',
  power: 'powerW',
  temperature: 'tempC',
};

const LAP_TOTAL_NAMES = {
  totaltimeseconds: 'durationS',
  distancemeters: 'distanceM',
  calories: 'calories',
  averageheartratebpm: 'avgHr',
  maximumheartratebpm: 'maxHr',
  cadence: 'avgCadence',
  avgruncadence: 'avgCadence',
  avgwatts: 'avgPowerW',
  maxwatts: 'maxPowerW',
  steps: 'stepCount',
};

/** The elements inside an `Activity` that hold laps and points. */
function defineLapElements(track, getLaps) {
  let lapTrackCount = 0;
  let trackStartIndex = 0;
  const trackpoint = track.definePointElement({ seriesNames: SERIES_NAMES });
  // Devices start another `Track` inside a lap after each pause.
  const trackElement = defineElement({
    onOpen() {
      trackStartIndex = track.completePointCount;
      if (lapTrackCount++ > 0) track.startSegment();
    },
    // Coros writes the whole track into every lap.
    onClose: () => track.splitAtRestart(trackStartIndex),
    children: { trackpoint },
  });
  const children = { track: trackElement, trackpoint };
  for (const [localName, totalName] of Object.entries(LAP_TOTAL_NAMES)) {
    const onClose = text => {
      const value = parseNumber(text);
      if (value >= 0 && value < MAX_LAP_TOTAL) getLaps().at(-1)[totalName] = value;
    };
    children[localName] = defineElement({ onClose, children: { value: defineLeaf(onClose) } });
  }
  const onOpen = getAttributes => {
    lapTrackCount = 0;
    appendWithinLimit(
      getLaps(),
      { startTime: parseTime(getAttributes().StartTime) },
      MAX_LAP_COUNT,
    );
  };
  return { lap: defineAncestor({ onOpen, children }), track: trackElement };
}

/** Reads the elements of a TCX file, each of whose `Activity` elements is one activity. */
export function createTcxDocument() {
  const track = new TrackCollector();
  const drafts = [];
  const routes = [];
  let activity = null;
  let filePointCount = 0;
  const workouts = createTcxWorkoutCollector();
  let authorName = null;

  function startActivity(getAttributes) {
    activity = { sportName: parseText(getAttributes().Sport), laps: [] };
    track.startTrack();
  }

  function finishActivity() {
    assertPointCount((filePointCount += track.completePointCount), MAX_FILE_POINT_COUNT);
    const { isCourse, planName } = activity;
    const isRoute = isCourse || (track.builder.columns.has('lat') && !track.hasTimeSpan());
    const route = isRoute && buildRouteItem(planName, track.builder);
    const draft = !isCourse && buildTcxDraft(activity, track.finishTrack());
    if (draft) appendWithinLimit(drafts, draft, MAX_FILE_ACTIVITY_COUNT);
    else if (route) appendRoute(routes, route);
    activity = null;
  }

  const defineText = key => defineLeaf(text => (activity[key] ??= parseText(text)));
  const lapElements = defineLapElements(track, () => activity.laps);

  const rootElement = defineAncestor({
    children: {
      course: defineElement({
        onOpen(getAttributes) {
          startActivity(getAttributes);
          activity.isCourse = true;
        },
        onClose: finishActivity,
        children: { ...lapElements, name: defineText('planName') },
      }),
      workout: workouts.element,
      author: defineElement({
        children: { name: defineLeaf(text => (authorName = parseText(text))) },
      }),
      activity: defineElement({
        onOpen: startActivity,
        onClose: finishActivity,
        children: {
          ...lapElements,
          id: defineLeaf(text => (activity.id = parseTime(text))),
          notes: defineText('notes'),
          creator: defineElement({ children: { name: defineText('deviceName') } }),
          extensions: defineElement({
            children: { [SUMMARY_ELEMENT_NAME]: defineText('summaryText') },
          }),
          training: defineAncestor({ children: { name: defineText('planName') } }),
        },
      }),
    },
  });

  function buildDrafts() {
    if (activity) finishActivity();
    // The app that wrote the file is named after its activities.
    for (const { sportHints } of drafts) sportHints.creatorNames.push(authorName);
    return drafts.sort((first, second) => first.startTimeMs - second.startTimeMs);
  }

  const buildItems = kind => (kind === 'route' ? routes : workouts.buildWorkouts());

  return { rootElement, track, buildDrafts, buildItems };
}
