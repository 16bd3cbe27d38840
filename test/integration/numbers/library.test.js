import { expect, it } from 'vitest';
import { saveActivity } from '../../support/buildDraft.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildPointDraft, toPosition } from '../../support/numbers/deriveNumbers.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';

it('gives a recording that lost GPS the pace of its typed distance, and no new best', async () => {
  const { services, ...harness } = await createRecorderHarness();
  await harness.startRecording();
  harness.emitFix({ speedMps: 3.2 });
  await harness.moveAthlete(600, 3.2);
  harness.clock.advanceTime(1_206_000);
  const { id } = await harness.finishRecording();
  const { bests } = await services.activities.getActivity(id);

  await services.activities.updateActivity(id, { distanceM: 5770 });

  expect(bests).toHaveLength(1);
  expect(await services.activities.getActivity(id)).toMatchObject({
    movingTimeS: 1806,
    distanceM: 5770,
    bests,
  });
});

it('gives a ride that was stored as a run its bests once the sport is corrected', async () => {
  const { services } = await createTestServices();
  const { id, bests } = await saveActivity(
    services,
    buildPointDraft(300, t => toPosition(10 * t)),
  );
  expect(bests).toEqual([]);
  await services.activities.updateActivity(id, { sport: 'ride' });
  expect((await services.activities.getActivity(id)).bests).toMatchObject([{ valueS: 100 }]);
});

it('adds no ascent where a copy at another level fills the gaps of the elevations', async () => {
  const { services } = await createTestServices();
  const saveCopy = (sourceId, getValues, intervalS) =>
    saveActivity(
      services,
      buildPointDraft(1200, t => ({ ...toPosition(3 * t), ...getValues(t) }), {
        source: 'file',
        sourceId,
        intervalS,
      }),
    );
  const { id } = await saveCopy(
    'a',
    t => ({ hr: 140, eleM: t % 200 > 180 ? null : 100 + t / 60 }),
    1,
  );
  await saveCopy('b', t => ({ eleM: 110 + t / 60 }), 2);
  expect((await services.sources.getSources(id)).sources).toHaveLength(2);
  expect(await services.activities.getActivity(id)).toMatchObject({ ascentM: 20, descentM: 0 });
});
