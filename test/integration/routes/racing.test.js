import { createFakeBillingService } from '@lapwing/dev/features/subscription/createFakeBillingService.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { saveActivity } from '../../support/buildDraft.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';
import { buildAttemptDraft } from '../../support/routes/routeFiles.js';
import { traceText } from '../../support/routes/routeShapes.js';

const SHAPE = traceText('0,0 0,3001');

/** Runs at 3, 5 and 4 m/s on a route, and a faster ride and reverse run, which are no attempts. */
async function createLibrary() {
  const clock = createFakeClock();
  const harness = await createTestServices({
    clock,
    billingService: createFakeBillingService(clock),
  });
  await harness.services.billing.purchase();
  const drafts = [
    [SHAPE, 3],
    [SHAPE, 5],
    [SHAPE, 4],
    [SHAPE, 8, 'ride'],
    [SHAPE.toReversed(), 6],
  ].map(([shape, speedMps, sport = 'run'], index) =>
    buildAttemptDraft(shape, speedMps, { sport, startTime: `2026-05-0${index + 1}T08:00Z` }),
  );
  const ids = [];
  for (const draft of drafts) ids.push((await saveActivity(harness.services, draft)).id);
  return { ...harness, ids, routeId: await harness.services.routes.createFromActivity(ids[0]) };
}

describe('racing', () => {
  it('offers the attempts by time, and races the best or a chosen one only with Pro', async () => {
    const {
      services: { routes },
      clock,
      ids,
      routeId,
    } = await createLibrary();
    const { attempts } = await routes.listAttempts({ routeId, sport: 'run' });
    expect(attempts.map(({ durationS }) => durationS)).toEqual([600, 750, 1000]);
    const getRival = async rival =>
      (await routes.getPlan({ activityId: ids[0], sport: 'run', rival })).rival;
    expect(await getRival('best')).toMatchObject({ isBest: true, localDate: '2026-05-02' });
    expect(await getRival(ids[2])).toMatchObject({ isBest: false, localDate: '2026-05-03' });

    clock.advanceTime(30 * MILLISECONDS_PER_DAY);
    await expect(getRival('best')).rejects.toMatchObject({ code: 'pro_lapsed' });
    expect(await getRival('none')).toBeNull();
    expect(await routes.listAttempts({ routeId, sport: 'run' })).toEqual({
      attemptCount: 3,
      attempts: [],
    });
  });

  it('keeps the progress and the lead across a kill, without repeating a cue', async () => {
    const { services, routeId } = await createLibrary();
    const harness = await createRecorderHarness();
    await harness.startRecording({
      route: await services.routes.getPlan({ routeId, sport: 'run', rival: 'best' }),
    });
    await harness.moveAthlete(300, 4);
    const { route } = (await harness.getRecording()).guidance;
    expect(route).toMatchObject({
      progressM: expect.closeTo(1200, 0),
      race: { leadS: expect.closeTo(-60, 0) },
    });
    await harness.killApp();
    expect((await harness.getRecording()).guidance.route).toEqual(route);
    expect(harness.speechService.cues.getValue()).toMatchObject([{ type: 'lead' }]);
  });

  it('leads back to the start, also after a kill, until it is stopped', async () => {
    const harness = await createRecorderHarness();
    await harness.startRecording();
    await expect(harness.services.recorder.returnToStart()).rejects.toMatchObject({
      code: 'route_still_at_start',
    });
    await harness.moveAthlete(200, 4);
    await harness.services.recorder.returnToStart();
    await harness.moveAthlete(50, -4, () => ({ speedMps: 4 }));
    await harness.killApp();
    const { status, lengthM, progressM } = (await harness.getRecording()).guidance.route;
    expect([status, lengthM - progressM]).toEqual(['on', expect.closeTo(596, -1)]);
    await harness.services.recorder.setRoute(null);
    expect((await harness.getRecording()).guidance.route).toBeNull();
  });
});
