import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { expect, test } from 'vitest';

async function editActivity(draft, ...changeSets) {
  const { services } = await createTestServices({
    clock: createFakeClock({ timeZone: 'Europe/Berlin' }),
  });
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

test.each([
  ['a longer duration slows it', { durationS: 660 }, 275],
  [
    'a duration and distance in proportion keep the pace',
    { durationS: 1200, distanceM: 3600 },
    250,
  ],
  ['a shorter duration keeps it', { durationS: 500 }, 250],
  ['it is never slower than the corrected average', { durationS: 360 }, 200],
])('the best kilometre follows a correction: %s', async (_, changes, valueS) => {
  const draft = buildTrackDraft({ getPoint: t => ({ distM: 2 * t + 2 * Math.min(t, 300) }) });
  expect((await editActivity(draft, changes)).bests).toMatchObject([{ key: '1km', valueS }]);
});

test('a corrected duration scales the zone times and limits the power bests', async () => {
  const draft = buildTrackDraft({ getPoint: () => ({ hr: 130, powerW: 200 }) });
  const { bests, zoneTimes } = await editActivity(draft, { durationS: 240 });
  expect(bests.filter(({ kind }) => kind === 'power')).toHaveLength(2);
  expect(zoneTimes).toEqual([{ metric: 'hr', timesS: [240, 0, 0, 0, 0] }]);
});

const WINTER_START = { startTime: '2026-03-28T22:30:00Z' };

test.each([
  ["this device's zone", buildDraft(WINTER_START), 7200, '2026-04-01'],
  ["the position's zone", buildTrackDraft(WINTER_START), 3600, '2026-03-31'],
  ['no known zone', buildDraft({ ...WINTER_START, utcOffsetS: -10_800 }), -10_800, '2026-03-31'],
])('a start moved into summer time follows %s', async (_, draft, utcOffsetS, localDate) => {
  const startTimeMs = Date.parse('2026-03-31T22:30:00Z');
  expect(await editActivity(draft, { startTimeMs })).toMatchObject({
    startTimeMs,
    utcOffsetS,
    localDate,
  });
});

test('a start picked as a local time keeps it across a change of offset, and back', async () => {
  const [toSummer, toWinter] = ['2026-03-31T23:30+01:00', '2026-03-28T23:30+02:00'].map(text => ({
    startTimeMs: Date.parse(text),
    keepsWallClock: true,
  }));
  expect(await editActivity(buildDraft(WINTER_START), toSummer)).toMatchObject({
    startTime: '2026-03-31T21:30:00.000Z',
    utcOffsetS: 7200,
  });
  expect(await editActivity(buildDraft(WINTER_START), toSummer, toWinter)).toMatchObject({
    startTime: '2026-03-28T22:30:00.000Z',
    utcOffsetS: 3600,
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
  const { id } = await saveActivity(services, buildDraft());
  const original = await services.activities.updateActivity(id, { notes: 'Calm' });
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
