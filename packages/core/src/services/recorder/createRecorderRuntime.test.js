import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import { describe, expect, it } from 'vitest';

describe('location', () => {
  it('runs only for a visible Record screen or an outdoor recording', async () => {
    const { services, locationProvider, appStateMonitor, ...harness } =
      await createRecorderHarness();
    const steps = [
      [false, () => services.recorder.setPreview({ usesLocation: false })],
      [true, () => services.recorder.setPreview({ usesLocation: true })],
      [false, () => appStateMonitor.setForeground(false)],
      [true, () => appStateMonitor.setForeground(true)],
      [false, () => services.recorder.setPreview(null)],
      [true, () => harness.startRecording()],
      [true, () => appStateMonitor.setForeground(false)],
      [true, () => harness.moveAthlete(5, 3)],
      [false, () => harness.finishRecording()],
      [false, () => harness.startRecording({ isIndoor: true })],
    ];
    for (const [isExpected, runStep] of steps) {
      await runStep();
      expect(locationProvider.isWatching(), String(runStep)).toBe(isExpected);
    }
  });

  it.each(['undetermined', 'denied', 'blocked', 'approximate', 'servicesOff'])(
    'allows only a time-only recording while access is %s',
    async access => {
      const harness = await createRecorderHarness();
      harness.locationProvider.setAccess(access);
      await expect(harness.startRecording()).rejects.toMatchObject({
        code: 'location_unavailable',
      });
      await harness.startRecording({ isIndoor: true });
      await harness.moveAthlete(60, 3);
      expect(harness.foregroundService.shownStatus.getValue()).toBeNull();
      expect(await harness.finishRecording()).toMatchObject({ durationS: 60, distanceM: 0 });
    },
  );

  it('keeps the route and the timer when access is revoked in mid-run', async () => {
    const harness = await createRecorderHarness();
    const { recorder } = harness.services;
    await harness.startRecording();
    await harness.moveAthlete(101, 3);
    harness.locationProvider.setAccess('blocked');
    expect((await recorder.getState()).gps).toMatchObject({ access: 'blocked', quality: 'off' });
    await recorder.continueWithoutLocation();
    await harness.killApp(() => harness.moveAthlete(99, 3));
    const activity = await harness.finishRecording();
    expect(activity).toMatchObject({ durationS: 200, distanceM: 300, isIndoor: false });
  });

  it('counts the time from the moment that location goes off during an auto-pause', async () => {
    const harness = await createRecorderHarness();
    await harness.startRecording({ options: { hasAutoPause: true } });
    await harness.moveAthlete(100, 3);
    await harness.moveAthlete(60, 0);
    const { status, totals } = await harness.getRecording();
    expect(status).toBe('autoPaused');
    harness.locationProvider.setAccess('servicesOff');
    await harness.moveAthlete(300, 3);
    expect((await harness.finishRecording()).durationS).toBe(totals.durationS + 300);
  });

  it('reports the time without location as one gap, also after going on with time only', async () => {
    const harness = await createRecorderHarness();
    const { recorder } = harness.services;
    await harness.startRecording();
    await harness.moveAthlete(100, 3);
    harness.locationProvider.setAccess('blocked');
    for (const [durationS, method] of [
      [5, 'continueWithoutLocation'],
      [595, 'pauseRecording'],
      [90, 'resumeRecording'],
      [600, 'pauseRecording'],
    ]) {
      await harness.moveAthlete(durationS, 3);
      await recorder[method]();
    }
    expect((await harness.finishRecording()).recordingReport.gaps).toEqual({
      count: 1,
      durationS: 1200,
    });
  });

  it('starts when the user returns from granting access in settings', async () => {
    const { services, locationProvider, appStateMonitor } = await createRecorderHarness();
    locationProvider.setAccess('blocked');
    await services.recorder.setPreview({ usesLocation: true });
    appStateMonitor.setForeground(false);
    locationProvider.setAccess('granted');
    appStateMonitor.setForeground(true);
    await expect.poll(locationProvider.isWatching).toBe(true);
  });
});

describe('the foreground service', () => {
  it('shows time and distance, pauses and resumes, and stops with the recording', async () => {
    const harness = await createRecorderHarness();
    const { shownStatus, pressAction } = harness.foregroundService;
    await harness.startRecording();
    await harness.moveAthlete(61, 3);
    expect(shownStatus.getValue()).toMatchObject({
      durationS: 61,
      distanceM: 180,
      actions: ['pause', 'lap'],
    });
    await pressAction(0);
    expect(shownStatus.getValue()).toMatchObject({ status: 'paused', actions: ['resume'] });
    await pressAction(0);
    expect((await harness.getRecording()).status).toBe('recording');
    await harness.finishRecording();
    expect(shownStatus.getValue()).toBeNull();
  });

  it.each([
    [false, [20, 40, 60]],
    [true, []],
  ])('is updated only for a distance, every 20 s (isIndoor %s)', async (isIndoor, expectedS) => {
    const harness = await createRecorderHarness();
    const durationsS = [];
    await harness.startRecording({ isIndoor });
    await harness.waitForPendingWork();
    harness.foregroundService.shownStatus.subscribe(status => durationsS.push(status?.durationS));
    for (let second = 0; second < 70; second++) await harness.moveAthlete(1, 3);
    expect(durationsS).toEqual(expectedS);
  });
});

describe('commands', () => {
  it('refuse an unknown sport, a second recording and a missing one', async () => {
    const { startRecording, finishRecording } = await createRecorderHarness();
    await expect(finishRecording()).rejects.toMatchObject({ code: 'no_recording' });
    await expect(startRecording({ sport: 'ski' })).rejects.toMatchObject({ code: 'invalid_input' });
    await startRecording();
    await expect(startRecording()).rejects.toMatchObject({ code: 'recording_in_progress' });
  });
});
