import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import {
  athleteProfileSchema,
  createZoneInputSchema,
  profileChangesSchema,
  zoneSetKeySchema,
} from '@lapwing/shared/schemas/athlete.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { athleteProfileTable, zoneSetTable } from '../../repositories/athlete.js';

// Fixed ids make the records of two devices versions of each other.
const PROFILE_ID = 'athlete';
const getZoneSetId = ({ sport, metric }) => `${sport}:${metric}`;

/** Zone times and loads follow a change in the background, as the task `recalculation`. */
export function createAthleteService({ recordStore, athleteStore }) {
  const getProfile = async () => (await athleteStore.readSettings()).profile;

  return {
    getProfile,

    /** Applies the fields that `input` has, and resolves the profile. */
    async updateProfile(input) {
      const changes = parseInput(profileChangesSchema, input);
      await recordStore.write(async transaction => {
        parseInput(athleteProfileSchema, { ...(await getProfile()), ...changes });
        await transaction.writePatches(athleteProfileTable, [{ id: PROFILE_ID, ...changes }]);
      });
      return getProfile();
    },

    /** `{sport, metric, bounds, isCustom}` for every sport and metric; `bounds` can be null. */
    async listZoneSets() {
      const { getZoneSet } = await athleteStore.readSettings();
      return SPORTS.flatMap(sport => ZONE_METRICS.map(metric => getZoneSet(sport, metric)));
    },

    async saveZoneSet(input) {
      const zoneSet = parseInput(createZoneInputSchema(await getProfile()), input);
      await recordStore.writePatches(zoneSetTable, [
        { id: getZoneSetId(zoneSet), ...zoneSet, deleted: false },
      ]);
    },

    async resetZoneSet(input) {
      const id = getZoneSetId(parseInput(zoneSetKeySchema, input));
      await recordStore.writePatches(zoneSetTable, [{ id, deleted: true }]);
    },
  };
}
