import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../constants/time.js';
import { appendWithinLimit, MAX_FILE_ACTIVITY_COUNT } from '../fileLimits.js';
import { findSportByName, listSportsInTitle } from '../sportNames.js';

// A shorter gap across midnight lies within one night's activity.
const MIN_OVERNIGHT_GAP_S = 4 * SECONDS_PER_HOUR;

// Many apps name a track after its start time, which makes a worse title than the default one.
const TIMESTAMP_NAME_PATTERN = /^[\d\s:._+/TZ-]{8,}(\.gpx)?$/;

function getSportKey({ sportName, name }) {
  const statedSport = findSportByName(sportName);
  const sports = statedSport ? [statedSport] : listSportsInTitle(name);
  if (sports.length !== 1) return null;
  const [{ sport, subSport, customSportName }] = sports;
  return sport === 'other' ? (customSportName ?? subSport) : sport;
}

// Solar time is within about two hours of local time, which tells the days around a night apart.
const getSolarDay = (timeS, lon) => Math.floor(timeS / SECONDS_PER_DAY + (lon || 0) / 360);

function isOtherDay(activity, { minTimeS, maxTimeS, lon }) {
  const gapStartS = Math.min(activity.maxTimeS, maxTimeS);
  const gapEndS = Math.max(activity.minTimeS, minTimeS);
  return (
    gapEndS - gapStartS >= MIN_OVERNIGHT_GAP_S &&
    getSolarDay(Math.min(activity.minTimeS, minTimeS), lon) !== getSolarDay(gapEndS, lon)
  );
}

/** Joins consecutive tracks of one day and sport. Returns `[{tracks, segments}]`. */
function groupIntoActivities(tracks, segments) {
  const activities = [];
  let trackIndex = 0;
  let activity = null;
  for (const segment of segments) {
    while (tracks[trackIndex + 1]?.startIndex <= segment.sourceIndex) trackIndex++;
    const track = tracks[trackIndex];
    if (track !== activity?.tracks.at(-1)) {
      const sportKey = tracks.length > 1 ? getSportKey(track) : null;
      const isOtherSport = sportKey && activity?.sportKey && sportKey !== activity.sportKey;
      if (!activity || isOtherSport || isOtherDay(activity, segment)) {
        activity = { tracks: [], segments: [], minTimeS: Infinity, maxTimeS: -Infinity };
        appendWithinLimit(activities, activity, MAX_FILE_ACTIVITY_COUNT);
      }
      activity.tracks.push(track);
      activity.sportKey ??= sportKey;
    }
    activity.segments.push(segment);
    activity.minTimeS = Math.min(activity.minTimeS, segment.minTimeS);
    activity.maxTimeS = Math.max(activity.maxTimeS, segment.maxTimeS);
  }
  return activities.filter(({ minTimeS, maxTimeS }) => maxTimeS > minTimeS);
}

function buildDraft(
  { tracks, minTimeS, maxTimeS },
  fields,
  { creator, name, notes, summaryText, laps },
) {
  const summaryDistM = summaryText && fields.series.distM;
  // Extensions disagree on whether `distance` is cumulative, so positions are the better source.
  if (fields.series.lat?.some(lat => Math.abs(lat) > 0)) delete fields.series.distM;
  const getTrackText = key => tracks.find(track => track[key])?.[key];
  const title = [getTrackText('name'), name].find(
    text => text && !TIMESTAMP_NAME_PATTERN.test(text),
  );
  return {
    ...fields,
    sportHints: {
      statedSport: findSportByName(getTrackText('sportName')),
      title,
      creatorNames: [creator],
    },
    title,
    notes: getTrackText('notes') ?? notes,
    deviceName: creator,
    summaryText,
    ...(summaryDistM && { summaryDistM }),
    deviceTotals: { elapsedS: maxTimeS - minTimeS },
    laps: laps
      .filter(({ startTimeS }) => startTimeS < maxTimeS)
      .map(({ startTimeS, ...lap }) => ({ ...lap, startS: Math.max(0, startTimeS - minTimeS) })),
  };
}

/** Returns a draft for each activity in the `tracks` of a GPX `file`, in start order. */
export function buildGpxDrafts(file, { segments, getDraftFields }) {
  const activities = groupIntoActivities(file.tracks, segments);
  return activities
    .map(activity => {
      const fields = getDraftFields(activity.minTimeS, activity.segments);
      if (activities.length === 1) return buildDraft(activity, fields, file);
      // The file's own name and notes describe the collection.
      const laps = file.laps.filter(({ startTimeS }) => startTimeS >= activity.minTimeS);
      return buildDraft(activity, fields, { creator: file.creator, laps });
    })
    .sort((first, second) => first.startTimeMs - second.startTimeMs);
}
