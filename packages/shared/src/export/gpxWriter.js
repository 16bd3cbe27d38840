import {
  formatDegrees,
  formatElement,
  formatNumberElement,
  formatSummaryElement,
  formatTextElement,
  formatTime,
  hasPosition,
  SUMMARY_NAMESPACE,
  TEXT_PART_LENGTH,
  XML_DECLARATION,
} from './xmlWriting.js';

const ROOT_TAG = `<gpx version="1.1" creator="Lapwing" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"
 xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"
 xmlns:lw="${SUMMARY_NAMESPACE}">\n`;

// The names that Garmin Connect writes.
const TRACK_TYPES = {
  run: 'running',
  ride: 'cycling',
  swim: 'swimming',
  walk: 'walking',
  hike: 'hiking',
  row: 'rowing',
  strength: 'strength_training',
  other: 'other',
};
const SUB_SPORT_TRACK_TYPES = {
  crossCountrySki: 'cross_country_skiing',
  downhillSki: 'resort_skiing',
  snowboard: 'resort_snowboarding',
  skating: 'skating',
  paddling: 'paddling',
  yoga: 'yoga',
  climbing: 'rock_climbing',
};

const getTrackType = ({ sport, subSport, customSportName }) =>
  customSportName ?? SUB_SPORT_TRACK_TYPES[subSport] ?? TRACK_TYPES[sport];

function formatPoint({ activity, series }, index) {
  const sensorMarkup =
    formatNumberElement('gpxtpx:atemp', series.tempC?.[index], 1) +
    formatNumberElement('gpxtpx:hr', series.hr?.[index]) +
    formatNumberElement('gpxtpx:cad', series.cadence?.[index]) +
    formatNumberElement('gpxtpx:speed', series.speedMps?.[index], 2);
  const extensionMarkup =
    formatElement('gpxtpx:TrackPointExtension', sensorMarkup) +
    formatNumberElement('gpxpx:PowerInWatts', series.powerW?.[index]) +
    formatNumberElement('lw:distance', series.distM?.[index], 2);
  return (
    `<trkpt lat="${formatDegrees(series.lat[index])}" lon="${formatDegrees(series.lon[index])}">` +
    formatNumberElement('ele', series.eleM?.[index], 1) +
    formatElement('time', formatTime(activity, series.t[index])) +
    formatElement('extensions', extensionMarkup) +
    '</trkpt>\n'
  );
}

const formatLap = (activity, lap) =>
  '<gpxdata:lap>' +
  formatNumberElement('gpxdata:index', lap.index) +
  formatElement('gpxdata:startTime', formatTime(activity, lap.startS)) +
  formatNumberElement('gpxdata:elapsedTime', lap.durationS) +
  formatNumberElement('gpxdata:calories', lap.calories) +
  formatNumberElement('gpxdata:distance', lap.distanceM, 2) +
  '</gpxdata:lap>\n';

/** Yields a GPX 1.1 document in parts. GPX cannot hold the points that have no position. */
export function* generateGpx(exported) {
  const { activity, series, laps, breakFlags } = exported;
  let text =
    XML_DECLARATION +
    ROOT_TAG +
    `<metadata><time>${formatTime(activity, 0)}</time></metadata>\n<trk>` +
    formatTextElement('name', activity.title) +
    formatTextElement('desc', activity.notes) +
    formatTextElement('type', getTrackType(activity)) +
    '\n<trkseg>\n';
  const writtenTimes = [];
  let isAfterBreak = false;
  for (let index = 0; index < series.t.length; index++) {
    isAfterBreak ||= breakFlags[index] === 1;
    if (!hasPosition(series, index)) continue;
    if (isAfterBreak && writtenTimes.length > 0) text += '</trkseg>\n<trkseg>\n';
    isAfterBreak = false;
    writtenTimes.push(series.t[index]);
    text += formatPoint(exported, index);
    if (text.length < TEXT_PART_LENGTH) continue;
    yield text;
    text = '';
  }
  yield `${text}</trkseg></trk>\n<extensions>\n`;
  yield laps.map(lap => formatLap(activity, lap)).join('');
  yield `${formatSummaryElement(exported, writtenTimes)}\n</extensions></gpx>\n`;
}
