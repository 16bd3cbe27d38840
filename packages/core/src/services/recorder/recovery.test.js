import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';

let harness;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  harness = await createRecorderHarness();
});

describe('after the process dies', () => {
  async function recordUntilReboot() {
    await harness.startRecording();
    harness.emitFix({ speedMps: 3 });
    await harness.moveAthlete(300, 3);
    await harness.services.recorder.startLap();
    await harness.moveAthlete(300, 3);
    await harness.killApp(() => {
      harness.clock.resetMonotonicTime();
      return harness.moveAthlete(120, 3);
    });
  }

  it('offers the recording, and counts the gap as a pause when it is resumed', async () => {
    await recordUntilReboot();
    expect(await harness.getRecording()).toMatchObject({
      status: 'interrupted',
      totals: { distanceM: 1800, durationS: 600 },
      lap: { number: 2 },
    });
    expect(harness.locationProvider.isWatching()).toBe(false);
    await harness.services.recorder.resumeRecording();
    harness.emitFix({ speedMps: 3 });
    await harness.moveAthlete(300, 3);
    expect(await harness.finishRecording()).toMatchObject({
      distanceM: 2700,
      movingTimeS: 900,
      lapCount: 2,
      pauses: [{ startS: 600, endS: 720 }],
      recordingReport: { interruptions: { count: 1, durationS: 120 } },
    });
    expect(await harness.countRows('activities')).toBe(1);
  });

  it('reports the replay before it ends', async () => {
    await recordUntilReboot();
    const { queryRows } = harness.database;
    let releasePages;
    const pagesReleased = new Promise(resolve => (releasePages = resolve));
    vi.spyOn(harness.database, 'queryRows').mockImplementation(async (sql, params) => {
      if (sql.startsWith('SELECT entry ')) await pagesReleased;
      return queryRows(sql, params);
    });
    const { recorder } = await harness.restartServices();
    expect(await recorder.isRestoring()).toBe(true);
    releasePages();
    await recorder.getState();
    expect(await recorder.isRestoring()).toBe(false);
  });

  it('saves what was recorded without resuming', async () => {
    await recordUntilReboot();
    await harness.killApp();
    const activity = await harness.finishRecording();
    expect(activity).toMatchObject({ distanceM: 1800, durationS: 600, elapsedS: 600 });
  });

  it('leaves nothing behind when it is discarded', async () => {
    await recordUntilReboot();
    await harness.services.recorder.discardRecording();
    expect(await harness.getRecording()).toBeNull();
    expect(await harness.countRows('recording_entries')).toBe(0);
    expect(await harness.countRows('activities')).toBe(0);
  });

  it('keeps the time that passed without a signal', async () => {
    await harness.startRecording();
    await harness.moveAthlete(600, 3, second => (second > 60 ? null : {}));
    await vi.advanceTimersByTimeAsync(1000);
    await harness.killApp();
    expect((await harness.getRecording()).totals.durationS).toBe(600);
  });

  it.each([
    ['nothing else', () => {}],
    ['a reboot', clock => clock.resetMonotonicTime()],
    ['a clock set back', clock => clock.setTimeMs(clock.getTimeMs() - 3_600_000)],
    ['a clock set forward', clock => clock.setTimeMs(clock.getTimeMs() + 3_600_000)],
    ['a clock set a year forward', clock => clock.setTimeMs(clock.getTimeMs() + 365 * 86_400_000)],
    [
      'a reboot that only the clocks show',
      clock => {
        clock.resetMonotonicTime();
        vi.spyOn(clock, 'getBootId').mockReturnValue(null);
      },
    ],
  ])('counts the downtime of a time-only recording, with %s', async (_, changeClock) => {
    await harness.startRecording({ sport: 'strength', isIndoor: true });
    harness.clock.advanceTime(600_000);
    await harness.killApp(() => {
      changeClock(harness.clock);
      harness.clock.advanceTime(1_200_000);
    });
    const activity = await harness.finishRecording();
    expect(activity).toMatchObject({ durationS: 1800, distanceM: 0, isIndoor: true, lat: null });
  });

  it('reports an interruption until Resume, however often the app was reopened', async () => {
    await harness.startRecording();
    await harness.moveAthlete(100, 3);
    await harness.killApp(() => harness.clock.advanceTime(3000));
    harness.clock.advanceTime(97_000);
    await harness.killApp();
    harness.clock.advanceTime(200_000);
    await harness.services.recorder.resumeRecording();
    await harness.moveAthlete(100, 3);
    expect(await harness.finishRecording()).toMatchObject({
      durationS: 200,
      recordingReport: { interruptions: { count: 1, durationS: 300 }, gaps: { count: 0 } },
    });
  });
});

describe('a time-only recording that is reopened the next day', () => {
  async function waitIndoors(durationS) {
    harness.clock.advanceTime(durationS * 1000);
    await vi.advanceTimersByTimeAsync(500);
  }

  beforeEach(async () => {
    const { recorder } = harness.services;
    await harness.startRecording({ isIndoor: true });
    for (const [durationS, method] of [
      [300, 'pauseRecording'],
      [100, 'resumeRecording'],
      [200, 'startLap'],
    ]) {
      await waitIndoors(durationS);
      await recorder[method]();
    }
    await waitIndoors(100);
    await harness.killApp(() => harness.clock.advanceTime(86_400_000));
    harness.clock.advanceTime(60_000);
  });

  it.each([
    ['nothing', null, { durationS: 600, elapsedS: 700, lapCount: 2 }],
    [
      'a later end',
      3600,
      {
        durationS: 3600,
        elapsedS: 3700,
        recordingReport: { interruptions: { count: 1, durationS: 3000 } },
      },
    ],
    [
      'an earlier end',
      400,
      {
        durationS: 400,
        elapsedS: 500,
        lapCount: 0,
        recordingReport: { interruptions: { count: 0 } },
      },
    ],
    ['the moment of reopening', 87_000, { durationS: 87_000 }],
  ])('saves the time shown when the user answers %s', async (_, durationS, expected) => {
    expect(await harness.getRecording()).toMatchObject({
      totals: { durationS: 600 },
      openEnd: { lastSeenDurationS: 600, maxDurationS: 87_000 },
    });
    expect(await harness.finishRecording({ durationS })).toMatchObject(expected);
  });

  it('refuses an end in the future, and resumes without the night', async () => {
    await expect(harness.finishRecording({ durationS: 90_000 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await harness.services.recorder.resumeRecording();
    await waitIndoors(50);
    expect((await harness.finishRecording()).durationS).toBe(650);
  });
});

describe('when the disk is full', () => {
  const getWriteErrorCode = async () => (await harness.services.recorder.getState()).writeErrorCode;

  beforeEach(async () => {
    await harness.notificationService.requestPermission();
    await harness.startRecording();
    harness.setDiskFull(true);
    await harness.moveAthlete(400, 3);
    await harness.moveAthlete(1, 3);
  });

  it('tells the user, goes on in memory and stores the backlog with the next fix', async () => {
    expect(await getWriteErrorCode()).toBe('storage_full');
    expect(harness.notificationService.getNotifications()).toHaveLength(1);
    harness.setDiskFull(false);
    await harness.moveAthlete(1, 3);
    expect(await getWriteErrorCode()).toBeNull();
    await harness.killApp();
    expect((await harness.finishRecording()).pointCount).toBe(402);
  });

  it('retries while paused', async () => {
    await harness.services.recorder.pauseRecording();
    harness.setDiskFull(false);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await getWriteErrorCode()).toBeNull();
  });

  it('keeps the recording when Finish fails', async () => {
    await expect(harness.finishRecording()).rejects.toMatchObject({ code: 'storage_full' });
    expect((await harness.getRecording()).status).toBe('paused');
    harness.setDiskFull(false);
    expect((await harness.finishRecording()).distanceM).toBe(1200);
    expect(await harness.countRows('recording_entries')).toBe(0);
  });
});

describe('the storage reserve', () => {
  async function startAndGetReservePath() {
    const createFile = vi.spyOn(harness.fileSystem, 'createTemporaryFile');
    await harness.startRecording();
    await harness.waitForPendingWork();
    return createFile.mock.results[0].value;
  }

  it('is given up when the disk fills, so that a kill loses no fix', async () => {
    const { fileSystem } = harness;
    const reservePath = await startAndGetReservePath();
    expect(await fileSystem.getFileSize(reservePath)).toBe(4 * 2 ** 20);
    vi.spyOn(fileSystem, 'deleteFile').mockImplementation(async path =>
      harness.setDiskFull(path !== reservePath),
    );
    harness.setDiskFull(true);
    await harness.moveAthlete(100, 3);
    await harness.killApp();
    expect((await harness.finishRecording()).pointCount).toBe(100);
  });

  it.each(['finishRecording', 'discardRecording'])('is deleted by %s', async methodName => {
    const reservePath = await startAndGetReservePath();
    await harness.moveAthlete(10, 3);
    await harness.services.recorder[methodName]();
    await expect(harness.fileSystem.getFileSize(reservePath)).rejects.toMatchObject({
      code: 'file_not_found',
    });
  });
});

describe('Finish', () => {
  async function recordIndoors(durationS) {
    await harness.startRecording({ isIndoor: true });
    harness.clock.advanceTime(durationS * 1000);
    return harness.finishRecording();
  }

  it('saves once for a double tap', async () => {
    await harness.startRecording();
    await harness.moveAthlete(60, 3);
    const [first, second] = await Promise.all([
      harness.finishRecording(),
      harness.finishRecording(),
    ]);
    expect(second.id).toBe(first.id);
    expect(await harness.countRows('activities')).toBe(1);
  });

  it('refuses a recording at 0:00, which can then go on', async () => {
    await expect(recordIndoors(0.4)).rejects.toMatchObject({ code: 'empty_recording' });
    expect(await harness.countRows('activities')).toBe(0);
    await harness.services.recorder.resumeRecording();
    harness.clock.advanceTime(5000);
    expect((await harness.finishRecording()).durationS).toBe(5);
  });

  it('saves linked legs with their answers, without transitions or an empty leg', async () => {
    const { recorder } = harness.services;
    await harness.startRecording({ sport: 'ride', isIndoor: true });
    harness.clock.advanceTime(1_800_000);
    await recorder.startNextLeg({ sport: 'walk' });
    await recorder.pauseRecording();
    harness.clock.advanceTime(20_000);
    await recorder.startNextLeg({ sport: 'run', hasTransition: true });
    await harness.moveAthlete(70, 1);
    expect(await harness.getRecording()).toMatchObject({
      status: 'transition',
      transition: { nextSport: 'run', durationS: 90 },
    });
    await recorder.resumeRecording();
    await harness.moveAthlete(301, 3);
    const { activityIds } = await recorder.finishRecording({
      rpe: 7,
      legs: [{ distanceM: 15_000 }],
    });
    const legs = await Promise.all(
      activityIds.map(id => harness.services.activities.getActivity(id)),
    );
    expect(legs).toMatchObject([
      {
        sport: 'ride',
        isIndoor: true,
        durationS: 1800,
        distanceM: 15_000,
        rpe: 7,
        multisport: { legIndex: 0, legCount: 2 },
      },
      {
        sport: 'run',
        startTime: '2026-10-06T08:31:30.000Z',
        distanceM: 900,
        rpe: 7,
        multisport: { key: legs[0].multisport.key, legIndex: 1 },
      },
    ]);
  });

  it('does not merge a workout into a false start just before it', async () => {
    await recordIndoors(10);
    expect((await recordIndoors(15)).durationS).toBe(15);
    expect(await harness.countRows('activities')).toBe(2);
  });

  it("does not merge a workout into a watch's false start", async () => {
    const startTime = '2026-10-06T08:00:00Z';
    const draft = buildDraft({ source: 'health', startTime, durationS: 10, distanceM: 0 });
    await saveActivity(harness.services, draft);
    expect((await recordIndoors(3600)).durationS).toBe(3600);
  });
});
