import { computeDefaultZoneBounds } from '@lapwing/shared/calc/zones.js';
import { DEFAULT_ATHLETE_PROFILE, ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import { athleteProfileTable, zoneSetTable } from '../../repositories/athlete.js';

async function loadSettings(database) {
  const [[storedProfile], customZoneSets] = await Promise.all([
    athleteProfileTable.readAll(database),
    zoneSetTable.readAll(database),
  ]);
  const { maxHr, restHr, ftpW, weightKg } = storedProfile ?? DEFAULT_ATHLETE_PROFILE;
  // Each of two devices can have changed one of the heart rates.
  const profile = {
    maxHr,
    restHr: Math.min(restHr, maxHr - 1),
    ftpW,
    weightKg,
    isDefault: !storedProfile,
  };

  function getZoneSet(sport, metric) {
    const custom = customZoneSets.find(set => set.sport === sport && set.metric === metric);
    const bounds = custom?.bounds ?? computeDefaultZoneBounds(metric, profile);
    return { sport, metric, bounds, isCustom: Boolean(custom) };
  }

  const getZoneBounds = sport =>
    Object.fromEntries(ZONE_METRICS.map(metric => [metric, getZoneSet(sport, metric).bounds]));

  return { profile, getZoneSet, getZoneBounds };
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
