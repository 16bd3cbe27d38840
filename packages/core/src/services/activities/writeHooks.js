// Everything that is written together with an activity.
import { listIds } from '@lapwing/shared/collections.js';
import { isRevisable } from '@lapwing/shared/sources/migratedSources.js';
import { getPositionKey } from '@lapwing/shared/sources/placeKeys.js';
import {
  buildBestRows,
  buildLapRows,
  buildOverviewRows,
  buildZoneTimeRows,
} from '../../repositories/derivedData.js';
import {
  buildEnqueueStatements,
  HEALTH_CHECK_JOB,
  PLACE_JOB,
  RECALCULATION_JOB,
  REVISION_JOB,
} from '../../repositories/jobs.js';
import { buildFindingRows } from '../../repositories/list/attentionItems.js';
import { buildPathRows } from '../../repositories/list/paths.js';
import { buildPositionRows } from '../../repositories/segments/candidateTracks.js';
import { buildActivitySearchStatements } from '../../repositories/segments/scans.js';

/**
 * The tables whose rows follow from an activity's track. Each has the column `activityId`, and its
 * other columns come from `buildRows(activity, track, athleteSettings)`. The rows are replaced when
 * the activity is measured anew, and with `usesProfile` also after a change of the profile or zones.
 * A `buildRows` of several passes over the track should come from defineSteps.
 */
export const TRACK_TABLES = [
  { tableName: 'activity_laps', buildRows: buildLapRows },
  { tableName: 'activity_overviews', buildRows: buildOverviewRows },
  { tableName: 'activity_positions', buildRows: buildPositionRows },
  { tableName: 'activity_paths', buildRows: buildPathRows },
  { tableName: 'bests', buildRows: buildBestRows },
  { tableName: 'zone_times', buildRows: buildZoneTimeRows, usesProfile: true },
  { tableName: 'activity_findings', buildRows: buildFindingRows },
  // A job finds these.
  { tableName: 'segment_efforts', buildRows: () => [] },
];

/** The position for which the activity still needs a place name, or null. */
export const getUnnamedPositionKey = activity =>
  activity && !activity.deleted && activity.lookedUpPlace === null && activity.editedPlace === null
    ? getPositionKey(activity)
    : null;

const needsPlaceLookup = ({ activity, previous }) =>
  ![null, getUnnamedPositionKey(previous)].includes(getUnnamedPositionKey(activity));

const listActivityIds = (entries, isMatch) =>
  entries.filter(isMatch).map(({ activity }) => activity.id);

/**
 * Each takes the entries of a write, `{part, activity, previous, isRemeasured}`, and returns statements.
 * `isRemeasured` says that the rows of TRACK_TABLES are new.
 */
export const WRITE_HOOKS = [
  entries =>
    buildEnqueueStatements(
      RECALCULATION_JOB,
      listActivityIds(entries, ({ activity }) => activity.isStale),
    ),
  entries =>
    buildEnqueueStatements(
      REVISION_JOB,
      entries.flatMap(({ part, previous }) =>
        previous ? [] : listIds(part.recipe.sources.filter(isRevisable)),
      ),
    ),
  entries => buildEnqueueStatements(PLACE_JOB, listActivityIds(entries, needsPlaceLookup)),
  entries =>
    buildActivitySearchStatements(
      listActivityIds(
        entries,
        ({ activity, isRemeasured }) => isRemeasured && activity.measurement.route,
      ),
    ),
  // A watch may have measured the heart rate during a new recording.
  entries => {
    const isNewRecording = ({ activity, previous }) => !previous && activity.source === 'recorded';
    return buildEnqueueStatements(
      HEALTH_CHECK_JOB,
      entries.some(isNewRecording) ? ['recording'] : [],
    );
  },
];
