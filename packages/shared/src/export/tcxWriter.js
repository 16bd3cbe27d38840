import {
  formatDegrees,
  formatElement,
  formatNumberElement,
  formatSummaryElement,
  formatTextElement,
  formatTime,
  hasPosition,
  TEXT_PART_LENGTH,
  XML_DECLARATION,
} from './xmlWriting.js';

// Some readers look for Garmin's prefix `ns3` instead of the namespace.
const ROOT_TAG = `<TrainingCenterDatabase
 xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
 xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">\n`;

const SPORT_NAMES = { run: 'Running', ride: 'Biking' };

const formatHeartRate = (name, hr) => formatElement(name, formatNumberElement('Value', hr));

const formatExtension = (name, markup) => formatElement('Extensions', formatElement(name, markup));

const formatPosition = ({ lat, lon }, index) =>
  '<Position>' +
  formatElement('LatitudeDegrees', formatDegrees(lat[index])) +
  formatElement('LongitudeDegrees', formatDegrees(lon[index])) +
  '</Position>';

function formatPoint({ activity, series }, index) {
  const cadence = series.cadence?.[index];
  const isRun = activity.sport === 'run';
  const extensionMarkup =
    formatNumberElement('ns3:Speed', series.speedMps?.[index], 2) +
    formatNumberElement('ns3:RunCadence', isRun ? cadence : null) +
    formatNumberElement('ns3:Watts', series.powerW?.[index]);
  return (
    `<Trackpoint><Time>${formatTime(activity, series.t[index])}</Time>` +
    (hasPosition(series, index) ? formatPosition(series, index) : '') +
    formatNumberElement('AltitudeMeters', series.eleM?.[index], 1) +
    formatNumberElement('DistanceMeters', series.distM?.[index], 2) +
    formatHeartRate('HeartRateBpm', series.hr?.[index]) +
    formatNumberElement('Cadence', isRun ? null : cadence) +
    formatExtension('ns3:TPX', extensionMarkup) +
    '</Trackpoint>\n'
  );
}

const formatLapStart = (activity, lap) =>
  `<Lap StartTime="${formatTime(activity, lap.startS)}">` +
  formatNumberElement('TotalTimeSeconds', lap.durationS) +
  formatNumberElement('DistanceMeters', lap.distanceM, 2) +
  formatNumberElement('Calories', lap.calories ?? 0) +
  formatHeartRate('AverageHeartRateBpm', lap.avgHr) +
  formatHeartRate('MaximumHeartRateBpm', lap.maxHr) +
  '<Intensity>Active</Intensity>' +
  formatNumberElement('Cadence', activity.sport === 'run' ? null : lap.avgCadence) +
  '<TriggerMethod>Manual</TriggerMethod>\n';

function formatLapEnd(activity, lap) {
  const extensionMarkup =
    formatNumberElement('ns3:AvgRunCadence', activity.sport === 'run' ? lap.avgCadence : null) +
    formatNumberElement('ns3:AvgWatts', lap.avgPowerW) +
    formatNumberElement('ns3:MaxWatts', lap.maxPowerW);
  return `${formatExtension('ns3:LX', extensionMarkup)}</Lap>\n`;
}

// As on a device, each pause starts another `Track`.
function* generateTracks(exported, startIndex, endIndex) {
  let text = '<Track>\n';
  for (let index = startIndex; index < endIndex; index++) {
    if (text.length >= TEXT_PART_LENGTH) {
      yield text;
      text = '';
    }
    if (index > startIndex && exported.breakFlags[index]) text += '</Track>\n<Track>\n';
    text += formatPoint(exported, index);
  }
  yield `${text}</Track>\n`;
}

/** Yields a TCX document in parts. TCX requires a lap, so an activity without laps is one lap. */
export function* generateTcx(exported) {
  const { activity, series } = exported;
  const laps = exported.laps.length > 0 ? exported.laps : [{ ...activity, startS: 0 }];
  yield (
    XML_DECLARATION +
    ROOT_TAG +
    `<Activities><Activity Sport="${SPORT_NAMES[activity.sport] ?? 'Other'}">` +
    `<Id>${formatTime(activity, 0)}</Id>\n`
  );
  let endIndex = 0;
  for (const [lapIndex, lap] of laps.entries()) {
    const startIndex = endIndex;
    const endS = laps[lapIndex + 1]?.startS ?? Infinity;
    while (series.t[endIndex] < endS) endIndex++;
    yield formatLapStart(activity, lap);
    if (endIndex > startIndex) yield* generateTracks(exported, startIndex, endIndex);
    yield formatLapEnd(activity, lap);
  }
  yield (
    formatTextElement('Notes', activity.notes) +
    formatElement('Extensions', formatSummaryElement(exported, series.t)) +
    '\n</Activity></Activities></TrainingCenterDatabase>\n'
  );
}
