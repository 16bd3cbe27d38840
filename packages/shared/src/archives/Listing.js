import {
  MAX_DISTANCE_M,
  MAX_DURATION_S,
  MAX_OTHER_TOTAL,
  MAX_START_TIME_MS,
  MIN_START_TIME_MS,
} from '../constants/limits.js';
import { SECONDS_PER_DAY } from '../constants/time.js';
import { createMissingValueError, createValueError, isRowError } from './rowErrors.js';

const TIME_NAMES = ['elapsedS', 'durationS', 'movingTimeS'];
const MAX_VALUES_BY_TOTAL = {
  ...Object.fromEntries(TIME_NAMES.map(name => [name, MAX_DURATION_S])),
  distanceM: MAX_DISTANCE_M,
};

/** What an account export says about one activity. Each listing gets one line in the result. */
export class Listing {
  /** The fields of an ActivityDraft. Without a `sport`, the name of the sport is unknown. */
  draft = {};
  /** The service's name for a sport that Lapwing does not know. */
  unknownSportName = null;
  /** Items of the export's equipment list. */
  equipment = [];
  /** The path of the activity's file, if the export gives it. */
  fileName = null;
  /** Whether a file that starts at about the same time is this activity's. */
  matchesByTime = false;
  /** Whether the service lists the device's own totals, so that any other value is the user's. */
  copiesDeviceTotals = false;
  /** Receives the distance of the activity's file, where a reader learns its units from that. */
  addFileDistance = null;
  /** Why the row is no activity of its own. */
  skipReason = null;
  /** Fails the activity, unless it has a file. */
  error = null;
  /** What the activity is imported without. */
  warning = null;

  /** `rowNumber` is null if the entry holds this activity alone. */
  constructor(entry, rowNumber) {
    Object.assign(this, { entry, rowNumber });
  }

  addError = error => void (this.error ??= error);
  addWarning = error => void (this.warning ??= error);

  /** Returns `readValue()`, or null after passing its error to `onError`. */
  tryReading(readValue, onError = this.addWarning) {
    try {
      return readValue();
    } catch (error) {
      if (!isRowError(error)) throw error;
      onError(error);
      return null;
    }
  }

  /** Removes impossible values from `draft`, and records what is impossible or missing. */
  checkDraft(draft = this.draft) {
    const { startTimeMs, deviceTotals = {}, corrections } = draft;
    if (!(startTimeMs >= MIN_START_TIME_MS && startTimeMs <= MAX_START_TIME_MS)) {
      this.addError(
        startTimeMs
          ? createValueError('invalid_date', startTimeMs)
          : createMissingValueError('date'),
      );
      draft.startTimeMs = undefined;
    }
    if (Math.abs(draft.utcOffsetS) > SECONDS_PER_DAY) {
      this.addWarning(createMissingValueError('time_zone'));
      draft.utcOffsetS = null;
    }
    for (const totals of [deviceTotals, corrections ?? {}]) {
      for (const [name, value] of Object.entries(totals)) {
        if (!(value < 0 || value > (MAX_VALUES_BY_TOTAL[name] ?? MAX_OTHER_TOTAL))) continue;
        const error = createValueError('impossible_value', value);
        if (name in MAX_VALUES_BY_TOTAL) this.addError(error);
        // Strava lists a slightly negative descent for some flat activities.
        else if (value > 0) this.addWarning(error);
        totals[name] = null;
      }
    }
    if (TIME_NAMES.every(name => deviceTotals[name] == null) && !draft.series?.t.length)
      this.addError(createMissingValueError('duration'));
  }

  /**
   * Resolves the drafts of an activity that has no file. A reader replaces this to add what it reads
   * only on demand, such as samples.
   */
  async buildDrafts() {
    return [this.draft];
  }
}
