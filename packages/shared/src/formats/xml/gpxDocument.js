import { LapwingError } from '../../LapwingError.js';
import { MAX_LAP_COUNT } from '../../constants/limits.js';
import { appendWithinLimit } from '../fileLimits.js';
import { classifySportName } from '../sportNames.js';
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
  wtemp: 'tempC',
  temp: 'tempC',
  temperature: 'tempC',
};

// Text fields of a point, which are not series even when they hold a number.
const POINT_TEXT_ELEMENTS = Object.fromEntries(
  ['name', 'cmt', 'desc', 'src', 'link', 'sym', 'type', 'fix'].map(name => [name, IGNORED_ELEMENT]),
);

// Many apps name a track after its start time, which makes a worse title than the default one.
const TIMESTAMP_NAME_PATTERN = /^[\d\s:._+/TZ-]{8,}(\.gpx)?$/;

function definePointElement(track) {
  const writeLat = track.createSeriesWriter('lat');
  const writeLon = track.createSeriesWriter('lon');
  return track.definePointElement({
    seriesNames: SERIES_NAMES,
    children: POINT_TEXT_ELEMENTS,
    onOpen(getAttributes) {
      const { lat, lon } = getAttributes();
      writeLat(lat);
      writeLon(lon);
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

function buildDraft(finishedTrack, texts, laps) {
  const { minTimeS, maxTimeS, getDraftFields } = finishedTrack;
  const fields = getDraftFields(minTimeS);
  // Extensions disagree on whether `distance` is cumulative, so positions are the better source.
  if (fields.series.lat?.some(lat => Math.abs(lat) > 0)) delete fields.series.distM;
  const names = [texts.trackName, texts.fileName];
  return {
    ...classifySportName(texts.sportName ?? ''),
    ...fields,
    title: names.find(name => name && !TIMESTAMP_NAME_PATTERN.test(name)),
    notes: texts.trackNotes ?? texts.fileNotes,
    deviceName: texts.creator,
    summaryText: texts.summary,
    deviceTotals: { elapsedS: maxTimeS - minTimeS },
    laps: laps
      .filter(({ startTimeS }) => startTimeS < maxTimeS)
      .map(({ startTimeS, ...lap }) => ({ ...lap, startS: Math.max(0, startTimeS - minTimeS) })),
  };
}

/** Reads the elements of a GPX file, all of whose tracks form one activity. */
export function createGpxDocument() {
  const track = new TrackCollector();
  const texts = {};
  const laps = [];
  let hasRoute = false;

  const defineText = key => defineLeaf(text => (texts[key] ??= parseText(text)));
  const fileTexts = { name: defineText('fileName'), desc: defineText('fileNotes') };
  const trkpt = definePointElement(track);
  const startSegment = () => track.startSegment();

  const rootElement = defineElement({
    onOpen: getAttributes => (texts.creator ??= parseText(getAttributes().creator)),
    children: {
      ...fileTexts,
      metadata: defineElement({ children: fileTexts }),
      rte: defineElement({ onOpen: () => (hasRoute = true) }),
      trk: defineElement({
        onOpen: startSegment,
        children: {
          name: defineText('trackName'),
          desc: defineText('trackNotes'),
          type: defineText('sportName'),
          trkseg: defineElement({ onOpen: startSegment, children: { trkpt } }),
          trkpt,
        },
      }),
      extensions: defineAncestor({
        children: { lap: defineLapElement(laps), [SUMMARY_ELEMENT_NAME]: defineText('summary') },
      }),
    },
  });

  function buildDrafts(isTruncated) {
    const finishedTrack = track.finishTrack();
    const { minTimeS, maxTimeS } = finishedTrack;
    if (maxTimeS > minTimeS) return [buildDraft(finishedTrack, texts, laps)];
    if (track.completePointCount > 1) {
      throw new LapwingError('no_times', `${track.completePointCount} track points span no time`);
    }
    if (hasRoute && !isTruncated) throw new LapwingError('course_file', 'The GPX has only routes');
    return [];
  }

  return { rootElement, buildDrafts };
}
