import {
  DATED_VALUE_NAMES,
  getZoneSetName,
  isFirstValue,
  resolveProfile,
  resolveZoneSet,
  ZONE_SET_KEYS,
} from '@lapwing/shared/athlete/profileHistory.js';
import {
  applyChange,
  deleteEntry,
  getValueOn,
  listStartDates,
  prependEntry,
  profileDateSchema,
  replaceEntry,
} from '@lapwing/shared/athlete/timeline.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { DEFAULT_ATHLETE_PROFILE } from '@lapwing/shared/constants/training.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  createEarlierEntrySchema,
  createEntrySchema,
  createProfileChangesSchema,
  createZoneInputSchema,
  defineStartDate,
  entryKeySchema,
  timelineNameSchema,
  zoneSetKeySchema,
} from '@lapwing/shared/schemas/athlete.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { athleteProfileTable } from '../../repositories/athlete.js';
import { PROFILE_ID } from './createAthleteStore.js';

/** A conflict that sync has brought about blocks no other change. */
function assertHeartRateOrder(history, previousHistory) {
  const isConflict = ({ restHr, maxHr }, date) =>
    getValueOn(restHr, date) >= getValueOn(maxHr, date);
  const timelines = [history, previousHistory].flatMap(({ restHr, maxHr }) => [restHr, maxHr]);
  for (const date of listStartDates(timelines)) {
    if (!isConflict(history, date) || isConflict(previousHistory, date)) continue;
    const message = `restHr would not be below maxHr from startDate ${date}`;
    throw new LapwingError('heart_rates_conflict', message);
  }
}

function getEntry(history, { name, startDate }) {
  const entry = history[name].find(candidate => candidate.startDate === startDate);
  if (entry) return entry;
  throw new LapwingError('profile_entry_not_found', `${name} has no startDate ${startDate}`);
}

/**
 * A change takes a `startDate`: a date up to today, or null for all history. Without one it applies
 * from today, unless it is the first. The affected activities follow in the background, as the task
 * `recalculation`.
 */
export function createAthleteService({ clock, recordStore, athleteStore }) {
  const readSettings = async () => ({
    ...(await athleteStore.readSettings()),
    today: getToday(clock),
  });
  const parseDate = date => parseInput(profileDateSchema, date ?? getToday(clock));

  async function writeTimelines(transaction, settings, timelinesByName) {
    assertHeartRateOrder({ ...settings.history, ...timelinesByName }, settings.history);
    for (const [name, timeline] of Object.entries(timelinesByName))
      await settings.writeTimeline(transaction, name, timeline);
  }

  /** Stores `buildTimeline(timeline, settings)`, and resolves `{undoId}`. */
  const updateTimeline = (name, buildTimeline) =>
    recordStore.runUndoableTransaction(async transaction => {
      const settings = await readSettings();
      const timeline = buildTimeline(settings.history[name], settings);
      await writeTimelines(transaction, settings, { [name]: timeline });
    });

  /** The values of `date`, by default today's. */
  async function getProfile(date) {
    const { history, weightKg, isDefault } = await readSettings();
    return { ...resolveProfile(history, parseDate(date)), weightKg, isDefault };
  }

  return {
    getProfile,

    /** Applies the fields that `input` has, and resolves the profile. A first value has no date. */
    async updateProfile(input) {
      const today = getToday(clock);
      const changes = parseInput(createProfileChangesSchema(today), input);
      const { startDate = today, weightKg } = changes;
      await recordStore.runTransaction(async transaction => {
        const settings = await readSettings();
        const entries = DATED_VALUE_NAMES.filter(name => changes[name] !== undefined).map(name => [
          name,
          applyChange(settings.history[name], {
            startDate: isFirstValue(settings, name) ? null : startDate,
            value: changes[name],
          }),
        ]);
        await writeTimelines(transaction, settings, Object.fromEntries(entries));
        await transaction.writePatches(athleteProfileTable, [{ id: PROFILE_ID, weightKg }]);
      });
      return getProfile();
    },

    /** The result of resolveZoneSet for every sport and metric on `date`, by default today. */
    async listZoneSets(date) {
      const { history } = await readSettings();
      const localDate = parseDate(date);
      return ZONE_SET_KEYS.map(key => resolveZoneSet(history, key, localDate));
    },

    async saveZoneSet(input) {
      const key = parseInput(zoneSetKeySchema, input);
      const name = getZoneSetName(key);
      return updateTimeline(name, (timeline, settings) => {
        const { bounds, startDate = isFirstValue(settings, name) ? null : settings.today } =
          parseInput(createZoneInputSchema(settings, key.metric), input);
        return applyChange(timeline, { startDate, value: bounds });
      });
    },

    async resetZoneSet(input) {
      const today = getToday(clock);
      const schema = zoneSetKeySchema.extend({ startDate: defineStartDate(today) });
      const { startDate = today, ...key } = parseInput(schema, input);
      return updateTimeline(getZoneSetName(key), timeline =>
        applyChange(timeline, { startDate, value: null }),
      );
    },

    /** The timeline `[{startDate, value}]` of each dated value and zone set, by name. */
    getHistory: async () => (await readSettings()).history,

    /** Changes the `value` or `startDate` of the entry `{name, startDate}`. */
    async updateEntry(entryKey, changes) {
      const key = parseInput(entryKeySchema, entryKey);
      return updateTimeline(key.name, (timeline, settings) => {
        const entry = { ...getEntry(settings.history, key), ...changes };
        const schema = createEntrySchema(settings, key);
        return replaceEntry(timeline, key.startDate, parseInput(schema, entry));
      });
    },

    /** Gives the timeline `name` a `value` for all time up to `endDate`. */
    addEarlierEntry: async (name, entry) =>
      updateTimeline(parseInput(timelineNameSchema, name), (timeline, settings) =>
        prependEntry(timeline, parseInput(createEarlierEntrySchema(settings, name), entry)),
      ),

    /** Without its only entry, a timeline has the default value. */
    async deleteEntry(entryKey) {
      const key = parseInput(entryKeySchema, entryKey);
      return updateTimeline(key.name, (timeline, { history }) =>
        deleteEntry(timeline, getEntry(history, key).startDate, DEFAULT_ATHLETE_PROFILE[key.name]),
      );
    },
  };
}
