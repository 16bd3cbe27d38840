import { MAX_LAP_COUNT, MAX_PAUSE_COUNT } from '../../constants/limits.js';
import { appendWithinLimit, MAX_FILE_POINT_COUNT } from '../fileLimits.js';
import { appendRoute, buildRouteItem } from '../routeItems.js';
import { buildGpxDrafts } from './gpxDrafts.js';
import { TrackCollector } from './TrackCollector.js';
import {
  IGNORED_ELEMENT,
  SUMMARY_ELEMENT_NAME,
  defineAncestor,
  defineElement,
  defineLeaf,
} from './xmlElements.js';
import { parseNumber, parseText } from './xmlText.js';
import { parseTime } from './xmlTime.js';

const SERIES_NAMES = {
  ele: 'eleM',
  hr: 'hr',
  heartrate: 'hr',
  heartratebpm: 'hr',
  heart_rate: 'hr',
  cad: 'cadence',
  cadence: 'cadence',
  runcadence: 'cadence',
  power: 'powerW',
  powerinwatts: 'powerW',
  watts: 'powerW',
  speed: 'speedMps',
  distance: 'distM',
  atemp: 'tempC',
  temp: 'tempC',
  temperature: 'tempC',
};

// Text fields of a point, which are not series even when they hold a number.
const POINT_TEXT_ELEMENTS = Object.fromEntries(
  ['name', 'cmt', 'desc', 'src', 'link', 'sym', 'type', 'fix'].map(name => [name, IGNORED_ELEMENT]),
);

function definePointElement(track) {
  const writeWaterTemperature = track.createColumnWriter(builder =>
    builder.getCustomColumn('Water temperature', '°C'),
  );
  return track.definePointElement({
    seriesNames: SERIES_NAMES,
    children: { ...POINT_TEXT_ELEMENTS, wtemp: defineLeaf(writeWaterTemperature) },
    attributeReaders: {
      lat: track.createSeriesWriter('lat'),
      lon: track.createSeriesWriter('lon'),
    },
  });
}

/** The `lap` element of the Cluetrust extension. */
function defineLapElement(laps) {
  const defineTotal = name => defineLeaf(text => (laps.at(-1)[name] = parseNumber(text) || null));
  return defineElement({
    onOpen: () => appendWithinLimit(laps, {}, MAX_LAP_COUNT),
    children: {
      starttime: defineLeaf(text => (laps.at(-1).startTimeS = parseTime(text)?.timeS)),
      elapsedtime: defineTotal('durationS'),
      distance: defineTotal('distanceM'),
      calories: defineTotal('calories'),
    },
  });
}

/** Reads the elements of a GPX file. */
export function createGpxDocument() {
  const track = new TrackCollector();
  const routePoints = new TrackCollector();
  const file = { tracks: [], routes: [], laps: [] };

  const defineFileText = key => defineLeaf(text => (file[key] ??= parseText(text)));
  const defineTrackText = key => defineLeaf(text => (file.tracks.at(-1)[key] ??= parseText(text)));
  const fileTexts = { name: defineFileText('name'), desc: defineFileText('notes') };
  const trkpt = definePointElement(track);
  const startSegment = () => track.startSegment();

  function startTrack() {
    // A further track may be a further activity.
    if (track.builder.pointCount > 0) track.builder.maxPointCount = MAX_FILE_POINT_COUNT;
    appendWithinLimit(file.tracks, { startIndex: track.builder.pointCount }, MAX_PAUSE_COUNT);
    startSegment();
  }

  const rootElement = defineElement({
    onOpen: getAttributes => (file.creator ??= parseText(getAttributes().creator)),
    children: {
      ...fileTexts,
      metadata: defineElement({ children: fileTexts }),
      rte: defineElement({
        onOpen: () => appendRoute(file.routes, { startIndex: routePoints.builder.pointCount }),
        children: {
          name: defineLeaf(text => (file.routes.at(-1).name = parseText(text))),
          rtept: definePointElement(routePoints),
        },
      }),
      trk: defineElement({
        onOpen: startTrack,
        children: {
          name: defineTrackText('name'),
          desc: defineTrackText('notes'),
          type: defineTrackText('sportName'),
          trkseg: defineElement({ onOpen: startSegment, children: { trkpt } }),
          trkpt,
        },
      }),
      extensions: defineAncestor({
        children: {
          lap: defineLapElement(file.laps),
          [SUMMARY_ELEMENT_NAME]: defineFileText('summaryText'),
        },
      }),
    },
  });

  function buildDrafts() {
    if (!track.hasTimeSpan()) return [];
    return buildGpxDrafts(file, track.finishTrack(file.tracks.map(({ startIndex }) => startIndex)));
  }

  // A planner that writes both gives the whole line as a track, and only its turns as a route.
  function buildRoutes() {
    const hasLine = track.completePointCount > 1 && !track.hasTimeSpan();
    const [{ builder }, parts] = hasLine ? [track, file.tracks] : [routePoints, file.routes];
    const items = [];
    parts.forEach(({ name, startIndex }, index) => {
      const endIndex = parts[index + 1]?.startIndex;
      appendRoute(items, buildRouteItem(name ?? file.name, builder, startIndex, endIndex));
    });
    return items;
  }

  // A route that starts exactly on a fix of the recording was made from that recording.
  const isCopyOfRecording = ({ columns }) =>
    ['lat', 'lon'].every(name => track.builder.getValues(name)?.includes(columns[name]?.[0])) &&
    track.hasTimeSpan();
  const buildItems = kind =>
    kind === 'route' ? buildRoutes().filter(route => !isCopyOfRecording(route)) : [];

  return { rootElement, track, buildDrafts, buildItems };
}
