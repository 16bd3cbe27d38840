import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { saveDailyActivities } from '@lapwing/test/support/listFixtures.js';
import { expect, test } from 'vitest';

const ENTRY = { sport: 'swim', startTimeMs: Date.parse('2026-10-05T07:00Z'), durationS: 1800 };
const TOMORROW_MS = Date.parse('2026-10-07T00:00Z');

test('refuses a future start and an impossible speed, and restores a cleared duration', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, buildDraft({ distanceM: 12_000, durationS: 3600 }));
  const updateActivity = changes => services.activities.updateActivity(id, changes);
  for (const [changes, code] of [
    [{ startTimeMs: TOMORROW_MS }, 'start_in_future'],
    [{ durationS: 60, distanceM: null }, 'speed_impossible'],
    [{ durationS: 0 }, 'speed_impossible'],
    [{ distanceM: 1_200_000 }, 'speed_impossible'],
  ])
    await expect(updateActivity(changes)).rejects.toMatchObject({ code });

  await updateActivity({ durationS: 60, distanceM: 200 });
  await expect(updateActivity({ distanceM: null })).rejects.toMatchObject({
    code: 'speed_impossible',
  });
  expect(await updateActivity({ durationS: null })).toMatchObject({
    durationS: 3600,
    distanceM: 200,
  });
});

test('an activity that was imported with an impossible speed stays editable', async () => {
  const { services } = await createTestServices();
  const { id } = await saveActivity(services, buildDraft({ distanceM: 4000, durationS: 60 }));
  const updateActivity = changes => services.activities.updateActivity(id, changes);
  expect((await updateActivity({ title: 'Odd' })).title).toBe('Odd');
  await updateActivity({ durationS: 1200 });
  expect((await updateActivity({ durationS: null })).durationS).toBe(60);
});

test('a manual entry needs a duration and a start that is not in the future', async () => {
  const { list, activities } = (await createTestServices()).services;
  await expect(
    list.addManualActivity({ ...ENTRY, startTimeMs: TOMORROW_MS }),
  ).rejects.toMatchObject({ code: 'start_in_future' });
  const { id } = await list.addManualActivity(ENTRY);
  await expect(activities.updateActivity(id, { durationS: null })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a pool swim is indoor, whether entered as one or corrected to one', async () => {
  const { list, activities } = (await createTestServices()).services;
  expect((await list.addManualActivity({ ...ENTRY, subSport: 'pool' })).isIndoor).toBe(true);
  const { id, isIndoor } = await list.addManualActivity({
    ...ENTRY,
    startTimeMs: Date.parse('2026-10-01'),
  });
  expect(isIndoor).toBe(false);
  expect((await activities.updateActivity(id, { subSport: 'pool' })).isIndoor).toBe(true);
});

test('a typed country joins the one that the place lookup spells', async () => {
  const { services } = await createTestServices();
  const places = [
    'Annecy, france',
    'Lyon,FRANCE',
    'Nice, France',
    'Izmir, turkiye',
    'Mostar, bosnia and herzegovina',
    'Club, upstairs',
  ];
  const ids = await saveDailyActivities(
    services,
    places.map(() => ({})),
  );
  for (const [index, place] of places.entries())
    await services.activities.updateActivity(ids[index], { place });
  expect((await services.list.getFilterCounts({})).countries).toEqual([
    { value: 'France', count: 3 },
    { value: 'Bosnia & Herzegovina', count: 1 },
    { value: 'Türkiye', count: 1 },
    { value: 'upstairs', count: 1 },
  ]);
});
