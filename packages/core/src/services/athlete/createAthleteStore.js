import {
  DATED_VALUE_NAMES,
  getZoneSetName,
  ZONE_SET_KEYS,
} from '@lapwing/shared/athlete/profileHistory.js';
import { buildTimelineValues, readTimeline } from '@lapwing/shared/athlete/timeline.js';
import { indexById } from '@lapwing/shared/collections.js';
import { DEFAULT_ATHLETE_PROFILE } from '@lapwing/shared/constants/training.js';
import { mapValues } from 'es-toolkit/object';
import { athleteProfileTable, zoneSetTable } from '../../repositories/athlete.js';

// Fixed ids make the records of two devices versions of each other.
export const PROFILE_ID = 'athlete';

async function loadSettings(database) {
  const [[storedProfile], zoneSets] = await Promise.all([
    athleteProfileTable.readByIds(database, [PROFILE_ID]),
    zoneSetTable.readAll(database),
  ]);
  const profile = storedProfile ?? DEFAULT_ATHLETE_PROFILE;
  const zoneSetsById = indexById(zoneSets);
  // Where each timeline is stored.
  const locations = Object.fromEntries([
    ...DATED_VALUE_NAMES.map(name => [
      name,
      { table: athleteProfileTable, key: { id: PROFILE_ID }, values: profile, fieldName: name },
    ]),
    ...ZONE_SET_KEYS.map(key => {
      const id = getZoneSetName(key);
      const values = zoneSetsById.get(id) ?? {};
      return [id, { table: zoneSetTable, key: { id, ...key }, values, fieldName: 'bounds' }];
    }),
  ]);

  return {
    history: mapValues(locations, ({ values, fieldName }) => readTimeline(values, fieldName)),
    weightKg: profile.weightKg,
    isDefault: !storedProfile,

    writeTimeline(transaction, name, timeline) {
      const { table, key, values, fieldName } = locations[name];
      return transaction.writePatches(table, [
        { ...key, ...buildTimelineValues(values, fieldName, timeline) },
      ]);
    },
  };
}

/** The profile and zones, which every activity write needs, cached until they change. */
export function createAthleteStore({ database, events }) {
  let cachedSettings = null;
  const clearCache = () => {
    cachedSettings = null;
  };
  events.subscribeToTopics(['athlete'], clearCache);

  return {
    readSettings() {
      if (!cachedSettings) {
        cachedSettings = loadSettings(database);
        cachedSettings.catch(clearCache);
      }
      return cachedSettings;
    },
  };
}
