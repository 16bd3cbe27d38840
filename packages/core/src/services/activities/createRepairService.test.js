import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import { describe, expect, it } from 'vitest';

/** 300 s of running in two laps, a pause of 60 s, and 200 s of driving. */
async function recordRunAndDrive() {
  const { services, ...harness } = await createRecorderHarness();
  await harness.startRecording();
  harness.emitFix({ speedMps: 3 });
  await harness.moveAthlete(100, 3);
  await services.recorder.startLap();
  await harness.moveAthlete(200, 3);
  await services.recorder.pauseRecording();
  await harness.moveAthlete(60, 0);
  await services.recorder.resumeRecording();
  await harness.moveAthlete(200, 15);
  const { id } = await harness.finishRecording();
  return {
    services,
    trimActivity: (startS, endS) => services.repair.trimActivity(id, { startS, endS }),
    getActivity: () => services.activities.getActivity(id),
  };
}

describe('trimActivity', () => {
  it('cuts off the drive home, which sets no best, and can be undone', async () => {
    const { services, trimActivity, getActivity } = await recordRunAndDrive();
    const { distanceM, bests } = await getActivity();
    expect(bests).toEqual([]);
    const { undoId } = await trimActivity(0, 330);
    expect(await getActivity()).toMatchObject({
      distanceM: 900,
      elapsedS: 300,
      pauses: [],
      bests: [],
      laps: [{ distanceM: 300 }, { distanceM: 600, durationS: 200 }],
    });
    await services.undo.undoChange(undoId);
    expect(await getActivity()).toMatchObject({ distanceM, bests });
  });

  it('moves the start time, laps and pauses with a cut at the start', async () => {
    const { trimActivity, getActivity } = await recordRunAndDrive();
    const { distanceM } = await getActivity();
    await trimActivity(50, 9999);
    expect(await getActivity()).toMatchObject({
      startTime: '2026-10-06T08:00:50.000Z',
      distanceM: distanceM - 150,
      durationS: 450,
      pauses: [{ startS: 250, endS: 310 }],
      laps: [{ startS: 0, distanceM: 150 }, { startS: 50 }],
    });
  });

  it('leaves the fixes that were cut out of the recording report', async () => {
    const { trimActivity, getActivity } = await recordRunAndDrive();
    const countFixes = async () => (await getActivity()).recordingReport.usedFixCount;
    expect(await countFixes()).toBeCloseTo(500, -1);
    await trimActivity(100, 330);
    expect(await countFixes()).toBeCloseTo(200, -1);
  });

  it.each([
    [100, 100, 'invalid_input'],
    [-1, 100, 'invalid_input'],
    [310, 350, 'empty_trim_range'],
    [600, 700, 'empty_trim_range'],
  ])('refuses the range %i to %i', async (startS, endS, code) => {
    const { trimActivity } = await recordRunAndDrive();
    await expect(trimActivity(startS, endS)).rejects.toMatchObject({ code });
  });

  it('shortens a time-only activity and keeps its typed distance', async () => {
    const { services, clock, ...harness } = await createRecorderHarness();
    await harness.startRecording({ isIndoor: true });
    clock.advanceTime(36_000_000);
    const { id } = await harness.finishRecording();
    await services.activities.updateActivity(id, { distanceM: 8000 });
    await services.repair.trimActivity(id, { startS: 0, endS: 2700 });
    expect(await services.activities.getActivity(id)).toMatchObject({
      durationS: 2700,
      distanceM: 8000,
    });
  });

  it("keeps the share of a device's totals that has no points", async () => {
    const { services } = await createRecorderHarness();
    const draft = buildDraft({ durationS: 1800, distanceM: 6000, deviceTotals: { avgHr: 150 } });
    const { id } = await saveActivity(services, draft);
    await services.repair.trimActivity(id, { startS: 0, endS: 1500 });
    expect(await services.activities.getActivity(id)).toMatchObject({
      distanceM: 5000,
      avgHr: 150,
    });
  });
});

describe('revertRepair', () => {
  async function saveRun(fields) {
    const { services } = await createRecorderHarness();
    const { id } = await saveActivity(services, buildTrackDraft(fields));
    return {
      getActivity: () => services.activities.getActivity(id),
      updateActivity: changes => services.activities.updateActivity(id, changes),
      async revertOnlyRepair(expectedRepair) {
        const { repairs } = await services.sources.getSources(id);
        expect(repairs).toMatchObject([expectedRepair]);
        await services.repair.revertRepair(id, repairs[0].id);
      },
    };
  }

  it("returns from a corrected ascent to the device's", async () => {
    const run = await saveRun({ deviceTotals: { ascentM: 480 } });
    await run.updateActivity({ ascentM: 35 });
    expect((await run.getActivity()).ascentM).toBe(35);
    await run.revertOnlyRepair({ kind: 'correction', field: 'ascentM' });
    expect((await run.getActivity()).ascentM).toBe(480);
  });

  it('turns the automatic cleaning off, and on again', async () => {
    const run = await saveRun({ getPoint: t => ({ hr: t === 300 ? 215 : 140 + (t % 3) }) });
    expect((await run.getActivity()).maxHr).toBe(142);
    await run.revertOnlyRepair({ kind: 'cleaning', cleanedPointCounts: { hr: 1 } });
    expect((await run.getActivity()).maxHr).toBe(215);
    await run.revertOnlyRepair({ kind: 'noCleaning' });
    expect((await run.getActivity()).maxHr).toBe(142);
  });
});
