import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { DEFAULT_ATHLETE_PROFILE, ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import {
  athleteProfileSchema,
  profileChangesSchema,
  zoneSetKeySchema,
  zoneSetSchema,
} from '@lapwing/shared/schemas/athlete.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { isEqual } from 'es-toolkit/predicate';
import { athleteProfileTable, zoneSetTable } from '../../repositories/athlete.js';

// Fixed ids make the records of two devices versions of each other.
const PROFILE_ID = 'athlete';
const getZoneSetId = ({ sport, metric }) => `${sport}:${metric}`;

const DERIVED_DATA_INPUTS = ['maxHr', 'restHr', 'ftpW', 'bounds'];

const changesDerivedData = (record, previous = DEFAULT_ATHLETE_PROFILE) =>
  DERIVED_DATA_INPUTS.some(name => !isEqual(record[name], previous[name]));

/** Zone times and loads follow a change in the background, as the task `recalculation`. */
export function createAthleteService(context) {
  const { database, athleteStore, createVersion, runExclusive, commitRecords } = context;

  const writeRecord = (table, id, buildFields) =>
    runExclusive(async () => {
      const [previous] = await table.readByIds(database, [id]);
      const record = { deleted: false, ...buildFields(previous), id, ...createVersion(previous) };
      const needsFollowUp = changesDerivedData(record, previous);
      await commitRecords(table, [record], { needsFollowUp });
    });

  const getProfile = async () => (await athleteStore.readSettings()).profile;

  return {
    getProfile,

    async updateProfile(input) {
      const changes = parseInput(profileChangesSchema, input);
      await writeRecord(athleteProfileTable, PROFILE_ID, (previous = DEFAULT_ATHLETE_PROFILE) =>
        parseInput(athleteProfileSchema, { ...previous, ...changes }),
      );
      return getProfile();
    },

    /** `{sport, metric, bounds, isCustom}` for every sport and metric; `bounds` can be null. */
    async listZoneSets() {
      const { getZoneSet } = await athleteStore.readSettings();
      return SPORTS.flatMap(sport => ZONE_METRICS.map(metric => getZoneSet(sport, metric)));
    },

    async saveZoneSet(input) {
      const zoneSet = parseInput(zoneSetSchema, input);
      await writeRecord(zoneSetTable, getZoneSetId(zoneSet), () => zoneSet);
    },

    async resetZoneSet(input) {
      const key = parseInput(zoneSetKeySchema, input);
      const tombstone = { ...key, bounds: [], deleted: true };
      await writeRecord(zoneSetTable, getZoneSetId(key), () => tombstone);
    },
  };
}
