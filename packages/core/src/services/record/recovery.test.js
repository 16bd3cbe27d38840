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
