import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { expect, test } from 'vitest';

async function editActivity(draft, ...changeSets) {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, draft);
  for (const changes of changeSets) await services.activities.updateActivity(id, changes);
  return services.activities.getActivity(id);
}

test('a corrected distance stretches speed, laps and bests', async () => {
  const activity = await editActivity(buildTrackDraft({ laps: [{ startS: 0 }] }), {
    distanceM: 2400,
  });
  expect(activity).toMatchObject({
    avgSpeedMps: 4,
    laps: [{ distanceM: expect.closeTo(2400) }],
    bests: [{ key: '1km', valueS: 250 }],
  });
});

test('an effort rating and a corrected duration give the load', async () => {
  expect((await editActivity(buildDraft(), { rpe: 6, durationS: 3000 })).trainingLoad).toBe(30);
});

test('an e-bike ride has no bests, and gets them back as a run', async () => {
  const draft = buildTrackDraft({ sport: 'ride' });
  expect((await editActivity(draft, { subSport: 'ebike' })).bests).toEqual([]);
  expect(await editActivity(draft, { subSport: 'ebike' }, { sport: 'run' })).toMatchObject({
    subSport: null,
    bests: [{ key: '1km' }],
  });
});

test('a default title follows the sport, and a typed title does not', async () => {
  const unchangedTitle = { title: 'Morning run', sport: 'hike' };
  expect((await editActivity(buildDraft(), unchangedTitle)).title).toBe('Morning hike');
  expect((await editActivity(buildDraft(), { title: 'Race' }, { sport: 'hike' })).title).toBe(
    'Race',
  );
});

test('text is stored as text, and repeated tags once', async () => {
  const title = `'); DROP TABLE activities; -- "100%"`;
  const activity = await editActivity(buildDraft(), { title, tags: ['Race', 'race', 'a\u001fb'] });
  expect(activity).toMatchObject({ title, tags: ['Race', 'a b'] });
});

test('an edit gets a later version although the clock went back', async () => {
  const { services, clock } = await createTestServices();
  const original = await saveActivity(services, buildDraft());
  clock.setTimeMs(clock.getTimeMs() - 86_400_000);
  const edited = await services.activities.updateActivity(original.id, { notes: 'Windy' });
  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
});

test('an invalid change names its field', async () => {
  await expect(editActivity(buildDraft(), { rpe: 11 })).rejects.toMatchObject({
    code: 'invalid_input',
    details: { issues: [{ path: 'rpe' }] },
  });
});
