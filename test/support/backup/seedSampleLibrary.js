import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { buildDraft, buildSeries, saveActivity } from '../buildDraft.js';

const FIRST_FIX_DELAY_S = 25;

/** The fields of the sample's run, as `activities.getActivity` returns them. */
export const SAMPLE_RUN = {
  title: 'Harbour <loop> & "hills" 🏃',
  startTime: '2026-06-01T07:00:00.000Z',
  localDate: '2026-06-01',
  utcOffsetS: 3600,
  sport: 'run',
  subSport: 'trail',
  durationS: 1825,
  movingTimeS: 1740,
  distanceM: 5220,
  ascentM: 48,
  lapCount: 3,
  pointCount: 361,
  tags: ['club', 'tempo'],
  notes: 'Windy; "new" socks\nsecond line ]]> &amp;',
  rpe: 6,
};

export const SAMPLE_SHOES = { name: 'Harbour shoes', usedKm: 312.4 };

// 3 m/s with a stop of 60 s at the end.
function buildRunDraft(equipmentIds) {
  const { title, subSport, tags, notes, rpe, durationS, distanceM, ascentM } = SAMPLE_RUN;
  const getPoint = t => ({
    t: t + FIRST_FIX_DELAY_S,
    lat: 51.45 + (Math.min(t, 1740) * 3) / METRES_PER_DEGREE,
    lon: -0.0000004,
    eleM: 10 + t / 40,
    hr: 140 + (t % 13),
    cadence: 85,
    powerW: t % 50 === 0 ? 0 : 250,
  });
  return buildDraft({
    ...{ title, subSport, tags, notes, rpe, durationS, distanceM, equipmentIds },
    source: 'recorded',
    deviceTotals: { ascentM, elapsedS: durationS },
    series: buildSeries(1800, getPoint, 5),
    laps: [0, 625, 1225].map(startS => ({ startS })),
  });
}

function buildTrainerDraft(equipmentIds) {
  const getPoint = t => ({ t: t > 300 ? t + 120 : t, hr: 130, powerW: 180 + (t % 7), cadence: 90 });
  return buildDraft({
    startTime: '2026-06-02T18:00:00Z',
    sport: 'ride',
    isIndoor: true,
    durationS: 600,
    distanceM: null,
    equipmentIds,
    series: buildSeries(600, getPoint, 10),
    pauses: [{ startS: 305, endS: 425 }],
  });
}

/** Stores three activities, a deleted one, and other kinds of record. Resolves the three's ids. */
export async function seedSampleLibrary(services) {
  const { activities, athlete, equipment, savedViews, segments } = services;
  const createItem = async fields =>
    (await equipment.createEquipment({ startDate: '2026-01-01', ...fields })).id;
  const addActivity = async draft => (await saveActivity(services, draft)).id;

  await athlete.updateProfile({ maxHr: 187, restHr: 48, ftpW: 255 });
  await athlete.saveZoneSet({ sport: 'run', metric: 'hr', bounds: [100, 120, 140, 160, 175] });
  await savedViews.saveView({ name: 'Harbour runs', filter: { search: 'harbour' } });
  const shoeId = await createItem({ name: SAMPLE_SHOES.name, type: 'shoe', initialKm: 307.18 });
  const bikeId = await createItem({ name: 'Road bike', type: 'bike' });
  const chainId = await createItem({ name: 'Chain', type: 'chain', bikeId });
  await equipment.createReminder(chainId, { name: 'Wax', intervalKm: 300 });

  const swimDraft = buildDraft({
    startTime: '2026-06-03T23:30:00Z',
    source: 'manual',
    sport: 'swim',
  });
  const activityIds = {
    runId: await addActivity(buildRunDraft([shoeId])),
    trainerRideId: await addActivity(buildTrainerDraft([bikeId])),
    manualSwimId: await addActivity(swimDraft),
  };
  await activities.updateActivity(activityIds.manualSwimId, { distanceM: 1500, place: 'Lido' });
  await segments.createSegment({
    activityId: activityIds.runId,
    name: 'Quay',
    startS: 50,
    endS: 350,
  });
  const deletedDraft = buildDraft({ startTime: '2026-06-04T07:00:00Z', title: 'Deleted run' });
  await activities.deleteActivities([await addActivity(deletedDraft)]);
  await services.tasks.waitForJobs();
  return activityIds;
}
