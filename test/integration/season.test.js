// Features in combination, on a phone with a library that release 1 wrote and a new desktop.
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeHealthStore } from '../fakes/createFakeHealthStore.js';
import { buildTrackDraft } from '../support/buildDraft.js';
import { buildInterval, buildWorkout } from '../support/health/buildWorkout.js';
import { waitForHealthCheck } from '../support/health/waitForHealthCheck.js';
import { createRecorderHarness } from '../support/recorder/createRecorderHarness.js';
import { unpackDatabase } from '../support/releasedFormats.js';
import { createDevicePair } from '../support/sources/createDevicePair.js';

const TODAY = '2026-10-06';
const TODAY_FILTER = { period: 'custom', fromDate: TODAY, toDate: TODAY };
const TARGET = { metric: 'pace', min: 3.9, max: 4.1 };
const WORKOUT = {
  name: '2 × 400 m',
  sport: 'run',
  steps: [
    { kind: 'warmUp', length: { type: 'time', value: 100 } },
    {
      kind: 'repeat',
      count: 2,
      steps: [
        { kind: 'work', length: { type: 'distance', value: 400 }, target: TARGET },
        { kind: 'recovery', length: { type: 'time', value: 50 } },
      ],
    },
    { kind: 'coolDown' },
  ],
};

beforeEach(() => void vi.useFakeTimers());

async function createAthlete() {
  const fixturePath = join(import.meta.dirname, '../fixtures/release1/files.db.gz');
  const database = createDatabase(await unpackDatabase(readFileSync(fixturePath)));
  onTestFinished(database.close);
  const healthStore = createFakeHealthStore();
  const { phone, desktop, syncDevices } = await createDevicePair(0, adapters =>
    createRecorderHarness({ ...adapters, isSubscriber: true, database, healthStore }),
  );
  await phone.health.connect();
  await phone.tasks.waitForJobs();
  return {
    phone,
    desktop,
    syncToday: async () => (await syncDevices()).filter(({ localDate }) => localDate === TODAY),
    async deliverWorkout(workout) {
      healthStore.device.saveWorkouts([workout]);
      await waitForHealthCheck(phone.health);
    },
  };
}

it('keeps every repair and edit of a guided workout that the watch also recorded', async () => {
  const { phone, desktop, syncToday, deliverWorkout } = await createAthlete();
  await phone.addShoes('Daily', { rules: [{ sport: 'run' }] });
  await phone.addShoes('Spikes', { rules: [{ tag: 'track' }] });
  await phone.athlete.updateProfile({ maxHr: 200, restHr: 50 });
  await phone.startRecording({ workout: WORKOUT });
  await phone.moveAthlete(600, 4);
  const { id, startTime } = await phone.finishRecording({ rpe: 7 });
  await deliverWorkout(buildWorkout({ startTime, distanceM: 2450, heartRate: 150 }));
  await syncToday();
  const backup = await phone.exportBackup();

  await phone.repair.trimActivity(id, { startS: 50, endS: 600 });
  await phone.updateActivity(id, { title: 'Track night', notes: 'Windy' });
  await desktop.repair.removeRange(id, { startS: 500, endS: 600 });
  await desktop.updateActivity(id, { tags: ['track'], notes: 'Lane 3' });
  await desktop.athlete.updateProfile({ maxHr: 190, startDate: TODAY });
  const laps = [
    ['warmUp', 50],
    ['work', 100, { target: TARGET }],
    ['recovery', 50],
    ['work', 100, { target: TARGET }],
    ['recovery', 50],
    ['coolDown', 100],
  ].map(([kind, durationS, fields]) => ({ step: { kind }, durationS, avgHr: 150, ...fields }));
  const expected = {
    id,
    title: 'Track night',
    notes: 'Windy\n\nLane 3',
    rpe: 7,
    durationS: 450,
    distanceM: expect.closeTo(1800, 0),
    // 7.5 minutes × 100/140 × 0.64 × e^(1.92 × 100/140).
    trainingLoad: 13.5,
    laps,
  };
  expect(await syncToday()).toMatchObject([expected]);

  await desktop.deleteActivity(id);
  expect(await syncToday()).toEqual([]);
  await phone.restoreBackup(backup);
  expect(await syncToday()).toMatchObject([expected]);
  expect(await desktop.readUsedKm()).toMatchObject({ Daily: 0, Spikes: 1.8 });

  for (const repair of (await desktop.sources.getSources(id)).repairs)
    await desktop.repair.revertRepair(id, repair.id);
  expect(await syncToday()).toMatchObject([{ startTime, durationS: 600, avgHr: 150 }]);
});

it('makes one triathlon of the phone, a watch without the swim, and a file on the desktop', async () => {
  const { phone, desktop, syncToday, deliverWorkout } = await createAthlete();
  const sensor = { id: 'meter', name: 'Power meter' };
  const addItem = (name, type, fields) => phone.addShoes(name, { type, ...fields });
  await addItem('Road', 'bike', { rules: [{ sport: 'ride' }] });
  const parentId = await addItem('Aero', 'bike', { rules: [{ sensor }] });
  await addItem('Alloy', 'wheelset', { parentId });
  const wheelsetId = await addItem('Carbon', 'wheelset');
  await syncToday();

  await phone.startRecording({ sport: 'swim' });
  await phone.moveAthlete(100, 1);
  await phone.recorder.startNextLeg({ sport: 'ride' });
  const startTimeMs = phone.clock.getTimeMs();
  await phone.moveAthlete(300, 8);
  await phone.recorder.startNextLeg({ sport: 'run', hasTransition: true });
  await phone.moveAthlete(60, 0);
  await phone.recorder.resumeRecording();
  await phone.moveAthlete(200, 4);
  const [, rideId, runId] = (await phone.recorder.finishRecording()).activityIds;
  const workout = buildWorkout({ startTime: startTimeMs, durationS: 560, hasRoute: false });
  const legs = [
    buildInterval(workout, 0, 300, { sport: 'ride' }),
    buildInterval(workout, 360, 560, { sport: 'run' }),
  ];
  await deliverWorkout({ ...workout, legs });
  await phone.equipment.swapWheelset({ wheelsetId, activityId: rideId });
  await phone.repair.splitActivity(runId, 150);
  const ride = { sport: 'ride', startTimeMs, durationS: 300, distanceM: 2400 };
  await desktop.saveDraft(buildTrackDraft({ ...ride, sensors: [sensor] }));

  const [{ multisport }] = await syncToday();
  expect(await desktop.list.getMultisport(multisport.key)).toMatchObject({
    kind: 'triathlon',
    overallTimeS: 660,
    transitionTimeS: 60,
  });
  const { totals } = await desktop.list.getSummary(TODAY_FILTER);
  expect(totals).toMatchObject({ count: 4, durationS: 600 });
  expect(await phone.readUsedKm()).toMatchObject({ Road: 0, Aero: 2.4, Alloy: 0, Carbon: 2.4 });
});
